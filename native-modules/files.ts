import RNFS from 'react-native-fs';

import type {FileSystem} from '@/ports/files';

import {convertPathToFileUrl} from './fileUrl';
import {hasErrorCode} from './hasErrorCode';

/** Relative to Documents. One backup flag covers the database, media and settings inside it. */
export const DATA_DIRECTORY_NAME = 'records';

const dataDirectory = `${RNFS.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;

export const files: FileSystem = {
  dataDirectory,
  // The system path ends with a slash, and iOS and the pickers write to it too.
  temporaryDirectory: `${RNFS.TemporaryDirectoryPath}hearthpin`,

  makeDirectory: path => RNFS.mkdir(path),
  async getFileSize(path) {
    if (!(await RNFS.exists(path))) {
      return null;
    }
    const stats = await RNFS.stat(path);
    return stats.isFile() ? stats.size : null;
  },
  readText: path => RNFS.readFile(path, 'utf8'),
  // `async` turns the encoder's synchronous error into a rejection.
  writeText: async (path, text) => RNFS.writeFile(path, text, 'utf8'),
  copyFile: (sourcePath, targetPath) => RNFS.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),
  async removePath(path) {
    try {
      await RNFS.unlink(path);
    } catch (error) {
      if (!hasErrorCode(error, 'ENOENT')) {
        throw error;
      }
    }
  },
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  getFileUri: convertPathToFileUrl,
  // `mkdir` applies the flag to an existing directory too.
  setDeviceBackupEnabled: isEnabled =>
    RNFS.mkdir(dataDirectory, {NSURLIsExcludedFromBackupKey: !isEnabled}),
};
