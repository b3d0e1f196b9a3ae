import RNFS from 'react-native-fs';

import type {FileSystem} from '@/ports/files';

import {decodeBase64Text, encodeBase64Text} from './base64Text';
import {convertPathToFileUrl} from './fileUrl';
import {hasErrorCode} from './hasErrorCode';

/** Relative to Documents. One backup flag covers the database, media and settings inside it. */
export const DATA_DIRECTORY_NAME = 'records';

const dataDirectory = `${RNFS.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`;

// On a phone this path starts with /private, and /var links to /private/var. Foundation drops the
// prefix only from paths that exist, so zip-archive would see every new file as outside its target.
const systemTemporaryDirectory = RNFS.TemporaryDirectoryPath.replace(
  /^\/private|\/$/g,
  '',
);

export const files: FileSystem = {
  dataDirectory,
  temporaryDirectory: `${systemTemporaryDirectory}/hearthpin`,

  makeDirectory: path => RNFS.mkdir(path),
  async getFileSize(path) {
    if (!(await RNFS.exists(path))) {
      return null;
    }
    const stats = await RNFS.stat(path);
    return stats.isFile() ? stats.size : null;
  },
  // The library's 'utf8' mode converts each character in JavaScript, which takes seconds for a large manifest.
  async readText(path) {
    return decodeBase64Text(await RNFS.readFile(path, 'base64'));
  },
  async writeText(path, text) {
    await RNFS.writeFile(path, encodeBase64Text(text), 'base64');
  },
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
