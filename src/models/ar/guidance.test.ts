import fc from 'fast-check';

import {createPose, createTransform} from '../../../test/support/arPoses';
import {computeGuidance, formatDistance, updateArrival} from './guidance';

function guideTo(position, camera = {}) {
  return computeGuidance(createPose(camera), createTransform(...position));
}

describe('computeGuidance', () => {
  test.each([
    ['right', 90, [3, 0, -1]],
    ['left', -90, [-3, 0, -1]],
    ['above', 0, [0, 3, -1]],
    ['below', 180, [0, -3, -1]],
  ])('points %s, at %d°', (direction, arrowDegrees, position) => {
    expect(guideTo(position)).toMatchObject({direction, arrowDegrees});
  });

  test.each([
    ['right', 90, [0.5, 0, 2]],
    ['left', -90, [-0.5, 0, 2]],
  ])(
    'points %s for a target behind on that side',
    (_, arrowDegrees, position) => {
      expect(guideTo(position)).toMatchObject({
        direction: 'behind',
        arrowDegrees,
      });
    },
  );

  test('points sideways for a low target directly behind', () => {
    expect(guideTo([0, -1, 2])).toMatchObject({
      direction: 'behind',
      arrowDegrees: 90,
    });
  });

  test('points up for a high target ahead while the phone faces the floor', () => {
    expect(guideTo([0, 1, -1], {pitchDegrees: -80}).direction).toBe('above');
  });

  test('measures the distance from the camera', () => {
    expect(
      guideTo([4, 0, -5], {x: 1, z: -1, yawDegrees: 40}).distanceMetres,
    ).toBeCloseTo(5);
  });

  test('following the arrow brings any target into view', () => {
    const angle = fc.integer({min: -180, max: 180});
    const pitch = fc.integer({min: -80, max: 80});
    const height = fc.double({min: -2, max: 2, noNaN: true});
    fc.assert(
      fc.property(
        angle,
        pitch,
        angle,
        height,
        (yawDegrees, pitchDegrees, bearingDegrees, y) => {
          const bearing = (bearingDegrees * Math.PI) / 180;
          const position = [Math.sin(bearing), y, Math.cos(bearing)];
          const camera = {yawDegrees, pitchDegrees};
          let guidance = guideTo(position, camera);
          for (
            let stepCount = 0;
            stepCount < 60 && !guidance.viewPoint;
            stepCount++
          ) {
            const arrow = (guidance.arrowDegrees * Math.PI) / 180;
            camera.yawDegrees -= 5 * Math.sin(arrow);
            camera.pitchDegrees += 5 * Math.cos(arrow);
            guidance = guideTo(position, camera);
          }
          expect(guidance.direction).toBe('inView');
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('updateArrival', () => {
  test('arrives at 0.5 m with the target in view', () => {
    expect(updateArrival(false, guideTo([0, 0, -0.5]))).toBe(true);
  });

  test('does not arrive at 0.51 m', () => {
    expect(updateArrival(false, guideTo([0, 0, -0.51]))).toBe(false);
  });

  test('does not arrive with a near target out of view', () => {
    expect(updateArrival(false, guideTo([0, 0, 0.3]))).toBe(false);
  });

  test('stays arrived just outside 0.5 m', () => {
    expect(updateArrival(true, guideTo([0, 0, -0.7]))).toBe(true);
  });

  test('stays arrived while the user looks away', () => {
    expect(updateArrival(true, guideTo([0, 0, 0.3]))).toBe(true);
  });

  test('departs beyond 1 m', () => {
    expect(updateArrival(true, guideTo([0, 0, -1.1]))).toBe(false);
  });
});

test.each([
  ['metric', ',', '1,5 m'],
  ['us', '.', '5.0 ft'],
])('formats a distance in %s units', (unitSystem, decimalMark, expected) => {
  expect(formatDistance(1.524, unitSystem, decimalMark)).toBe(expected);
});
