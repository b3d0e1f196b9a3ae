import {groupByKey} from '@/models/collections';
import {BACKUP_INDEX_FILE_NAME} from '@/models/handoff/backupIndex';
import {
  DamagedPackageError,
  quoteText,
} from '@/models/handoff/DamagedPackageError';
import {MANIFEST_FILE_NAME, PACKAGE_EXTENSION} from '@/models/handoff/manifest';
import type {ArchiveEntry} from '@/ports/archive';

/** Zip tools differ: Windows ones may write backslashes, and others a leading `./`. */
export function splitPath(path: string): string[] {
  return path
    .split(/[/\\]/)
    .filter(segment => segment !== '' && segment !== '.');
}

/** Paths with the same folded form may be one file on a file system. */
export function foldPath(path: string): string {
  return splitPath(path).join('/').normalize('NFC').toLowerCase();
}

export type EntryIndex = ReturnType<typeof createEntryIndex>;

/** Looks up the files of a zip by the paths that a manifest uses for them. */
export function createEntryIndex(entries: readonly ArchiveEntry[]) {
  const entriesByFoldedPath = groupByKey(
    entries.filter(entry => !entry.isDirectory),
    entry => foldPath(entry.name),
  );
  const foldedPaths = [...entriesByFoldedPath.keys()];

  /** Case and Unicode form count only between rival entries: unpacking and zipping again can change them. */
  function findEntry(path: string): ArchiveEntry | undefined {
    const candidates = entriesByFoldedPath.get(foldPath(path)) ?? [];
    if (candidates.length <= 1) {
      return candidates[0];
    }
    const exactPath = splitPath(path).join('/');
    const exactMatches = candidates.filter(
      entry => splitPath(entry.name).join('/') === exactPath,
    );
    if (exactMatches.length !== 1) {
      throw new DamagedPackageError(
        `It holds more than one file named ${quoteText(exactPath)}.`,
      );
    }
    return exactMatches[0];
  }

  function findKind(directory: string): 'package' | 'backup' | null {
    if (findEntry(`${directory}/${MANIFEST_FILE_NAME}`)) {
      return 'package';
    }
    return findEntry(`${directory}/${BACKUP_INDEX_FILE_NAME}`)
      ? 'backup'
      : null;
  }

  function listRoots(directories: Iterable<string>) {
    return [...directories].flatMap(directory => {
      const kind = findKind(directory);
      return kind ? {kind, directory} : [];
    });
  }

  /** Finds the package or backup at the top of the zip, or else inside one wrapping directory. */
  function findRoot() {
    const [topRoot] = listRoots(['']);
    if (topRoot) {
      return topRoot;
    }
    const directories = new Set(
      entries.flatMap(entry => splitPath(entry.name).slice(0, 1)),
    );
    directories.delete('__MACOSX');
    const [wrappedRoot, ...otherRoots] = listRoots(directories);
    if (otherRoots.length > 0) {
      throw new DamagedPackageError(
        `It holds several packages but no ${BACKUP_INDEX_FILE_NAME}.`,
      );
    }
    if (!wrappedRoot) {
      throw new DamagedPackageError(
        foldedPaths.some(path => path.endsWith(PACKAGE_EXTENSION))
          ? `It is a zip with a package inside. Unzip it in Files, then open the ${PACKAGE_EXTENSION} file.`
          : `It has no ${MANIFEST_FILE_NAME}.`,
      );
    }
    return wrappedRoot;
  }

  return {findEntry, findRoot};
}
