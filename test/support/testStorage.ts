import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import {insertHomeRecord} from '@/database/rowQueries';
import {resolveMediaPath} from '@/features/storage/mediaFiles';
import {openStorage} from '@/features/storage/openStorage';

import {createNodePorts} from '../../dev/node/nodeStorage';

const cleanups = [];

afterEach(async () => {
  for (const runCleanup of cleanups.splice(0).reverse()) {
    await runCleanup();
  }
});

/** Real SQLite and real files in a directory that is removed after the test. */
export function createTestPorts() {
  const ports = createNodePorts();
  cleanups.push(() =>
    rmSync(ports.rootDirectory, {recursive: true, force: true}),
  );
  return {...ports, clock: {getNow: () => new Date('2027-01-08T12:00:00Z')}};
}

/** Pass the same `ports` again to simulate a relaunch. */
export async function openTestStorage(ports = createTestPorts()) {
  const {db} = await openStorage(ports);
  cleanups.push(() => db.destroy());
  return {...ports, db};
}

/** Stores the rows of `record`, and for each media path a file that contains that path. */
export async function seedHome({db, files}, record) {
  const mediaPaths = [
    ...[...record.photos, ...record.documents].map(row => row.filePath),
    ...record.zones.flatMap(zone => zone.arMapFile ?? []),
  ];
  for (const mediaPath of mediaPaths) {
    await files.writeText(resolveMediaPath(files, mediaPath), mediaPath);
  }
  await db
    .transaction()
    .execute(transaction => insertHomeRecord(transaction, record));
}

/** Lists every file but the database, relative to the data directory. */
export function listStoredFiles({rootDirectory, files}) {
  return readdirSync(rootDirectory, {recursive: true, withFileTypes: true})
    .filter(
      entry => entry.isFile() && !entry.name.startsWith('hearthpin.sqlite'),
    )
    .map(entry =>
      path.relative(
        files.dataDirectory,
        path.join(entry.parentPath, entry.name),
      ),
    )
    .sort();
}
