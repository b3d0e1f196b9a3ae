import {createId} from '@/models/ids';
import type {FileSystem} from '@/ports/files';

/** Never rejects: a leftover temporary file is purged later and must not fail the operation. */
export async function discardTemporaryPath(
  files: FileSystem,
  path: string,
): Promise<void> {
  await files.removePath(path).catch(() => undefined);
}

/** Runs `operation` with a new empty directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  files: FileSystem,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${files.temporaryDirectory}/${createId()}`;
  try {
    await files.makeDirectory(directory);
    return await operation(directory);
  } finally {
    await discardTemporaryPath(files, directory);
  }
}

/** Takes over a picked file, so that the next launch removes it if the app is killed first. */
export async function moveToTemporaryDirectory(
  files: FileSystem,
  sourcePath: string,
): Promise<string> {
  const targetPath = `${files.temporaryDirectory}/${createId()}`;
  await files.makeDirectory(files.temporaryDirectory);
  await files.moveFile(sourcePath, targetPath);
  return targetPath;
}
