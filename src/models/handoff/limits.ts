import {filesize} from 'filesize';

import {UserFacingError} from '../errors';

/** A larger package gets a warning. Sizes are decimal, as iOS shows them. */
export const LARGE_PACKAGE_BYTES = 2e9;

const LIMITS = {
  manifestBytes: {maxCount: 64e6, text: '64 MB of text in its manifest'},
  rows: {maxCount: 250_000, text: '250,000 rows'},
  entries: {maxCount: 50_000, text: '50,000 files'},
};

export function checkLimit(name: keyof typeof LIMITS, count: number): void {
  const {maxCount, text} = LIMITS[name];
  if (count > maxCount) {
    throw new UserFacingError(
      `This package is too large: the limit is ${text}.`,
    );
  }
}

export function formatByteCount(byteCount: number): string {
  return filesize(byteCount, {round: 1, symbols: {B: 'bytes', kB: 'KB'}});
}

export function sumByteCounts(files: readonly {byteCount: number}[]): number {
  return files.reduce((total, file) => total + file.byteCount, 0);
}
