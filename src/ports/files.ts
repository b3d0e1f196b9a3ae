/** Paths are absolute and plain: no URL scheme and no percent-encoding. */
export interface FileSystem {
  /** Holds the database and media. It moves on app updates, so rows store paths relative to it. */
  readonly dataDirectory: string;
  /** Scratch space that only this app's own code writes to. Emptied at launch. */
  readonly temporaryDirectory: string;

  /** Creates missing parents too; an existing directory is not an error. */
  makeDirectory(path: string): Promise<void>;
  /** Resolves with the size in bytes, or null if there is no regular file at `path`. */
  getFileSize(path: string): Promise<number | null>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Rejects if `targetPath` exists or its directory does not. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Rejects if `targetPath` exists or its directory does not. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI that an Image can load. */
  getFileUri(path: string): string;
  /** Creates `dataDirectory` if needed and sets whether the phone's own backup includes it. */
  setDeviceBackupEnabled(isEnabled: boolean): Promise<void>;
}
