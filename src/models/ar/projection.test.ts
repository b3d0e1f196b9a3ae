import {createPose, createTransform} from '../../../test/support/arPoses';
import {projectToView} from './projection';

/** At the origin with a 90° field of view, so the view is 4 m wide at a distance of 2 m. */
const SQUARE_POSE = {
  viewMatrix: createTransform(0, 0, 0),
  projectionMatrix: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, -1, -1, 0, 0, -0.02, 0],
};

test('projects a point on the optical axis to the centre', () => {
  expect(projectToView(SQUARE_POSE, createTransform(0, 0, -2))).toEqual({
    x: 0.5,
    y: 0.5,
  });
});

test('measures from the top left of the view', () => {
  expect(projectToView(SQUARE_POSE, createTransform(1, 1, -2))).toEqual({
    x: 0.75,
    y: 0.25,
  });
});

test.each([
  ['beside', [2.1, 0, -2]],
  ['below', [0, -2.1, -2]],
  ['behind', [0, 0, 2]],
])('returns null for a point %s the view', (_, position) => {
  expect(projectToView(SQUARE_POSE, createTransform(...position))).toBeNull();
});

test('follows a camera that has moved and turned', () => {
  const pose = createPose({x: 1, z: 1, yawDegrees: 90});
  expect(projectToView(pose, createTransform(-2, 0, 1))).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.5),
  });
});
