import {openAsBlob} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import type {Archive} from '@/ports/archive';

import {createZipArchive, type StreamFileSystem} from '../zipArchive';

const streamFileSystem: StreamFileSystem = {
  readFile: filePath => openAsBlob(filePath),
  writeFile: (filePath, content) => fs.writeFile(filePath, content),
  makeDirectory: directory => fs.mkdir(directory, {recursive: true}),
  async listFiles(directory) {
    const entries = await fs.readdir(directory, {
      recursive: true,
      withFileTypes: true,
    });
    return entries
      .filter(entry => entry.isFile())
      .map(entry =>
        path.relative(directory, path.join(entry.parentPath, entry.name)),
      );
  },
};

export function createNodeArchive(compressionLevel?: number): Archive {
  return createZipArchive(streamFileSystem, compressionLevel);
}
