import {
  configure,
  type Entry,
  type FileEntry,
  type Reader,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';

import type {Archive} from '@/ports/archive';

configure({useWebWorkers: false});

/** The file access that differs between the browser and Node. */
export interface StreamFileSystem {
  openReader(path: string): Promise<Reader<unknown>>;
  writeFile(path: string, content: ReadableStream<Uint8Array>): Promise<void>;
  makeDirectory(path: string): Promise<unknown>;
  /** Lists the files under `directory` recursively, relative to it. */
  listFiles(directory: string): Promise<string[]>;
}

function isSelected(entry: Entry, selectedNames: Set<string>): boolean {
  const segments = entry.filename.split(/[/\\]/);
  return segments.some((_, index) =>
    selectedNames.has(segments.slice(0, index + 1).join('/')),
  );
}

/**
 * The Archive port on zip.js, with the behaviour of react-native-zip-archive on
 * iOS. One difference: zip.js reports an entry with a wrong declared size as corrupt.
 */
export function createZipArchive(
  files: StreamFileSystem,
  compressionLevel = 0,
): Archive {
  async function readIndex(zipPath: string): Promise<Entry[] | null> {
    try {
      const reader = await files.openReader(zipPath);
      return await new ZipReader(reader, {strictness: 'tolerant'}).getEntries();
    } catch {
      return null;
    }
  }

  /** Streams the output of `writeContent` to `path`, and resolves with the side that failed first. */
  async function streamToFile(
    path: string,
    writeContent: (writable: WritableStream<Uint8Array>) => Promise<unknown>,
  ): Promise<'source' | 'target' | null> {
    let failedSide: 'source' | 'target' | null = null;
    let controller: TransformStreamDefaultController<Uint8Array>;
    const {readable, writable} = new TransformStream<Uint8Array, Uint8Array>({
      start(streamController) {
        controller = streamController;
      },
    });
    const createErrorHandler = (side: typeof failedSide) => (error: Error) => {
      failedSide ??= side;
      controller.error(error);
    };
    await Promise.all([
      writeContent(writable).catch(createErrorHandler('source')),
      files.writeFile(path, readable).catch(createErrorHandler('target')),
    ]);
    return failedSide;
  }

  return {
    async listEntries(zipPath) {
      const entries = await readIndex(zipPath);
      return (
        entries?.map(entry => ({
          name: entry.filename,
          byteCount: entry.uncompressedSize,
          isDirectory: /[/\\]$/.test(entry.filename),
          isEncrypted: entry.encrypted,
        })) ?? null
      );
    },

    async extractEntries(zipPath, names, outputDirectory, options) {
      const {signal, onProgress} = options;
      const allEntries = await readIndex(zipPath);
      if (!allEntries) {
        throw new Error('failed to open zip file');
      }
      const selectedNames = new Set(
        names.map(name => name.replaceAll('\\', '/')),
      );
      const entries = allEntries.filter(
        (entry): entry is FileEntry =>
          !entry.directory &&
          !entry.symlink &&
          isSelected(entry, selectedNames),
      );
      for (const [index, entry] of entries.entries()) {
        const segments = entry.filename.split('/');
        if (segments.includes('..')) {
          return 'corrupt';
        }
        const path = [
          outputDirectory,
          ...segments.filter(segment => segment !== '' && segment !== '.'),
        ].join('/');
        await files.makeDirectory(path.slice(0, path.lastIndexOf('/')));
        const failedSide = await streamToFile(path, writable =>
          entry.getData(writable, {checkCrc32: true, signal}),
        );
        if (signal.aborted) {
          return 'cancelled';
        }
        if (failedSide === 'source') {
          return 'corrupt';
        }
        if (failedSide === 'target') {
          throw new Error('failed to write extracted file');
        }
        onProgress((index + 1) / entries.length);
      }
      return entries.length > 0 ? 'completed' : 'corrupt';
    },

    async zipDirectory(sourceDirectory, zipPath, {signal, onProgress}) {
      const names = await files.listFiles(sourceDirectory);
      const failedSide = await streamToFile(zipPath, async writable => {
        const writer = new ZipWriter(writable, {level: compressionLevel});
        for (const [index, name] of names.entries()) {
          signal.throwIfAborted();
          const reader = await files.openReader(`${sourceDirectory}/${name}`);
          await writer.add(name, reader);
          onProgress((index + 1) / names.length);
        }
        await writer.close();
      });
      if (signal.aborted) {
        return 'cancelled';
      }
      // As on the phone, a failed write is not reported.
      if (failedSide === 'source') {
        throw new Error('unable to zip');
      }
      return 'completed';
    },
  };
}
