import {groupByKey} from '@/models/collections';
import {
  DamagedPackageError,
  quoteText,
} from '@/models/handoff/DamagedPackageError';
import {sumByteCounts} from '@/models/handoff/limits';
import type {Archive, ArchiveEntry, ProgressOptions} from '@/ports/archive';
import type {FileSystem} from '@/ports/files';

import {foldPath} from './entryIndex';
import {requireFreeSpace} from './freeSpace';
import {scaleProgress, throwIfCancelled} from './progress';

export interface ArchivePorts {
  archive: Archive;
  files: FileSystem;
}

export interface ZipFile {
  path: string;
  entries: ArchiveEntry[];
}

const FREE_SPACE_POLL_INTERVAL_MS = 250;
/** Allows for what other apps write during an extraction. */
const FREE_SPACE_TOLERANCE_BYTES = 1e9;

function getDirectoryName(entry: ArchiveEntry): string {
  return entry.name.split('/').slice(0, -1).join('/');
}

/** Entries that differ only in case or Unicode form would overwrite each other, so they get separate batches. */
function splitIntoBatches(entries: readonly ArchiveEntry[]): ArchiveEntry[][] {
  const batches: ArchiveEntry[][] = [];
  const groups = groupByKey(entries, entry => foldPath(entry.name));
  for (const group of groups.values()) {
    group.forEach((entry, batchIndex) =>
      (batches[batchIndex] ??= []).push(entry),
    );
  }
  return batches;
}

/** The library compares every entry with every name, so directories are named when they hold nothing else. */
function selectNames(zip: ZipFile, entries: ArchiveEntry[]): string[] {
  const selectedEntries = new Set(entries);
  const directories = [...new Set(entries.map(getDirectoryName))];
  const otherPaths = zip.entries
    .filter(entry => !entry.isDirectory && !selectedEntries.has(entry))
    .map(entry => foldPath(entry.name));
  const holdsOtherFiles = directories
    .map(foldPath)
    .some(
      directory =>
        directory === '' ||
        otherPaths.some(path => path.startsWith(`${directory}/`)),
    );
  return holdsOtherFiles ? entries.map(entry => entry.name) : directories;
}

/** Declared sizes are not enforced, so this stops an extraction that takes far more space than declared. */
async function extractBatch(
  {archive, files}: ArchivePorts,
  zip: ZipFile,
  entries: ArchiveEntry[],
  outputDirectory: string,
  {signal, onProgress}: ProgressOptions,
): Promise<void> {
  const declaredBytes = sumByteCounts(entries);
  const freeBytes = await requireFreeSpace(files, declaredBytes);
  const minFreeBytes = freeBytes - declaredBytes - FREE_SPACE_TOLERANCE_BYTES;
  throwIfCancelled(signal);

  const controller = new AbortController();
  const abortExtraction = () => controller.abort();
  signal.addEventListener('abort', abortExtraction);
  const pollTimer = setInterval(async () => {
    if ((await files.getFreeBytes().catch(() => Infinity)) < minFreeBytes) {
      abortExtraction();
    }
  }, FREE_SPACE_POLL_INTERVAL_MS);
  try {
    const result = await archive.extractEntries(
      zip.path,
      selectNames(zip, entries),
      outputDirectory,
      {signal: controller.signal, onProgress},
    );
    throwIfCancelled(signal);
    if (result !== 'completed') {
      throw new DamagedPackageError(
        result === 'corrupt'
          ? 'A file inside it fails its checksum or cannot be unpacked.'
          : 'It unpacks to far more than the size it declares.',
      );
    }
  } finally {
    clearInterval(pollTimer);
    signal.removeEventListener('abort', abortExtraction);
  }
}

/** Catches a skipped symbolic link, a false declared size and an unreported short write. */
async function findExtractedFile(
  files: FileSystem,
  entry: ArchiveEntry,
  outputDirectory: string,
): Promise<string> {
  const segments = entry.name
    .split('/')
    .filter(segment => segment !== '' && segment !== '.');
  const path = [outputDirectory, ...segments].join('/');
  if ((await files.getFileSize(path)) !== entry.byteCount) {
    throw new DamagedPackageError(
      `${quoteText(entry.name)} does not unpack to a file of the size it declares.`,
    );
  }
  return path;
}

/** Extracts and verifies `entries`. Resolves with a function that returns the path of each. */
export async function extractFiles(
  ports: ArchivePorts,
  zip: ZipFile,
  entries: readonly ArchiveEntry[],
  outputDirectory: string,
  options: ProgressOptions,
): Promise<(entry: ArchiveEntry) => string> {
  const pathByEntry = new Map<ArchiveEntry, string>();
  const batches = splitIntoBatches([...new Set(entries)]);
  for (const [index, batch] of batches.entries()) {
    const batchDirectory = `${outputDirectory}/${index}`;
    const batchOptions = scaleProgress(
      options,
      index / batches.length,
      (index + 1) / batches.length,
    );
    await extractBatch(ports, zip, batch, batchDirectory, batchOptions);
    for (const entry of batch) {
      const path = await findExtractedFile(ports.files, entry, batchDirectory);
      pathByEntry.set(entry, path);
    }
  }
  return function getExtractedPath(entry) {
    const path = pathByEntry.get(entry);
    if (path === undefined) {
      throw new Error(`Entry "${entry.name}" was not passed to extractFiles`);
    }
    return path;
  };
}
