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

function isRootFile(segments: string[]): boolean {
  const fileName = segments.at(-1)?.toLowerCase();
  return (
    (fileName === MANIFEST_FILE_NAME || fileName === BACKUP_INDEX_FILE_NAME) &&
    !segments.includes('__MACOSX')
  );
}

export type EntryIndex = ReturnType<typeof createEntryIndex>;

/** Looks up the files of a zip by the paths that a manifest uses for them. */
export function createEntryIndex(entries: readonly ArchiveEntry[]) {
  const entriesByFoldedPath = groupByKey(
    entries.filter(entry => !entry.isDirectory),
    entry => foldPath(entry.name),
  );
  const foldedPaths = [...entriesByFoldedPath.keys()];

  /** Case and Unicode form count only between entries that differ in nothing else, because unpacking and zipping again can change them. */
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

  /** Lists the directories nearest the top of the zip that hold a manifest or a backup index. */
  function listRootDirectories(): string[] {
    const directories = entries
      .map(entry => splitPath(entry.name))
      .filter(isRootFile)
      .map(segments => segments.slice(0, -1));
    const directoriesByDepth = groupByKey(directories, ({length}) => length);
    const minDepth = Math.min(...directoriesByDepth.keys());
    const paths = directoriesByDepth
      .get(minDepth)
      ?.map(segments => segments.join('/'));
    return [...new Set(paths)];
  }

  /** Finds the package or backup, inside any number of wrapping directories. */
  function findRoot(): {kind: 'package' | 'backup'; directory: string} {
    const [directory, ...otherDirectories] = listRootDirectories();
    if (otherDirectories.length > 0) {
      throw new DamagedPackageError(
        `It holds several packages but no ${BACKUP_INDEX_FILE_NAME}.`,
      );
    }
    if (directory === undefined) {
      throw new DamagedPackageError(
        foldedPaths.some(path => path.endsWith(PACKAGE_EXTENSION))
          ? `It is a zip with a package inside. Unzip it in Files, then open the ${PACKAGE_EXTENSION} file.`
          : `It has no ${MANIFEST_FILE_NAME}.`,
      );
    }
    const manifestEntry = findEntry(`${directory}/${MANIFEST_FILE_NAME}`);
    return {kind: manifestEntry ? 'package' : 'backup', directory};
  }

  return {findEntry, findRoot};
}
