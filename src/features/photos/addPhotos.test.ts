import {listZonePhotos} from '@/database/zoneContents';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {
  listStoredFiles,
  openTestStorage,
  seedHome,
} from '../../../test/support/testStorage';
import {addPhotos} from './addPhotos';

let services;
let zone;

/** A codec whose pictures are text files that hold their size as JSON. */
function createTextCodec(files) {
  return {
    decodeImage: async path => ({
      size: JSON.parse(await files.readText(path)),
      saveJpeg: (targetPath, size) =>
        files.writeText(targetPath, JSON.stringify(size)),
    }),
  };
}

beforeEach(async () => {
  const storage = await openTestStorage();
  const builder = createHomeBuilder('Flat');
  zone = builder.addZone('Hall');
  await seedHome(storage, builder.record);
  await storage.files.makeDirectory(storage.files.temporaryDirectory);
  services = {...storage, images: createTextCodec(storage.files)};
});

async function writeSource(name, text) {
  const path = `${services.files.temporaryDirectory}/${name}`;
  await services.files.writeText(path, text);
  return {path, name, mime: null};
}

function writePicture(width, height) {
  return writeSource(`${width}x${height}.jpg`, JSON.stringify({width, height}));
}

const listPhotos = () => listZonePhotos(services.db, zone.id);

test.each([
  [4080, 3072, 2048, 1542],
  [3024, 4032, 1536, 2048],
  [2048, 2048, 2048, 2048],
  [648, 484, 648, 484],
  [20000, 2, 2048, 1],
])(
  'stores %i×%i as %i×%i',
  async (sourceWidth, sourceHeight, width, height) => {
    await addPhotos(services, zone.id, [
      await writePicture(sourceWidth, sourceHeight),
    ]);
    expect(await listPhotos()).toMatchObject([{width, height}]);
  },
);

test('appends photos in the order in which they were picked', async () => {
  await addPhotos(services, zone.id, [await writePicture(30, 10)]);
  await addPhotos(services, zone.id, [
    await writePicture(10, 10),
    await writePicture(20, 10),
  ]);
  expect((await listPhotos()).map(photo => photo.width)).toEqual([30, 10, 20]);
});

test('reports the start of each source', async () => {
  const onSourceStart = jest.fn();
  const sources = [await writePicture(10, 10), await writePicture(20, 10)];
  await addPhotos(services, zone.id, sources, onSourceStart);
  expect(onSourceStart.mock.calls).toEqual([[0], [1]]);
});

test('names unreadable and missing sources and adds the others', async () => {
  const result = await addPhotos(services, zone.id, [
    await writeSource('notes.jpg', 'not a picture'),
    {
      path: `${services.files.temporaryDirectory}/missing`,
      name: 'missing.jpg',
      mime: null,
    },
    await writePicture(10, 10),
  ]);
  const [photo] = await listPhotos();
  expect(result).toEqual({
    addedPhotoIds: [photo.id],
    unreadableNames: ['notes.jpg', 'missing.jpg'],
    unsavedSources: [],
  });
});

test('removes the temporary files of added and unreadable sources', async () => {
  await addPhotos(services, zone.id, [
    await writeSource('notes.jpg', 'not a picture'),
    await writePicture(10, 10),
  ]);
  const [photo] = await listPhotos();
  expect(listStoredFiles(services)).toEqual([photo.filePath]);
});

test('a source whose file write failed can be retried', async () => {
  const source = await writePicture(10, 10);
  jest
    .spyOn(services.files, 'writeText')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  const {unsavedSources} = await addPhotos(services, zone.id, [source]);
  expect(await listPhotos()).toEqual([]);
  await addPhotos(services, zone.id, unsavedSources);
  expect(await listPhotos()).toHaveLength(1);
});

test('a failed row write leaves no media file', async () => {
  const source = await writePicture(10, 10);
  await addPhotos(services, 'deleted zone', [source]);
  expect(listStoredFiles(services)).toEqual([
    expect.stringContaining(source.name),
  ]);
});
