import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  createTestPorts,
  openTestStorage,
  seedHome,
} from '../../test/support/testStorage';
import {findHomeOverview, listHomeSummaries} from './homes';
import {findZoneOverview} from './zoneOverview';

async function seedPanel(storage) {
  const builder = createHomeBuilder('Flat');
  const hall = builder.addZone('Hall');
  const panel = builder.addZone('Panel', hall);
  builder.addRegion(builder.addPhoto(hall), panel);
  const secondPhoto = builder.addPhoto(panel, {sortIndex: 5});
  const firstPhoto = builder.addPhoto(panel, {sortIndex: 2});
  builder.addRegion(secondPhoto, builder.addZone('Cabinet', panel));
  builder.addObject(panel, 'Alarm');
  builder.addObject(panel, 'Bath', {physicalLabel: 'B10'});
  builder.addPin(
    firstPhoto,
    builder.addObject(panel, 'Oven', {physicalLabel: 'B2'}),
    {x: 0.2, y: 0.7},
  );
  await seedHome(storage, builder.record);
  return panel;
}

async function readPanelOverview() {
  const storage = await openTestStorage();
  return findZoneOverview(storage.db, (await seedPanel(storage)).id);
}

test('lists objects in natural order with their pin counts', async () => {
  expect((await readPanelOverview()).objects).toMatchObject([
    {name: 'Oven', pinCount: 1},
    {name: 'Bath', pinCount: 0},
    {name: 'Alarm', pinCount: 0},
  ]);
});

test('lists photos in order with their own pins and regions', async () => {
  expect((await readPanelOverview()).photos).toMatchObject([
    {sortIndex: 2, pins: [{x: 0.2, y: 0.7}], regions: []},
    {sortIndex: 5, pins: [], regions: [{w: 0.5}]},
  ]);
});

test('a missing zone has no overview', async () => {
  const {db} = await openTestStorage();
  expect(await findZoneOverview(db, 'missing')).toBeNull();
});

test('the home and zone screens scan no table that grows with a home', async () => {
  const ports = createTestPorts();
  await ports.files.makeDirectory(ports.files.dataDirectory);
  const connection = await ports.sql.openConnection();
  const storage = await openTestStorage({
    ...ports,
    sql: {openConnection: async () => connection},
  });
  const panel = await seedPanel(storage);
  const executeStatement = jest.spyOn(connection, 'executeStatement');

  await listHomeSummaries(storage.db);
  await findHomeOverview(storage.db, panel.homeId);
  await findZoneOverview(storage.db, panel.id);

  const plans = await Promise.all(
    [...executeStatement.mock.calls].map(([sql, parameters]) =>
      connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const planText = plans
    .flatMap(plan => plan.rows.map(row => row.detail))
    .join('\n');
  expect(planText).toContain('SEARCH objects');
  expect(planText).not.toMatch(
    /SCAN (zones|photos|regions|objects|pins|tasks)/,
  );
});
