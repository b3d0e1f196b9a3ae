import {saveMarkEdit} from '@/database/marks/markWrites';
import {findRow, updateRow} from '@/database/rowQueries';
import {UserFacingError} from '@/models/errors';
import type {Size} from '@/models/geometry';
import {createId} from '@/models/ids';
import type {MarkEdit} from '@/models/photoEditor/marks';
import type {Ports} from '@/ports';
import type {PickedFile} from '@/ports/pickers';

import {
  commitMediaWrite,
  createMediaPath,
  type RecordStorage,
  resolveMediaPath,
} from '../storage/mediaFiles';
import {discardTemporaryPath} from '../storage/temporaryFiles';
import {encodePicture} from './encodePicture';

/** An encoded picture in the temporary directory. The caller removes it. */
export interface ReplacementPicture extends Size {
  path: string;
}

/** Encodes `source` exactly as it will be stored, so that marks are adjusted on the final picture. */
export async function prepareReplacement(
  {files, images}: Pick<Ports, 'files' | 'images'>,
  source: Pick<PickedFile, 'path' | 'name'>,
): Promise<ReplacementPicture> {
  const path = `${files.temporaryDirectory}/${createId()}.jpg`;
  try {
    await files.makeDirectory(files.temporaryDirectory);
    return {path, ...(await encodePicture(images, source, path))};
  } catch (error) {
    await discardTemporaryPath(files, path);
    throw error;
  }
}

/** Stores `picture` as the file of `photoId` and applies `edits` to its marks, all or nothing. */
export async function replacePhoto(
  services: RecordStorage & Pick<Ports, 'clock'>,
  photoId: string,
  picture: ReplacementPicture,
  edits: readonly MarkEdit[],
): Promise<void> {
  const {files, clock} = services;
  const filePath = createMediaPath('.jpg');
  await commitMediaWrite(services, {
    paths: [filePath],
    // A copy, so that a failed save can be retried.
    writeFiles: () =>
      files.copyFile(picture.path, resolveMediaPath(files, filePath)),
    async writeRows(transaction) {
      if (!(await findRow(transaction, 'photos', photoId))) {
        throw new UserFacingError('This photo was deleted.');
      }
      await updateRow(transaction, 'photos', photoId, {
        filePath,
        width: picture.width,
        height: picture.height,
        takenAt: clock.getNow().toISOString(),
      });
      for (const edit of edits) {
        await saveMarkEdit(transaction, edit);
      }
    },
  });
}
