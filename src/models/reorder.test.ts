import fc from 'fast-check';

import {getDropIndex, getIndexShift, moveItem} from './reorder';

test.each([
  [0, 0, 0],
  [0, 100, 0],
  [0, 101, 1],
  [0, 221, 2],
  [0, 9999, 3],
  [1, -50, 0],
  [1, 100, 3],
  [3, -21, 2],
  [3, -141, 1],
])(
  'among rows of mixed heights, row %i dragged by %i drops at %i',
  (fromIndex, offset, expected) => {
    expect(getDropIndex([50, 200, 40, 60], fromIndex, offset)).toBe(expected);
  },
);

test('rows shift during a drag to the indexes that they have after the drop', () => {
  const indexes = [0, 1, 2, 3, 4, 5];
  const anyIndex = fc.constantFrom(...indexes);
  fc.assert(
    fc.property(fc.record({fromIndex: anyIndex, toIndex: anyIndex}), move => {
      const movedIndexes = moveItem(indexes, move);
      expect(indexes.map(index => movedIndexes.indexOf(index))).toEqual(
        indexes.map(index =>
          index === move.fromIndex
            ? move.toIndex
            : index + getIndexShift(index, move),
        ),
      );
    }),
    {seed: 1},
  );
});
