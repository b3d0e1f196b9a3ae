import {createBoilerHome} from '../../../test/support/boilerHome';
import {openTestStorage, seedHome} from '../../../test/support/testStorage';
import {createConnection, listConnections} from './connections';

const home = createBoilerHome();
const otherHome = createBoilerHome();
let storage;

beforeEach(async () => {
  storage = await openTestStorage();
  await seedHome(storage, home.record);
  await seedHome(storage, otherHome.record);
});

function connectBoiler(target) {
  return createConnection(storage.db, {
    fromObjectId: home.boiler.id,
    toObjectId: target.id,
    note: 'Feed',
  });
}

test('lists a connection on both of its objects', async () => {
  await connectBoiler(home.valve);
  expect(await listConnections(storage.db, home.boiler.id)).toMatchObject([
    {...home.valve, zoneName: 'Cellar', connectionNote: 'Feed'},
  ]);
  expect(await listConnections(storage.db, home.valve.id)).toMatchObject([
    {...home.boiler, zoneName: 'Cellar', connectionNote: 'Feed'},
  ]);
});

test.each([
  ['an object of another home', otherHome.valve],
  ['the same object', home.boiler],
])('rejects a connection to %s', async (_, target) => {
  await expect(connectBoiler(target)).rejects.toThrow(
    'Choose another object in the same home.',
  );
});
