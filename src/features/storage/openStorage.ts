import {openDatabase} from '@/database/openDatabase';
import type {FileSystem} from '@/ports/files';
import type {SqlEngine} from '@/ports/sql';

import {
  MEDIA_DIRECTORY,
  type RecordStorage,
  removeJournalledFiles,
  resolveMediaPath,
} from './mediaFiles';

/** Opens the database and removes what interrupted operations left behind. */
export async function openStorage({
  sql,
  files,
}: {
  sql: SqlEngine;
  files: FileSystem;
}): Promise<RecordStorage> {
  await files.makeDirectory(resolveMediaPath(files, MEDIA_DIRECTORY));
  const storage = {db: await openDatabase(sql), files};
  // A failed clean-up must not lock the user out; the next launch retries it.
  await Promise.allSettled([
    removeJournalledFiles(storage, 'staged'),
    removeJournalledFiles(storage, 'released'),
    files.removePath(files.temporaryDirectory),
  ]);
  return storage;
}
