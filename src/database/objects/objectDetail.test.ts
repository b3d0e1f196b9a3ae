import {createBoilerHome} from '../../../test/support/boilerHome';
import {openTestStorage, seedHome} from '../../../test/support/testStorage';
import {findObjectDetail} from './objectDetail';

async function readBoilerDetail({record, boiler}) {
  const storage = await openTestStorage();
  await seedHome(storage, record);
  let statementCount = 0;
  const countingDb = storage.db.withPlugin({
    transformQuery: ({node}) => node,
    async transformResult({result}) {
      statementCount += 1;
      return result;
    },
  });
  return {...(await findObjectDetail(countingDb, boiler.id)), statementCount};
}

function addServiceEntry({addRow, boiler}, description, date = '2026-01-01') {
  addRow('serviceEntries', {objectId: boiler.id, description, date});
}

test('returns null for an object that does not exist', async () => {
  const {db} = await openTestStorage();
  expect(await findObjectDetail(db, 'missing')).toBeNull();
});

test('lists service entries newest first', async () => {
  const home = createBoilerHome();
  addServiceEntry(home, 'Morning', '2026-06-01');
  addServiceEntry(home, 'Evening', '2026-06-01');
  addServiceEntry(home, 'Backdated', '2025-12-31');
  const {serviceEntries} = await readBoilerDetail(home);
  expect(serviceEntries.map(entry => entry.description)).toEqual([
    'Evening',
    'Morning',
    'Backdated',
  ]);
});

test('lists the open tasks of the object by due date', async () => {
  const home = createBoilerHome();
  const objectId = home.boiler.id;
  home.addTask('Later', '2027-06-01', {objectId});
  home.addTask('Sooner', '2027-02-01', {objectId});
  home.addTask('Done', '2027-01-01', {objectId, status: 'done'});
  home.addTask('Unlinked', '2027-01-01');
  const {openTasks} = await readBoilerDetail(home);
  expect(openTasks.map(task => task.title)).toEqual(['Sooner', 'Later']);
});

test('picks the first pinned photo of the own zone', async () => {
  const home = createBoilerHome();
  const photos = [
    home.addPhoto(home.addZone('Attic'), {sortIndex: 0}),
    home.addPhoto(home.zone, {sortIndex: 2}),
    home.addPhoto(home.zone, {sortIndex: 1}),
  ];
  photos.forEach(photo => home.addPin(photo, home.boiler));
  expect((await readBoilerDetail(home)).pinnedPhoto.photo).toEqual(photos[2]);
});

test('runs no statement for each record', async () => {
  const largeHome = createBoilerHome();
  for (let index = 0; index < 500; index += 1) {
    addServiceEntry(largeHome, `Service ${index}`);
    largeHome.addRow('connections', {
      fromObjectId: largeHome.boiler.id,
      toObjectId: largeHome.addObject(largeHome.zone, `Valve ${index}`).id,
    });
  }
  const {statementCount} = await readBoilerDetail(createBoilerHome());
  expect(statementCount).toBeGreaterThan(0);
  expect(await readBoilerDetail(largeHome)).toMatchObject({statementCount});
});
