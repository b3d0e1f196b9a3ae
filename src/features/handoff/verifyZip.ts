import {runInTemporaryDirectory} from '@/features/storage/temporaryFiles';
import {UserFacingError} from '@/models/errors';
import {
  DamagedPackageError,
  quoteText,
} from '@/models/handoff/DamagedPackageError';
import type {ProgressOptions} from '@/ports/archive';

import {type ArchivePorts, extractFiles} from './extractFiles';
import {inspectArchive} from './inspectArchive';

/** Puts a zip of `sourceDirectory` through every check of an import, because zipping does not report failed writes. */
export async function verifyZip(
  ports: ArchivePorts,
  zipPath: string,
  sourceDirectory: string,
  options: ProgressOptions,
): Promise<void> {
  const {files} = ports;
  try {
    const {zip, homes} = await inspectArchive(ports, zipPath, options.signal);
    const entries = homes.flatMap(home => home.mediaEntries);
    for (const {name, byteCount} of entries) {
      // A source that was read only in part still gets a valid checksum.
      if (
        byteCount !== (await files.getFileSize(`${sourceDirectory}/${name}`))
      ) {
        throw new DamagedPackageError(`${quoteText(name)} was cut short.`);
      }
    }
    await runInTemporaryDirectory(files, directory =>
      extractFiles(ports, zip, entries, directory, options),
    );
  } catch (error) {
    throw error instanceof DamagedPackageError
      ? new UserFacingError(
          `The exported file failed its check, so it was not shared. ${error.reason} Check that your iPhone has free space, then try again.`,
        )
      : error;
  }
}
