import {describeHomeOrigin, isSameName} from './homeNames';

test.each([
  ['flat', 'Flat'],
  ['  Flat ', 'Flat'],
  ['Flat2b', 'Flat 2 B'],
  ['Mum’s house', "Mum's house"],
  ['"the barn"', '“The Barn”'],
  ['chateau', 'Château'],
  ['12—14 Oak Lane', '12-14 Oak Lane'],
  ['Cabin \u2744\ufe0f', 'Cabin \u2744'],
])('typing %j confirms the name %j', (typedName, name) => {
  expect(isSameName(typedName, name)).toBe(true);
});

test.each([
  ['', 'Flat'],
  ['Fla', 'Flat'],
  ['Flat', 'Flat (2)'],
  ['', '🏠'],
])('typing %j does not confirm the name %j', (typedName, name) => {
  expect(isSameName(typedName, name)).toBe(false);
});

test.each([
  ['local', null, null],
  ['imported', null, 'Imported'],
  ['imported', 'Volt Ltd', 'Imported · Prepared by Volt Ltd'],
])('describes origin %s with preparer %s', (origin, preparedBy, expected) => {
  expect(describeHomeOrigin({origin, preparedBy})).toBe(expected);
});
