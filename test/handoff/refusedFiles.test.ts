import {once} from 'node:events';

import {
  createBackupEntries,
  createCorruptZip,
  createFullRecord,
  createManifest,
  createPackageEntries,
  createZip,
  renameEntries,
  replaceBytes,
} from '../support/handoff/packageBuilder';
import {importZip, openPhone, readState} from '../support/handoff/phone';

const DAMAGED_MESSAGE = 'This package is damaged or from a newer version.';
const SYMBOLIC_LINK = {unixMode: 0o120777};

const entries = createPackageEntries();
const backupEntries = createBackupEntries([
  createManifest(),
  createManifest(createFullRecord('Cottage')),
]);
let phone;

beforeEach(async () => {
  phone = await openPhone(createFullRecord('Own home'));
});

/** Resolves with the refusal, after checking that it changed no row and left no file. */
async function getRefusal(zip) {
  const stateBefore = await readState(phone);
  const refusal = await importZip(phone, await zip).catch(error => error);
  expect(await readState(phone)).toEqual(stateBefore);
  return {message: refusal.message, reason: refusal.reason};
}

function createZipWithDocumentPath(filePath) {
  const manifest = createManifest();
  manifest.documents[0].filePath = filePath;
  return createZip(
    createPackageEntries(manifest).filter(
      ([name], index) => index === 0 || name !== filePath,
    ),
  );
}

/** Changes what the zip's index declares. */
function editIndex(editEntries) {
  const {listEntries} = phone.archive;
  phone.archive.listEntries = async path =>
    editEntries(await listEntries(path));
}

function declareSize(extension, byteCount) {
  editIndex(index =>
    index.map(entry =>
      entry.name.endsWith(extension) ? {...entry, byteCount} : entry,
    ),
  );
}

test.each([
  ['an empty file', () => '', 'not a zip file'],
  ['a file that is not a zip', () => '%PDF-1.7', 'not a zip file'],
  [
    'a truncated zip',
    async () => (await createZip(entries)).subarray(0, 3000),
    'cut short',
  ],
  [
    'a media file with a wrong checksum',
    () => createCorruptZip(entries),
    'checksum',
  ],
  [
    'a manifest with a wrong checksum',
    async () => replaceBytes(await createZip(entries), 'B12', 'B13'),
    'checksum',
  ],
  [
    'an encrypted zip',
    () => createZip(entries, {password: 'secret'}),
    'password',
  ],
  ['a zip with no entries', () => createZip([]), 'no manifest.json'],
  [
    'a zip with no manifest',
    () => createZip(entries.slice(1)),
    'no manifest.json',
  ],
  [
    'a zip around a package',
    async () => createZip([['Flat.homesys', await createZip(entries)]]),
    'Unzip it in Files',
  ],
  [
    'a zip of two packages',
    () => createZip(backupEntries.slice(1)),
    'several packages',
  ],
  [
    'a manifest that is not UTF-8',
    () => createZip([['manifest.json', Buffer.from('"é"', 'latin1')]]),
    'not UTF-8',
  ],
  [
    'a missing photo',
    () => createZip(entries.toSpliced(1, 1)),
    'Photo 1 of “Basement” is missing its file.',
  ],
  [
    'a missing AR map',
    () => createZip(entries.slice(0, -1)),
    'The AR map of “Panel” is missing its file.',
  ],
  [
    'a photo that is a symbolic link',
    () =>
      createZip(
        entries.with(1, [entries[1][0], '../hearthpin.sqlite', SYMBOLIC_LINK]),
      ),
    'does not unpack to a file',
  ],
  [
    'two entries with one name',
    async () =>
      replaceBytes(
        await createZip([...entries, ['manifest.copy', '{}']]),
        'manifest.copy',
        'manifest.json',
      ),
    'more than one file named “manifest.json”',
  ],
  [
    'a backup without a listed home',
    () =>
      createZip(
        renameEntries(backupEntries, name => name.replace('Cottage', 'Other')),
      ),
    'no “Cottage/manifest.json”',
  ],
  [
    'a backup whose last home lacks a file',
    () => createZip(backupEntries.slice(0, -1)),
    '“Cottage”: The AR map',
  ],
  [
    'a backup whose last home has a wrong checksum',
    () => createCorruptZip(backupEntries),
    'checksum',
  ],
  [
    'a backup from a newer version',
    () => createZip([['backup.json', '{"formatVersion": 2}']]),
    'format version 2',
  ],
])('%s is refused with its cause', async (_, createFile, expectedReason) => {
  expect(await getRefusal(createFile())).toEqual({
    message: DAMAGED_MESSAGE,
    reason: expect.stringContaining(expectedReason),
  });
});

test.each([
  '../hearthpin.sqlite',
  'media/../manifest.json',
  'media\\..\\manifest.json',
  '/media/a.pdf',
  'manifest.json',
  'media2/a.pdf',
  'media/',
  'file:///media/a.pdf',
  '',
])('the file path %j is refused', async filePath => {
  const {reason} = await getRefusal(createZipWithDocumentPath(filePath));
  expect(reason).toContain('has a path outside media/');
});

test('a file that is larger than declared is refused', async () => {
  declareSize('.pdf', 1);
  const {reason} = await getRefusal(createZip(entries));
  expect(reason).toContain('the size it declares');
});

test('an extraction that takes far more space than declared is stopped', async () => {
  phone.files.getFreeBytes = async () => 10e9;
  phone.archive.extractEntries = async (
    _path,
    _names,
    _directory,
    {signal},
  ) => {
    phone.files.getFreeBytes = async () => 5e9;
    await once(signal, 'abort');
    return 'cancelled';
  };
  const {reason} = await getRefusal(createZip(entries));
  expect(reason).toBe('It unpacks to far more than the size it declares.');
});

describe('before anything is unpacked', () => {
  beforeEach(() => {
    phone.archive.extractEntries = () =>
      Promise.reject(new Error('extractEntries was called'));
  });

  test('a package larger than the free space is refused with both sizes', async () => {
    declareSize('.pdf', 3.2e9);
    phone.files.getFreeBytes = async () => 750e6;
    const {message} = await getRefusal(createZip(entries));
    expect(message).toMatch(/needs 3.2 GB .* has 750 MB free/);
  });

  test('a manifest over 64 MB is refused', async () => {
    declareSize('.json', 64e6 + 1);
    expect((await getRefusal(createZip(entries))).message).toContain('64 MB');
  });

  test('a zip with over 50,000 entries is refused', async () => {
    editIndex(([entry]) => Array(50_001).fill(entry));
    expect((await getRefusal(createZip(entries))).message).toContain(
      '50,000 files',
    );
  });
});
