/** Path-based access to the browser's origin-private file system. */

import {getSwitch} from '../switches';

const ROOT_NAME = 'files';

// `FileSystem.getFileUri` is synchronous, so every file's object URL is kept ready.
const uriByPath = new Map<string, string>();

/** The phone allows a backslash in a name, but this file system does not. */
function encodeName(name: string): string {
  return name.replace(/[%\\]/g, encodeURIComponent);
}

function splitPath(path: string) {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directory: path.slice(0, separatorIndex),
    name: encodeName(path.slice(separatorIndex + 1)),
  };
}

export function isMissingPathError(error: unknown): boolean {
  return (
    error instanceof DOMException &&
    ['NotFoundError', 'TypeMismatchError'].includes(error.name)
  );
}

export async function openDirectory(path: string, create = false) {
  let directory = await navigator.storage.getDirectory();
  directory = await directory.getDirectoryHandle(ROOT_NAME, {create: true});
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(encodeName(name), {create});
  }
  return directory;
}

async function openFile(path: string, create = false) {
  const {directory, name} = splitPath(path);
  return (await openDirectory(directory)).getFileHandle(name, {create});
}

export async function readFile(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}

export async function writeFile(
  path: string,
  content: Blob | ReadableStream<Uint8Array>,
): Promise<void> {
  if (getSwitch('disk') === 'full') {
    throw new Error(`ENOSPC: cannot write ${path}`);
  }
  const handle = await openFile(path, true);
  const stream = content instanceof Blob ? content.stream() : content;
  await stream.pipeTo(await handle.createWritable());
  uriByPath.set(path, URL.createObjectURL(await handle.getFile()));
}

/** TypeScript's DOM types lack `move`. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export async function renameFile(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  const {directory, name} = splitPath(targetPath);
  const handle = (await openFile(sourcePath)) as MovableFileHandle;
  await handle.move(await openDirectory(directory), name);
  URL.revokeObjectURL(getFileUri(sourcePath));
  uriByPath.delete(sourcePath);
  uriByPath.set(targetPath, URL.createObjectURL(await handle.getFile()));
}

export async function removePath(path: string): Promise<void> {
  const {directory, name} = splitPath(path);
  try {
    await (await openDirectory(directory)).removeEntry(name, {recursive: true});
  } catch (error) {
    if (!isMissingPathError(error)) {
      throw error;
    }
  }
  for (const [filePath, uri] of uriByPath) {
    if (filePath === path || filePath.startsWith(`${path}/`)) {
      URL.revokeObjectURL(uri);
      uriByPath.delete(filePath);
    }
  }
}

/** A missing file gets a URI that fails to decode, as on the phone. */
export function getFileUri(path: string): string {
  return uriByPath.get(path) ?? 'data:,';
}

export function listFilePaths(): string[] {
  return [...uriByPath.keys()].sort();
}

async function loadDirectoryUris(
  directory: FileSystemDirectoryHandle,
  path: string,
): Promise<void> {
  const loads: Promise<unknown>[] = [];
  for await (const [name, handle] of directory) {
    const entryPath = `${path}/${decodeURIComponent(name)}`;
    if (handle instanceof FileSystemFileHandle) {
      loads.push(
        handle
          .getFile()
          .then(file => uriByPath.set(entryPath, URL.createObjectURL(file))),
      );
    } else if (handle instanceof FileSystemDirectoryHandle) {
      loads.push(loadDirectoryUris(handle, entryPath));
    }
  }
  await Promise.all(loads);
}

export async function loadFileUris(): Promise<void> {
  await loadDirectoryUris(await openDirectory(''), '');
}

export async function clearFileSystem(): Promise<void> {
  await (
    await navigator.storage.getDirectory()
  ).removeEntry(ROOT_NAME, {recursive: true});
}
