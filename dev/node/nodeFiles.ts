import {constants, statSync} from 'node:fs';
import fs from 'node:fs/promises';
import {pathToFileURL} from 'node:url';

import type {FileSystem} from '@/ports/files';

export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const dataDirectory = `${rootDirectory}/data`;

  async function makeDirectory(path: string) {
    await fs.mkdir(path, {recursive: true});
  }

  return {
    dataDirectory,
    temporaryDirectory: `${rootDirectory}/tmp`,
    makeDirectory,
    async getFileSize(path) {
      const stats = statSync(path, {throwIfNoEntry: false});
      return stats?.isFile() ? stats.size : null;
    },
    // As on the phone, a byte-order mark is kept and invalid UTF-8 is rejected.
    readText: async path =>
      new TextDecoder('utf-8', {ignoreBOM: true, fatal: true}).decode(
        await fs.readFile(path),
      ),
    writeText: (path, text) => fs.writeFile(path, text),
    copyFile: (sourcePath, targetPath) =>
      fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL),
    async moveFile(sourcePath, targetPath) {
      if (statSync(targetPath, {throwIfNoEntry: false})) {
        throw new Error(`EEXIST: ${targetPath}`);
      }
      await fs.rename(sourcePath, targetPath);
    },
    removePath: path => fs.rm(path, {recursive: true, force: true}),
    async getFreeBytes() {
      const {bavail, bsize} = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    getFileUri: path => pathToFileURL(path).href,
    setDeviceBackupEnabled: () => makeDirectory(dataDirectory),
  };
}
