import {UserFacingError} from '@/models/errors';
import {formatByteCount} from '@/models/handoff/limits';
import type {FileSystem} from '@/ports/files';

/** Resolves with the free space in bytes, or rejects if it is less than `requiredBytes`. */
export async function requireFreeSpace(
  files: FileSystem,
  requiredBytes: number,
): Promise<number> {
  const freeBytes = await files.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new UserFacingError(
      `This needs ${formatByteCount(requiredBytes)} of space, and your iPhone has ${formatByteCount(freeBytes)} free. Free up space, then try again.`,
    );
  }
  return freeBytes;
}
