import {createDistinctName, findPresentHomes} from './homeIdentity';

const flat = {
  id: 'flat',
  name: 'Flat',
  createdAt: '2027-01-07T10:00:00.000Z',
  origin: 'local',
};

test.each([
  ['Flat', ['Cottage'], 'Flat'],
  ['Flat', ['flat'], 'Flat (2)'],
  ['Flat', ['Flat', 'Flat (2)'], 'Flat (3)'],
  ['🏡'.repeat(60), ['🏡'.repeat(60)], `${'🏡'.repeat(56)} (2)`],
])('%s beside %j is named %s', (name, otherNames, expectedName) => {
  const otherHomes = otherNames.map(otherName => ({name: otherName}));
  expect(createDistinctName(name, otherHomes)).toBe(expectedName);
});

test.each([
  ['the same home, renamed', {name: 'Old flat'}, true],
  ['an earlier restore', {id: 'new'}, true],
  ['an earlier restore with a suffix', {id: 'new', name: 'Flat (2)'}, true],
  [
    'another home of the same name',
    {id: 'new', createdAt: '2026-01-01T00:00:00.000Z'},
    false,
  ],
  ['an imported handoff of it', {id: 'new', origin: 'imported'}, false],
])('when the phone has %s (%j), presence is %s', (_, changes, isPresent) => {
  expect(findPresentHomes([flat], [{...flat, ...changes}]).has(flat)).toBe(
    isPresent,
  );
});

test('of two copies in a backup, only the one that is still stored is present', () => {
  const copy = {...flat, id: 'copy', name: 'Flat (2)'};
  expect([...findPresentHomes([flat, copy], [copy])]).toEqual([copy]);
});
