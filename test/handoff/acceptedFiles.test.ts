import {readFileSync} from 'node:fs';

import {
  createBackupEntries,
  createManifest,
  createPackageEntries,
  createZip,
  renameEntries,
} from '../support/handoff/packageBuilder';
import {
  importZip,
  openPhone,
  readComparableHomes,
  readMediaFile,
  readState,
} from '../support/handoff/phone';
import {listStoredFiles} from '../support/testStorage';

const manifest = createManifest();
const entries = createPackageEntries(manifest);

async function importOnNewPhone(zip) {
  const phone = await openPhone();
  await importZip(phone, await zip);
  return phone;
}

async function readImportResult(zip) {
  const phone = await importOnNewPhone(zip);
  return {
    homes: await readComparableHomes(phone),
    fileCount: listStoredFiles(phone).length,
  };
}

function addFinderWrapper(innerEntries) {
  return [
    ['__MACOSX/Квартира/._manifest.json', 'attributes'],
    ['Квартира/.DS_Store', 'view options'],
    ['Квартира/media/.DS_Store', 'view options'],
    ...renameEntries(innerEntries, name => `Квартира/${name}`),
  ];
}

/** Imports a package whose two photos have `photoPaths`, and returns their rows with their content. */
async function importPhotos(photoPaths, getEntryName = name => name) {
  const photos = manifest.photos.map((photo, index) => ({
    ...photo,
    filePath: photoPaths[index],
  }));
  const phone = await importOnNewPhone(
    createZip(
      renameEntries(createPackageEntries({...manifest, photos}), getEntryName),
    ),
  );
  return (await readState(phone)).photos.map(({filePath}) => ({
    filePath,
    content: Buffer.from(readMediaFile(phone, filePath), 'latin1').toString(),
  }));
}

test.each([
  ['deflated entries', () => createZip(entries, {level: 6})],
  ['zip64 records', () => createZip(entries, {zip64: true})],
  [
    'streamed entries',
    () => createZip(entries, {level: 6, dataDescriptor: true}),
  ],
  ['entries in reverse order', () => createZip(entries.toReversed())],
  [
    'a wrapping directory from macOS',
    () => createZip(addFinderWrapper(entries)),
  ],
  [
    'nested wrapping directories',
    () => createZip(renameEntries(entries, name => `Downloads/Flat/${name}`)),
  ],
  [
    'backslashes in entry names',
    () =>
      createZip(
        renameEntries(entries, name => `Flat/${name}`.replaceAll('/', '\\')),
      ),
  ],
  [
    './ before entry names',
    () => createZip(renameEntries(entries, name => `./${name}`)),
  ],
  [
    'an unreferenced file',
    () => createZip([...entries, ['media/extra.jpg', 'extra']]),
  ],
  [
    'an unreferenced backup.json',
    () => createZip([...entries, ['backup.json', '{}']]),
  ],
  [
    'an unreferenced entry that leaves the package',
    () => createZip([...entries, ['media/../../../../outside', 'extra']]),
  ],
])('a zip with %s imports like a plain one', async (_, createVariant) => {
  const expected = await readImportResult(
    createZip(entries, {dataDescriptor: false}),
  );
  expect(await readImportResult(createVariant())).toEqual(expected);
});

test('a backup in a wrapping directory restores like a plain one', async () => {
  const backupEntries = createBackupEntries([manifest]);
  expect(
    await readImportResult(createZip(addFinderWrapper(backupEntries))),
  ).toEqual(await readImportResult(createZip(backupEntries)));
});

test.each([
  ['case', ['media/a.jpg', 'media/A.jpg']],
  ['Unicode form', ['media/\u00e9.jpg', 'media/e\u0301.jpg']],
])(
  'files whose names differ only in %s keep their own content',
  async (_, paths) => {
    expect((await importPhotos(paths)).map(photo => photo.content)).toEqual(
      paths,
    );
  },
);

test.each([
  ['case', name => name.toUpperCase()],
  ['Unicode form', name => name.normalize('NFD')],
])(
  'a file is found after zipping changed the %s of its name',
  async (_, getEntryName) => {
    const paths = ['media/chaudi\u00e8re.jpg', 'media/photos/cave.jpg'];
    expect(
      (await importPhotos(paths, getEntryName)).map(photo => photo.content),
    ).toEqual(paths);
  },
);

test('a photo without an extension gets one', async () => {
  const photos = await importPhotos(['media/1', 'media/2.png']);
  expect(photos.map(({filePath}) => filePath.slice(-4))).toEqual([
    '.jpg',
    '.png',
  ]);
});

test('two rows that name one file each get a copy', async () => {
  const [first, second] = await importPhotos(['media/a.jpg', 'media/a.jpg']);
  expect(first.filePath).not.toBe(second.filePath);
  expect([first.content, second.content]).toEqual([
    'media/a.jpg',
    'media/a.jpg',
  ]);
});

test('the example in docs/package-format.md imports', async () => {
  const page = readFileSync(
    `${__dirname}/../../docs/package-format.md`,
    'utf8',
  );
  const [, manifestText] = /```json(.*?)```/s.exec(page);
  const phone = await importOnNewPhone(
    createZip([
      ['manifest.json', manifestText],
      ['media/panel.jpg', 'photo'],
    ]),
  );
  expect((await readState(phone)).pins).toMatchObject([{x: 0.4, y: 0.6}]);
});
