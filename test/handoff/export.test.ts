import {readFileSync, rmSync, truncateSync, writeFileSync} from 'node:fs';

import {insertRows, updateRow} from '@/database/rowQueries';
import {exportPackage} from '@/features/handoff/exportHomes';
import {takeSnapshots} from '@/features/handoff/takeSnapshots';
import {resolveMediaPath} from '@/features/storage/mediaFiles';

import {createHomeBuilder} from '../../dev/sample/homeBuilder';
import {
  addGeotag,
  createFullRecord,
  readZip,
  replaceBytes,
} from '../support/handoff/packageBuilder';
import {
  createProgressOptions,
  exportAllHomes,
  exportHome,
  openPhone,
  readState,
} from '../support/handoff/phone';

const EMPTY_JPEG = Buffer.from('ffd8ffd9', 'hex');

const record = createFullRecord();
const otherRecord = createFullRecord('Another client');
const [document] = record.documents;
let phone;

beforeEach(async () => {
  phone = await openPhone(record, otherRecord);
});

const resolvePath = mediaPath => resolveMediaPath(phone.files, mediaPath);

async function exportAndRead(home = record.home) {
  const contents = await readZip((await exportHome(phone, home)).bytes);
  return {contents, manifest: JSON.parse(contents['manifest.json'])};
}

function damageZipAfterWriting(damageFile) {
  const {zipDirectory} = phone.archive;
  phone.archive.zipDirectory = async (directory, zipPath, options) => {
    const result = await zipDirectory(directory, zipPath, options);
    damageFile(zipPath);
    return result;
  };
}

test('the file is named after the home', async () => {
  await updateRow(phone.db, 'homes', record.home.id, {
    name: '../2/4 Elm St. 🏡',
  });
  expect((await exportHome(phone, record.home)).name).toBe(
    '2-4 Elm St. 🏡.homesys',
  );
});

test('an export changes no row and leaves no file', async () => {
  const stateBefore = await readState(phone);
  await exportHome(phone, {...record.home, preparedBy: 'Volt & Sons'});
  expect(await readState(phone)).toEqual(stateBefore);
});

test('a home without files has only a manifest', async () => {
  const emptyRecord = createHomeBuilder('Empty').record;
  phone = await openPhone(emptyRecord);
  expect(Object.keys((await exportAndRead(emptyRecord.home)).contents)).toEqual(
    ['manifest.json'],
  );
});

test('a package holds nothing of another home, even one that its rows link to', async () => {
  const foreignId = otherRecord.objects[0].id;
  await updateRow(phone.db, 'tasks', record.tasks[0].id, {objectId: foreignId});
  await insertRows(phone.db, 'connections', [
    {...record.connections[0], id: 'link', toObjectId: foreignId},
  ]);
  const zipText = (await exportHome(phone, record.home)).bytes.toString();
  const foreignTexts = JSON.stringify(otherRecord).match(
    /[0-9a-f-]{36}|Another client/g,
  );
  expect(foreignTexts.filter(text => zipText.includes(text))).toEqual([]);
});

test('a manifest holds no reminder id and no path on the phone', async () => {
  await updateRow(phone.db, 'tasks', record.tasks[0].id, {
    notifyId: 'reminder',
  });
  const manifestText = JSON.stringify((await exportAndRead()).manifest);
  const privateTexts = ['notifyId', phone.rootDirectory, document.filePath];
  expect(privateTexts.filter(text => manifestText.includes(text))).toEqual([]);
});

test('a write that starts during the snapshot is wholly outside it', async () => {
  const snapshots = takeSnapshots(phone, record.home.id);
  await phone.db
    .transaction()
    .execute(transaction => transaction.deleteFrom('checklists').execute());
  expect((await snapshots)[0].record).toEqual(record);
});

