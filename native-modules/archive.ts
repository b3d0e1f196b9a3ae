import {Mutex} from 'async-mutex';
import {
  cancel,
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import {getErrorMessage} from '@/models/errors';
import type {Archive, ProgressOptions} from '@/ports/archive';

import {hasErrorCode} from './hasErrorCode';

// ERR_UNZIP covers failed reads and failed writes; only the message differs.
const READ_FAILURE_MESSAGES = [
  'failed to retrieve info for zip entry',
  'failed to open file in zip archive',
  'failed to read zip entry',
];

// The cancel flag and progress events are global, and every call resets the flag.
const mutex = new Mutex();

function hasAnyErrorCode(error: unknown, codes: string[]): boolean {
  return codes.some(code => hasErrorCode(error, code));
}

/** The library's own `signal` option rejects while native code is still writing, so it is not used. */
function runOperation(
  startOperation: () => Promise<unknown>,
  {signal, onProgress}: ProgressOptions,
): Promise<'completed' | 'cancelled'> {
  return mutex.runExclusive(async () => {
    if (signal.aborted) {
      return 'cancelled';
    }
    const subscription = subscribe(event => onProgress(event.progress));
    signal.addEventListener('abort', cancel);
    try {
      await startOperation();
      return 'completed';
    } catch (error) {
      if (hasErrorCode(error, ErrorCodes.CANCELLED)) {
        return 'cancelled';
      }
      throw error;
    } finally {
      signal.removeEventListener('abort', cancel);
      subscription.remove();
    }
  });
}

export const archive: Archive = {
  async listEntries(zipPath) {
    try {
      const entries = await mutex.runExclusive(() => listContents(zipPath));
      return entries.map(({path, size, isDirectory, isEncrypted}) => ({
        name: path,
        byteCount: size,
        isDirectory,
        isEncrypted,
      }));
    } catch (error) {
      // FILE_NOT_FOUND is reported for any zip that cannot be opened.
      const {FILE_NOT_FOUND, CORRUPT_ARCHIVE} = ErrorCodes;
      if (hasAnyErrorCode(error, [FILE_NOT_FOUND, CORRUPT_ARCHIVE])) {
        return null;
      }
      throw error;
    }
  },

  async extractEntries(zipPath, names, outputDirectory, options) {
    try {
      return await runOperation(
        () => unzip(zipPath, outputDirectory, {entries: names}),
        options,
      );
    } catch (error) {
      // INVALID_ARGS is reported when every entry in `names` is a symbolic link.
      const {CORRUPT_ARCHIVE, UNSAFE_PATH, INVALID_ARGS} = ErrorCodes;
      if (
        hasAnyErrorCode(error, [CORRUPT_ARCHIVE, UNSAFE_PATH, INVALID_ARGS]) ||
        READ_FAILURE_MESSAGES.includes(getErrorMessage(error))
      ) {
        return 'corrupt';
      }
      throw error;
    }
  },

  // Only the list form of `zip` checks the cancel flag between files.
  zipDirectory: (sourceDirectory, zipPath, options) =>
    runOperation(
      () => zip([sourceDirectory], zipPath, NO_COMPRESSION),
      options,
    ),
};
