import {formatCounts, formatList, formatReadingRange} from './displayText';

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j as %j', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

test('omits counts of zero', () => {
  expect(
    formatCounts([
      [1, 'pin'],
      [0, 'document'],
      [2, 'entry', 'entries'],
    ]),
  ).toBe('1 pin and 2 entries');
});

test.each([
  [1.2, 2, '1,2 to 2 bar'],
  [-5, 0, '-5 to 0 bar'],
  [0, null, 'At least 0 bar'],
  [null, 0, 'Up to 0 bar'],
  [3, 3, '3 bar'],
  [null, null, 'No range set'],
])('formats the range from %p to %p as %j', (min, max, expected) => {
  expect(formatReadingRange({min, max, unit: 'bar'}, ',')).toBe(expected);
});
