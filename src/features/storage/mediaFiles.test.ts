import {rmSync} from 'node:fs';

import {stagePaths} from '@/database/fileJournal';
import {deleteRow} from '@/database/rowQueries';

import {createHomeBuilder} from '../../../dev/sample/homeBuilder';
import {
  listStoredFiles,
  openTestStorage,
  seedHome,
} from '../../../test/support/testStorage';
import {finishWrite} from './finishWrite';
import {commitMediaWrite, resolveMediaPath} from './mediaFiles';

const builder = createHomeBuilder('Flat');
const photo = builder.addPhoto(
  builder.addZone('Cabinet', builder.addZone('Room')),
);
const NEW_PATH = 'media/new.jpg';
let storage;

const writeNewFile = () =>
  storage.files.writeText(resolveMediaPath(storage.files, NEW_PATH), 'jpeg');

beforeEach(async () => {
  storage = await openTestStorage();
  await seedHome(storage, builder.record);
});

test('a cascaded delete removes the files of the deleted rows', async () => {
  await deleteRow(storage.db, 'homes', builder.record.home.id);
  await finishWrite(storage);
  expect(listStoredFiles(storage)).toEqual([]);
});

test('a failed row write removes the new file', async () => {
  const result = commitMediaWrite(storage, {
    paths: [NEW_PATH],
    writeFiles: writeNewFile,
    writeRows: () => Promise.reject(new Error('disk is full')),
  });
  await expect(result).rejects.toThrow('disk is full');
  expect(listStoredFiles(storage)).toEqual([photo.filePath]);
});

test('launch removes a file staged by an interrupted operation', async () => {
  await stagePaths(storage.db, [NEW_PATH]);
  await writeNewFile();
  await openTestStorage(storage);
  expect(listStoredFiles(storage)).toEqual([photo.filePath]);
});

test('launch keeps the photos when the database is lost', async () => {
  rmSync(storage.databasePath);
  await openTestStorage(storage);
  expect(listStoredFiles(storage)).toEqual([photo.filePath]);
});
