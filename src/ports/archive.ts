export interface ArchiveEntry {
  /** As written in the zip: it may hold backslashes or `..`, and may repeat. */
  name: string;
  /** The unpacked size that the zip declares. Extraction does not enforce it. */
  byteCount: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ProgressOptions {
  /** An aborted operation settles only after it has stopped writing. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** A cancelled or failed operation leaves its partial output for the caller to remove. */
export interface Archive {
  /** Reads the zip's index. Resolves with null if the file is not a complete zip. */
  listEntries(zipPath: string): Promise<ArchiveEntry[] | null>;
  /**
   * Writes the entries in `names`, and all entries under them, to
   * `outputDirectory`, and verifies their checksums. Symbolic links are skipped,
   * and a backslash stays part of the file name. Rejects if a write fails.
   */
  extractEntries(
    zipPath: string,
    names: string[],
    outputDirectory: string,
    options: ProgressOptions,
  ): Promise<'completed' | 'cancelled' | 'corrupt'>;
  /** Stores the content of `sourceDirectory` uncompressed. A failed write may go unreported. */
  zipDirectory(
    sourceDirectory: string,
    zipPath: string,
    options: ProgressOptions,
  ): Promise<'completed' | 'cancelled'>;
}
