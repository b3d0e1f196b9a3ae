import {findPhotoMarks} from '@/database/marks/editorQueries';
import {findRow} from '@/database/rowQueries';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {
  listStoredFiles,
  openTestStorage,
  seedHome,
} from '../../../test/support/testStorage';
import {finishWrite} from '../storage/finishWrite';
import {resolveMediaPath} from '../storage/mediaFiles';
import {replacePhoto} from './replacePhoto';

async function openPinnedPhoto() {
  const builder = createHomeBuilder('Flat');
  const zone = builder.addZone('Room');
  const photo = builder.addPhoto(zone);
  builder.addPin(photo, builder.addObject(zone, 'Boiler'));
  const storage = await openTestStorage();
  await seedHome(storage, builder.record);
  const {db, files} = storage;
  const picture = {
    path: `${files.temporaryDirectory}/new.jpg`,
    width: 2048,
    height: 1536,
  };
  await files.makeDirectory(files.temporaryDirectory);
  await files.writeText(picture.path, 'new picture');
  const [mark] = await findPhotoMarks(db, photo.id);

  function replaceAndMovePin(x) {
    return replacePhoto(storage, photo.id, picture, [
      {action: 'move', mark, newBounds: {...mark.bounds, x}},
    ]).finally(() => finishWrite(storage));
  }

  return {storage, db, files, photo, mark, replaceAndMovePin};
}

test('the photo takes the new picture and its size', async () => {
  const {db, files, photo, replaceAndMovePin} = await openPinnedPhoto();
  await replaceAndMovePin(0.9);
  const {filePath, width, height} = await findRow(db, 'photos', photo.id);
  expect(await files.readText(resolveMediaPath(files, filePath))).toBe(
    'new picture',
  );
  expect([width, height]).toEqual([2048, 1536]);
});

test('adjusted marks are saved', async () => {
  const {db, mark, replaceAndMovePin} = await openPinnedPhoto();
  await replaceAndMovePin(0.9);
  expect(await findRow(db, 'pins', mark.id)).toMatchObject({x: 0.9, y: 0.5});
});

test('the old file is removed', async () => {
  const {storage, photo, replaceAndMovePin} = await openPinnedPhoto();
  await replaceAndMovePin(0.9);
  expect(listStoredFiles(storage)).not.toContain(photo.filePath);
});

test('a failed adjustment leaves the photo and the files unchanged', async () => {
  const {storage, db, photo, replaceAndMovePin} = await openPinnedPhoto();
  const expectedFiles = listStoredFiles(storage);
  await expect(replaceAndMovePin(7)).rejects.toMatchObject({
    message: expect.stringContaining('CHECK constraint'),
  });
  expect(await findRow(db, 'photos', photo.id)).toEqual(photo);
  expect(listStoredFiles(storage)).toEqual(expectedFiles);
});
