import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {resolveNavState} from './resolveNavState';
import {deleteRow} from './rowQueries';

const builder = createHomeBuilder('Flat');
const room = builder.addZone('Room');
const cabinet = builder.addZone('Cabinet', room);
const photo = builder.addPhoto(cabinet);
const saved = {
  homeId: room.homeId,
  zoneIds: [room.id, cabinet.id],
  photoId: photo.id,
};
let db;

beforeEach(async () => {
  const storage = await openTestStorage();
  await seedHome(storage, builder.record);
  db = storage.db;
});

test('keeps a location that exists', async () => {
  expect(await resolveNavState(db, saved)).toEqual(saved);
});

test.each([
  ['photo', 'photos', photo.id, {...saved, photoId: null}],
  ['zone', 'zones', cabinet.id, {...saved, zoneIds: [room.id], photoId: null}],
  ['top-level zone', 'zones', room.id, {...saved, zoneIds: [], photoId: null}],
  ['home', 'homes', room.homeId, null],
])(
  'falls back to the nearest ancestor of a deleted %s',
  async (_, table, id, expected) => {
    await deleteRow(db, table, id);
    expect(await resolveNavState(db, saved)).toEqual(expected);
  },
);
