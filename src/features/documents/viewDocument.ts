import {resolveMediaPath} from '@/features/storage/mediaFiles';
import {UserFacingError} from '@/models/errors';
import type {ObjectDocument} from '@/models/rows';
import type {Ports} from '@/ports';

export async function viewDocument(
  {files, sharing}: Pick<Ports, 'files' | 'sharing'>,
  {filePath, title, mime}: ObjectDocument,
): Promise<void> {
  const path = resolveMediaPath(files, filePath);
  if ((await files.getFileSize(path)) === null) {
    throw new UserFacingError(
      `The file for “${title}” is no longer on this iPhone. Delete the document and add it again.`,
    );
  }
  await sharing.viewFile({path, title, mime});
}
