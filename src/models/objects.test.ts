import {getDefaultObjectKind, getDuplicateLabelHint} from './objects';

const OBJECTS = [
  {name: 'Oven', physicalLabel: 'B12'},
  {name: 'Hall', physicalLabel: null},
];

test.each([
  ['electrical_panel', 'breaker'],
  ['water', 'valve'],
  ['cabinet', 'other'],
])('the default kind in a zone of type %s is %s', (zoneType, expected) => {
  expect(getDefaultObjectKind(zoneType)).toBe(expected);
});

test('the duplicate label hint ignores case and outer spaces', () => {
  expect(getDuplicateLabelHint(' b12 ', OBJECTS)).toBe(
    '“Oven” already uses this label in this zone.',
  );
});

test.each(['', 'B1'])('the label %j gets no hint', label => {
  expect(getDuplicateLabelHint(label, OBJECTS)).toBeUndefined();
});
