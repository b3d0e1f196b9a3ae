import {closeSync, openSync, readSync, statSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import {Reader} from '@zip.js/zip.js';

import type {Archive} from '@/ports/archive';

import {createZipArchive, type StreamFileSystem} from '../zipArchive';

/** Reads ranges of a file, without the extra copies of Node's file-backed Blob. */
class FileRangeReader extends Reader<string> {
  constructor(private readonly filePath: string) {
    super(filePath);
    this.size = statSync(filePath).size;
  }

  override async readUint8Array(offset: number, length: number) {
    const bytes = new Uint8Array(length);
    const descriptor = openSync(this.filePath, 'r');
    try {
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    } finally {
      closeSync(descriptor);
    }
  }
}

const streamFileSystem: StreamFileSystem = {
  openReader: async filePath => new FileRangeReader(filePath),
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
