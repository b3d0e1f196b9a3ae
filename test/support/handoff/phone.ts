import {
  mkdtempSync,
  openAsBlob,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {readHomeRecords} from '@/database/readHomeRecords';
import {exportBackup, exportPackage} from '@/features/handoff/exportHomes';
import {importPackage, restoreHomes} from '@/features/handoff/importHomes';
import {inspectArchive} from '@/features/handoff/inspectArchive';
import {takeSnapshots} from '@/features/handoff/takeSnapshots';
import {finishWrite} from '@/features/storage/finishWrite';
import {resolveMediaPath} from '@/features/storage/mediaFiles';
import {HOME_TABLE_NAMES} from '@/models/homeRecord';

import {createExifGeotags} from '../../../dev/exifGeotags';
import {createNodeArchive} from '../../../dev/node/nodeArchive';
import {
  createTestPorts,
  listStoredFiles,
  openTestStorage,
  seedHome,
} from '../testStorage';

export function createProgressOptions() {
  return {signal: new AbortController().signal, onProgress: () => undefined};
}

/** The ports of one installation. `sharedFiles` collects what reached the share sheet. */
export function createPhonePorts() {
  const ports = createTestPorts();
  const sharedFiles = [];
  return {
    ...ports,
    sharedFiles,
    archive: createNodeArchive(),
    geotags: createExifGeotags(openAsBlob),
    // Node has no JPEG codec; the browser tests use a real one.
    images: {
      decodeImage: async () => ({
        size: {width: 4000, height: 3000},
        saveJpeg: (targetPath, {width, height}) =>
          ports.files.writeText(targetPath, `JPEG of ${width}x${height}`),
      }),
    },
    sharing: {
      async shareFile(filePath) {
        sharedFiles.push({
          name: path.basename(filePath),
          bytes: readFileSync(filePath),
        });
        return 'shared';
      },
    },
  };
}

export async function openPhone(...records) {
  const phone = await openTestStorage(createPhonePorts());
  for (const record of records) {
    await seedHome(phone, record);
  }
  return phone;
}

export async function exportHome(
  phone,
  home,
  options = createProgressOptions(),
) {
  const [snapshot] = await takeSnapshots(phone, home.id);
  await exportPackage(phone, snapshot, home.preparedBy, options);
  return phone.sharedFiles.at(-1);
}

export async function exportAllHomes(phone, options = createProgressOptions()) {
  const settings = {unitSystem: 'metric', preparedBy: null};
  await exportBackup(phone, await takeSnapshots(phone), settings, options);
  return phone.sharedFiles.at(-1);
}

/** Imports a package, or restores every home of a backup. */
export async function importZip(
  phone,
  bytes,
  options = createProgressOptions(),
) {
  const inboxDirectory = mkdtempSync(`${tmpdir()}/hearthpin-inbox-`);
  const zipPath = `${inboxDirectory}/file`;
  writeFileSync(zipPath, bytes);
  try {
    const content = await inspectArchive(phone, zipPath, options.signal);
    const addHomes = content.kind === 'package' ? importPackage : restoreHomes;
    return await addHomes(phone, content, options);
  } finally {
    await finishWrite(phone);
    rmSync(inboxDirectory, {recursive: true});
  }
}

export function readMediaFile({files}, mediaPath) {
  return readFileSync(resolveMediaPath(files, mediaPath), 'latin1');
}

/** Every row and every file's content, temporary files included. */
export async function readState(phone) {
  const state = {
    files: listStoredFiles(phone).map(name => [
      name,
      readMediaFile(phone, name),
    ]),
  };
  for (const table of ['homes', ...HOME_TABLE_NAMES, 'fileJournal']) {
    state[table] = await phone.db.selectFrom(table).selectAll().execute();
  }
  return state;
}

/** Every home, with each id replaced by its row's table and index, and each path by its file's content. */
export async function readComparableHomes(phone) {
  return (await readHomeRecords(phone.db)).map(record => {
    const labels = new Map([
      [record.home.id, 'home'],
      ...HOME_TABLE_NAMES.flatMap(table =>
        record[table].map((row, index) => [row.id, `${table}[${index}]`]),
      ),
    ]);
    return JSON.parse(JSON.stringify(record), (key, value) =>
      ['filePath', 'arMapFile'].includes(key) && value !== null
        ? {extension: path.extname(value), content: readMediaFile(phone, value)}
        : (labels.get(value) ?? value),
    );
  });
}
