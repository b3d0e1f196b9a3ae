import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {
  createHome,
  findHomeOverview,
  listHomeSummaries,
  renameHome,
} from './homes';
import {findRow} from './rowQueries';

const NOW = new Date('2027-03-01T09:00:00Z');

async function openDatabaseWith(...builders) {
  const storage = await openTestStorage();
  for (const builder of builders) {
    await seedHome(storage, builder.record);
  }
  return storage.db;
}

test('lists homes in natural order', async () => {
  const db = await openDatabaseWith(
    ...['Unit 10', 'unit 2', 'Cabin'].map(name => createHomeBuilder(name)),
  );
  const homes = await listHomeSummaries(db);
  expect(homes.map(home => home.name)).toEqual(['Cabin', 'unit 2', 'Unit 10']);
});

test('counts the zones and open tasks of each home separately', async () => {
  const cabin = createHomeBuilder('Cabin');
  cabin.addZone('Panel', cabin.addZone('Hall'));
  cabin.addTask('Sweep chimney', '2027-02-01');
  cabin.addTask('Drain pipes', '2027-01-01', {status: 'done'});
  const db = await openDatabaseWith(cabin, createHomeBuilder('Flat'));
  expect(await listHomeSummaries(db)).toMatchObject([
    {name: 'Cabin', zoneCount: 2, openTaskCount: 1},
    {name: 'Flat', zoneCount: 0, openTaskCount: 0},
  ]);
});

test('the cover is the first photo of the first top-level zone that has one', async () => {
  const builder = createHomeBuilder('Flat');
  builder.addPhoto(builder.addZone('Panel', builder.addZone('Hall')));
  const cellar = builder.addZone('Cellar');
  builder.addPhoto(cellar, {sortIndex: 9});
  const cover = builder.addPhoto(cellar, {sortIndex: 3});
  const [home] = await listHomeSummaries(await openDatabaseWith(builder));
  expect(home.coverPath).toBe(cover.filePath);
});

test('the cover falls back to the photo of a nested zone', async () => {
  const builder = createHomeBuilder('Flat');
  const cover = builder.addPhoto(
    builder.addZone('Panel', builder.addZone('Hall')),
  );
  const [home] = await listHomeSummaries(await openDatabaseWith(builder));
  expect(home.coverPath).toBe(cover.filePath);
});

test('the tree lists each zone under its parent', async () => {
  const builder = createHomeBuilder('Flat');
  const hall = builder.addZone('Hall');
  builder.addZone('Cellar');
  builder.addZone('Panel', hall);
  const db = await openDatabaseWith(builder);
  const {zoneTree} = await findHomeOverview(db, builder.record.home.id);
  expect(zoneTree.map(({zone, depth}) => [zone.name, depth])).toEqual([
    ['Hall', 1],
    ['Panel', 2],
    ['Cellar', 1],
  ]);
});

test('renaming sets updatedAt and keeps createdAt', async () => {
  const db = await openDatabaseWith();
  const home = await createHome(db, 'Flat', new Date('2027-01-01T00:00:00Z'));
  await renameHome(db, home.id, 'Loft', NOW);
  expect(await findRow(db, 'homes', home.id)).toEqual({
    ...home,
    name: 'Loft',
    updatedAt: NOW.toISOString(),
  });
});
