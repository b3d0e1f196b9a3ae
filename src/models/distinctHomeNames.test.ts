import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {getDistinctHomeNames} from './distinctHomeNames';

function createHome(name, origin, year) {
  return createHomeBuilder(name, {origin, createdAt: `${year}-01-01T00:00:00Z`})
    .record.home;
}

test('only homes that share a name get a suffix', () => {
  const names = getDistinctHomeNames([
    createHome('Cabin', 'imported', 2024),
    createHome('Flat', 'imported', 2026),
    createHome('Flat', 'local', 2025),
    createHome('Flat', 'imported', 2027),
  ]);
  expect([...names.values()]).toEqual([
    'Cabin',
    'Flat (imported)',
    'Flat',
    'Flat (2)',
  ]);
});

test('an imported copy with the same creation time gets the suffix', () => {
  const names = getDistinctHomeNames([
    {...createHome('Flat', 'imported', 2025), id: 'a'},
    {...createHome('Flat', 'local', 2025), id: 'b'},
  ]);
  expect([...names.values()]).toEqual(['Flat (imported)', 'Flat']);
});
