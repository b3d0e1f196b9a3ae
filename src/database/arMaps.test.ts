import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {createTransform} from '../../test/support/arPoses';
import {openTestStorage, seedHome} from '../../test/support/testStorage';
import {findArSearchZoneId, findArZone} from './arMaps';

let db, room, cabinet, anchoredValve, unanchoredFilter;

beforeEach(async () => {
  const builder = createHomeBuilder('Flat');
  room = builder.addZone('Room', null, {arMapFile: 'media/room.armap'});
  cabinet = builder.addZone('Cabinet', room);
  builder.addObject(room, 'Boiler');
  anchoredValve = builder.addObject(cabinet, 'Valve');
  unanchoredFilter = builder.addObject(cabinet, 'Filter');
  builder.addRow('arAnchors', {
    zoneId: room.id,
    objectId: anchoredValve.id,
    transform: createTransform(0, 0, -1),
  });
  const storage = await openTestStorage();
  await seedHome(storage, builder.record);
  db = storage.db;
});

test('a zone lists its own objects and those anchored in its map', async () => {
  const {objects} = await findArZone(db, room.id);
  expect(objects.map(({name}) => name)).toEqual(['Boiler', 'Valve']);
});

test('a search uses the zone whose map holds the anchor', async () => {
  expect(await findArSearchZoneId(db, anchoredValve)).toBe(room.id);
});

test("a search for an unanchored object uses the object's zone", async () => {
  expect(await findArSearchZoneId(db, unanchoredFilter)).toBe(cabinet.id);
});
