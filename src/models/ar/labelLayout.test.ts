import fc from 'fast-check';

import {
  createPose,
  createTransform,
  VIEW_SIZE,
} from '../../../test/support/arPoses';
import {hasOverlap} from '../geometry';
import {MAX_VISIBLE_LABEL_COUNT, projectLabels} from './labelLayout';

const TAG_SIZE = {width: 100, height: 30};

function projectPositions(...positions) {
  const labels = positions.map((position, index) => ({
    object: {id: String(index)},
    transform: createTransform(...position),
  }));
  const tagSizes = Object.fromEntries(
    labels.map(({object}) => [object.id, TAG_SIZE]),
  );
  return projectLabels(labels, createPose(), VIEW_SIZE, tagSizes);
}

test('puts a tag to the right of its dot', () => {
  expect(projectPositions([0, 0, -2])).toMatchObject([
    {dot: {x: 200, y: 300}, tag: {x: 210, y: 285}},
  ]);
});

test('omits a label that is out of view', () => {
  expect(projectPositions([0, 0, 2])).toEqual([]);
});

test('of two colliding labels, tags the one nearer the centre', () => {
  const labels = projectPositions([0.01, 0, -2], [0, 0, -2]);
  expect(labels.map(({tag}) => tag !== null)).toEqual([false, true]);
});

test('puts a tag to the left of a dot at the right edge', () => {
  const [{dot, tag}] = projectPositions([0.78, 0, -2]);
  expect(tag.x + tag.w).toBeLessThan(dot.x);
});

test('puts the tags of two columns on their outer sides', () => {
  const [left, right] = projectPositions([-0.1, 0, -2], [0.15, 0, -2]);
  expect(left.tag.x).toBeLessThan(left.dot.x);
  expect(right.tag.x).toBeGreaterThan(right.dot.x);
});

test('past the limit, omits the label furthest from the centre', () => {
  const centralPositions = Array(MAX_VISIBLE_LABEL_COUNT).fill([0, 0, -2]);
  const labels = projectPositions([0.5, 0, -2], ...centralPositions);
  expect(labels.map(({dot}) => dot.x)).toEqual(
    Array(MAX_VISIBLE_LABEL_COUNT).fill(200),
  );
});

test('no tag covers another', () => {
  const coordinate = fc.integer({min: -80, max: 80}).map(value => value / 100);
  const position = fc.tuple(coordinate, coordinate, fc.constant(-2));
  fc.assert(
    fc.property(fc.array(position, {minLength: 20}), positions => {
      const tags = projectPositions(...positions).flatMap(({tag}) => tag ?? []);
      const coveredTags = tags.filter(tag =>
        tags.some(other => other !== tag && hasOverlap(tag, other)),
      );
      expect(tags).not.toEqual([]);
      expect(coveredTags).toEqual([]);
    }),
    {seed: 1},
  );
});
