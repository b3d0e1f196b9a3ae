import {findArZone} from '@/database/arMaps';
import {deleteRow} from '@/database/rowQueries';
import {UserFacingError} from '@/models/errors';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {createTransform} from '../../../test/support/arPoses';
import {
  listStoredFiles,
  openTestStorage,
  seedHome,
} from '../../../test/support/testStorage';
import {finishWrite} from '../storage/finishWrite';
import {saveArMap} from './saveArMap';

const OLD_MAP = 'media/old.armap';
const NEW_TRANSFORM = createTransform(1, 2, 3);

let storage, zone, pump, oldAnchor;

beforeEach(async () => {
  const builder = createHomeBuilder('Flat');
  zone = builder.addZone('Basement', null, {arMapFile: OLD_MAP});
  pump = builder.addObject(zone, 'Pump');
  oldAnchor = builder.addRow('arAnchors', {
    zoneId: zone.id,
    objectId: builder.addObject(zone, 'Valve').id,
    transform: createTransform(0, 0, -1),
  });
  storage = await openTestStorage();
  await seedHome(storage, builder.record);
});

async function writeWorldMap(targetPath) {
  await storage.files.writeText(targetPath, 'new map');
  return 'saved';
}

function savePumpLabel(saveWorldMap) {
  return saveArMap(storage, {
    zoneId: zone.id,
    labels: [{object: pump, transform: NEW_TRANSFORM}],
    controller: {saveWorldMap},
  }).finally(() => finishWrite(storage));
}

async function expectOldRecording() {
  expect(await findArZone(storage.db, zone.id)).toMatchObject({
    zone,
    anchors: [oldAnchor],
  });
  expect(listStoredFiles(storage)).toEqual([OLD_MAP]);
}

test('replaces all anchors of the zone', async () => {
  await savePumpLabel(writeWorldMap);
  const {anchors} = await findArZone(storage.db, zone.id);
  expect(anchors).toMatchObject([
    {objectId: pump.id, transform: NEW_TRANSFORM},
  ]);
});

test('replaces the map file', async () => {
  await savePumpLabel(writeWorldMap);
  const {arMapFile} = (await findArZone(storage.db, zone.id)).zone;
  expect(arMapFile).not.toBe(OLD_MAP);
  expect(listStoredFiles(storage)).toEqual([arMapFile]);
});

test('keeps the old recording if the session has no map yet', async () => {
  await expect(savePumpLabel(async () => 'insufficientMap')).rejects.toThrow(
    UserFacingError,
  );
  await expectOldRecording();
});

test('keeps the old recording if the map is only partly written', async () => {
  async function failAfterWrite(targetPath) {
    await writeWorldMap(targetPath);
    throw new Error('ENOSPC');
  }
  await expect(savePumpLabel(failAfterWrite)).rejects.toThrow('ENOSPC');
  await expectOldRecording();
});

test('keeps the old recording if an anchor cannot be inserted', async () => {
  await deleteRow(storage.db, 'objects', pump.id);
  await expect(savePumpLabel(writeWorldMap)).rejects.toMatchObject({
    message: expect.stringContaining('FOREIGN KEY'),
  });
  await expectOldRecording();
});
