import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {getDistinctHomeNames} from './distinctHomeNames';

function createHome(name, year) {
  return createHomeBuilder(name, {createdAt: `${year}-01-01T00:00:00Z`}).record
    .home;
}

test('newer homes that share a name are numbered', () => {
  const names = getDistinctHomeNames([
    createHome('Cabin', 2024),
    createHome('Flat', 2026),
    createHome('Flat', 2025),
    createHome('Flat', 2027),
  ]);
  expect([...names.values()]).toEqual([
    'Cabin',
    'Flat (2)',
    'Flat',
    'Flat (3)',
  ]);
});