test('closing the share sheet is not an error', async () => {
  phone.sharing.shareFile = async () => 'cancelled';
  const [snapshot] = await takeSnapshots(phone, record.home.id);
  expect(
    await exportPackage(phone, snapshot, null, createProgressOptions()),
  ).toBe('cancelled');
});

test('a backup lists its homes and settings in backup.json', async () => {
  const contents = await readZip((await exportAllHomes(phone)).bytes);
  expect(JSON.parse(contents['backup.json'])).toEqual({
    formatVersion: 1,
    exportedAt: '2027-01-08T12:00:00.000Z',
    settings: {unitSystem: 'metric', preparedBy: null},
    homes: ['home-1', 'home-2'],
  });
});

describe('with files missing from the phone', () => {
  beforeEach(() => {
    for (const path of [
      record.photos[1].filePath,
      document.filePath,
      record.zones[1].arMapFile,
    ]) {
      rmSync(resolvePath(path));
    }
  });

  test('the snapshot names each one', async () => {
    const [{missingMedia}] = await takeSnapshots(phone, record.home.id);
    expect(missingMedia.map(({description}) => description)).toEqual([
      'Photo 1 of “Panel”',
      'The document “Manual” of “Boiler”',
      'The AR map of “Panel”',
    ]);
  });

  test('the package omits only them and what was positioned in them', async () => {
    expect((await exportAndRead()).manifest).toMatchObject({
      zones: [{arMapFile: null}, {arMapFile: null}],
      photos: [{id: record.photos[0].id}],
      regions: record.regions,
      objects: record.objects,
      pins: [],
      arAnchors: [],
      documents: [],
    });
  });
});

describe('a picture document', () => {
  beforeEach(() =>
    updateRow(phone.db, 'documents', document.id, {
      mime: 'application/octet-stream',
    }),
  );

  test('with a GPS position is encoded again at full size, whatever its stated type', async () => {
    writeFileSync(resolvePath(document.filePath), addGeotag(EMPTY_JPEG));
    const {contents, manifest} = await exportAndRead();
    const [{filePath, mime}] = manifest.documents;
    expect({filePath, mime, content: contents[filePath].toString()}).toEqual({
      filePath: expect.stringMatching(/\.jpg$/),
      mime: 'image/jpeg',
      content: 'JPEG of 4000x3000',
    });
  });

  test('without a GPS position keeps its bytes', async () => {
    writeFileSync(resolvePath(document.filePath), EMPTY_JPEG);
    const {contents, manifest} = await exportAndRead();
    expect(contents[manifest.documents[0].filePath]).toEqual(EMPTY_JPEG);
  });
});

test.each([
  [
    'the zip was silently cut short',
    () => damageZipAfterWriting(path => truncateSync(path, 2000)),
    'failed its check',
  ],
  [
    'a media byte was silently changed',
    () => {
      writeFileSync(resolvePath(document.filePath), 'intact content');
      damageZipAfterWriting(path =>
        writeFileSync(
          path,
          replaceBytes(readFileSync(path), 'intact', 'broken'),
        ),
      );
    },
    'checksum',
  ],
  [
    'import would refuse a row',
    () =>
      updateRow(phone.db, 'tasks', record.tasks[0].id, {dueDate: '2027-02-30'}),
    '“dueDate”',
  ],
  [
    'there is too little free space',
    () => (phone.files.getFreeBytes = async () => 1000),
    'has 1 KB free',
  ],
  [
    'a GPS position cannot be removed',
    () => {
      writeFileSync(
        resolvePath(record.photos[0].filePath),
        addGeotag(EMPTY_JPEG),
      );
      phone.images.decodeImage = () =>
        Promise.reject(new Error('Invalid JPEG'));
    },
    'Photo 1 of “Basement” holds a GPS position',
  ],
])('nothing is shared when %s', async (_, causeFault, expectedMessage) => {
  await causeFault();
  await expect(exportHome(phone, record.home)).rejects.toThrow(expectedMessage);
  expect(phone.sharedFiles).toEqual([]);
});
