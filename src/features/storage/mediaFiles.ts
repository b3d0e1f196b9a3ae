import {
  deleteJournalEntries,
  listJournalPaths,
  stagePaths,
} from '@/database/fileJournal';
import type {Database, FileJournalEntry} from '@/database/schema';
import {createId} from '@/models/ids';
import type {FileSystem} from '@/ports/files';

export interface RecordStorage {
  db: Database;
  files: FileSystem;
}

export const MEDIA_DIRECTORY = 'media';

/** Returns a new path relative to the data directory. `extension` includes its dot, or is empty. */
export function createMediaPath(extension: string): string {
  return `${MEDIA_DIRECTORY}/${createId()}${extension}`;
}

export function resolveMediaPath(
  files: FileSystem,
  relativePath: string,
): string {
  return `${files.dataDirectory}/${relativePath}`;
}

/**
 * Removes the journalled files in `state` that `isSelected` accepts. Never
 * rejects: an entry outlives a failed removal, and the next launch retries it.
 */
export async function removeJournalledFiles(
  {db, files}: RecordStorage,
  state: FileJournalEntry['state'],
  isSelected: (path: string) => boolean = () => true,
): Promise<void> {
  try {
    const paths = (await listJournalPaths(db, state)).filter(isSelected);
    const removals = await Promise.allSettled(
      paths.map(path => files.removePath(resolveMediaPath(files, path))),
    );
    const removedPaths = paths.filter(
      (_, index) => removals[index]?.status === 'fulfilled',
    );
    if (removedPaths.length > 0) {
      await deleteJournalEntries(db, removedPaths);
    }
  } catch {
    // The journal is unchanged, so nothing is lost.
  }
}

interface MediaWrite<Written> {
  /** Every relative path that `writeFiles` may create. */
  paths: readonly string[];
  writeFiles(): Promise<Written>;
  writeRows(transaction: Database, written: Written): Promise<void>;
}

/**
 * Adds files and the rows that own them atomically. The paths are journalled
 * first and leave the journal in the transaction that writes the rows, so after
 * a failure or a kill they are either owned by rows or removed.
 */
export async function commitMediaWrite<Written>(
  storage: RecordStorage,
  {paths, writeFiles, writeRows}: MediaWrite<Written>,
): Promise<Written> {
  try {
    await stagePaths(storage.db, paths);
    const written = await writeFiles();
    await storage.db.transaction().execute(async transaction => {
      await writeRows(transaction, written);
      await deleteJournalEntries(transaction, paths);
    });
    return written;
  } catch (error) {
    const ownPaths = new Set(paths);
    await removeJournalledFiles(storage, 'staged', path => ownPaths.has(path));
    throw error;
  }
}
