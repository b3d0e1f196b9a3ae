import {MEDIA_DIRECTORY} from '@/features/storage/mediaFiles';
import {runInTemporaryDirectory} from '@/features/storage/temporaryFiles';
import {UserFacingError} from '@/models/errors';
import {
  BACKUP_INDEX_FILE_NAME,
  type BackupSettings,
  parseBackupIndex,
} from '@/models/handoff/backupIndex';
import {
  DamagedPackageError,
  quoteText,
} from '@/models/handoff/DamagedPackageError';
import {checkLimit, sumByteCounts} from '@/models/handoff/limits';
import {
  type Manifest,
  MANIFEST_FILE_NAME,
  parseManifest,
} from '@/models/handoff/manifest';
import {listMediaReferences} from '@/models/handoff/recordMedia';
import type {ArchiveEntry} from '@/ports/archive';

import {createEntryIndex, type EntryIndex, splitPath} from './entryIndex';
import {type ArchivePorts, extractFiles, type ZipFile} from './extractFiles';
import {requireFreeSpace} from './freeSpace';

/** A validated home whose media is still in the zip. */
export interface PackagedHome extends Manifest {
  /** One for each row that names a file, so an entry may repeat. */
  mediaEntries: ArchiveEntry[];
  getMediaEntry(mediaPath: string): ArchiveEntry;
}

interface InspectedZip {
  zip: ZipFile;
  byteCount: number;
}

export interface InspectedPackage extends InspectedZip {
  kind: 'package';
  homes: [PackagedHome];
}

export interface InspectedBackup extends InspectedZip {
  kind: 'backup';
  homes: PackagedHome[];
  exportedAt: string;
  settings: BackupSettings;
}

interface ZipReader {
  ports: ArchivePorts;
  zip: ZipFile;
  index: EntryIndex;
  signal: AbortSignal;
}

async function readTextEntry(
  {ports, zip, index, signal}: ZipReader,
  path: string,
): Promise<string> {
  const entry = index.findEntry(path);
  const quotedPath = quoteText(splitPath(path).join('/'));
  if (!entry || splitPath(path).includes('..')) {
    throw new DamagedPackageError(`It has no ${quotedPath}.`);
  }
  checkLimit('manifestBytes', entry.byteCount);
  if (entry.isEncrypted) {
    throw new DamagedPackageError('It is protected by a password.');
  }
  return runInTemporaryDirectory(ports.files, async directory => {
    const getExtractedPath = await extractFiles(
      ports,
      zip,
      [entry],
      directory,
      {
        signal,
        onProgress: () => undefined,
      },
    );
    return ports.files.readText(getExtractedPath(entry)).catch(() => {
      throw new DamagedPackageError(`${quotedPath} is not UTF-8 text.`);
    });
  });
}

function isInsideMediaDirectory(path: string): boolean {
  const segments = splitPath(path);
  return (
    !/^[/\\]/.test(path) &&
    segments[0] === MEDIA_DIRECTORY &&
    segments.length > 1 &&
    !segments.includes('..')
  );
}

async function readHome(
  reader: ZipReader,
  directory: string,
): Promise<PackagedHome> {
  const manifest = parseManifest(
    await readTextEntry(reader, `${directory}/${MANIFEST_FILE_NAME}`),
  );

  function getMediaEntry(path: string, description = 'A row'): ArchiveEntry {
    if (!isInsideMediaDirectory(path)) {
      throw new DamagedPackageError(
        `${description} has a path outside ${MEDIA_DIRECTORY}/: ${quoteText(path)}.`,
      );
    }
    const entry = reader.index.findEntry(`${directory}/${path}`);
    if (!entry) {
      throw new DamagedPackageError(`${description} is missing its file.`);
    }
    return entry;
  }

  const mediaEntries = listMediaReferences(manifest.record).map(
    ({path, description}) => getMediaEntry(path, description),
  );
  return {...manifest, mediaEntries, getMediaEntry};
}

async function readBackup(reader: ZipReader, directory: string) {
  const {homes: directoryNames, ...fields} = parseBackupIndex(
    await readTextEntry(reader, `${directory}/${BACKUP_INDEX_FILE_NAME}`),
  );
  const homes = [];
  for (const name of new Set(directoryNames)) {
    try {
      homes.push(await readHome(reader, `${directory}/${name}`));
    } catch (error) {
      throw error instanceof DamagedPackageError
        ? new DamagedPackageError(`${quoteText(name)}: ${error.reason}`)
        : error;
    }
  }
  return {...fields, homes};
}

/** Tells a package from a backup by content, and validates all of it but the media's checksums. Writes nothing that lasts. */
export async function inspectArchive(
  ports: ArchivePorts,
  path: string,
  signal: AbortSignal,
): Promise<InspectedPackage | InspectedBackup> {
  const byteCount = await ports.files.getFileSize(path);
  if (byteCount === null) {
    throw new UserFacingError(
      'The file is no longer there. Open it again from Files, Mail or AirDrop.',
    );
  }
  const entries = await ports.archive.listEntries(path);
  if (!entries) {
    throw new DamagedPackageError('It is not a zip file, or it was cut short.');
  }
  checkLimit('entries', entries.length);

  const zip = {path, entries};
  const reader = {ports, zip, index: createEntryIndex(entries), signal};
  const {kind, directory} = reader.index.findRoot();
  if (kind === 'backup') {
    // Free space is checked at the restore, which may select only some homes.
    return {kind, zip, byteCount, ...(await readBackup(reader, directory))};
  }
  await requireFreeSpace(ports.files, sumByteCounts(entries));
  return {kind, zip, byteCount, homes: [await readHome(reader, directory)]};
}
