import type {FileSystem} from '@/ports/files';

import {getSwitch} from '../switches';
import {
  getFileUri,
  isMissingPathError,
  openDirectory,
  readFile,
  removePath,
  renameFile,
  writeFile,
} from './opfs';

async function getFileSize(path: string): Promise<number | null> {
  try {
    return (await readFile(path)).size;
  } catch (error) {
    if (isMissingPathError(error)) {
      return null;
    }
    throw error;
  }
}

async function requireUnusedPath(targetPath: string) {
  if ((await getFileSize(targetPath)) !== null) {
    throw new Error(`EEXIST: ${targetPath}`);
  }
}

export const files: FileSystem = {
  dataDirectory: '/data',
  temporaryDirectory: '/tmp',
  getFileSize,
  getFileUri,
  async copyFile(sourcePath, targetPath) {
    await requireUnusedPath(targetPath);
    await writeFile(targetPath, await readFile(sourcePath));
  },
  removePath,
  async makeDirectory(path) {
    await openDirectory(path, true);
  },
  // As on the phone, a byte-order mark is kept and invalid UTF-8 is rejected.
  readText: async path =>
    new TextDecoder('utf-8', {ignoreBOM: true, fatal: true}).decode(
      await (await readFile(path)).arrayBuffer(),
    ),
  writeText: (path, text) => writeFile(path, new Blob([text])),
  async moveFile(sourcePath, targetPath) {
    await requireUnusedPath(targetPath);
    await renameFile(sourcePath, targetPath);
  },
  async getFreeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return getSwitch('disk') === 'full' ? 0 : quota - usage;
  },
  async setDeviceBackupEnabled(isEnabled) {
    localStorage.setItem('standIn.deviceBackupEnabled', String(isEnabled));
  },
};
