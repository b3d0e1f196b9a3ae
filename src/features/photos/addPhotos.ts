import {appendPhoto} from '@/database/zonePhotos';
import {
  commitMediaWrite,
  createMediaPath,
  type RecordStorage,
  resolveMediaPath,
} from '@/features/storage/mediaFiles';
import {discardTemporaryPath} from '@/features/storage/temporaryFiles';
import {createId} from '@/models/ids';
import type {Ports} from '@/ports';
import type {PickedFile} from '@/ports/pickers';

import {encodePicture, UnreadablePictureError} from './encodePicture';

type PhotoServices = RecordStorage & Pick<Ports, 'clock' | 'images'>;

export interface AddPhotosResult {
  addedPhotoIds: string[];
  /** Names of the sources that are not readable pictures. */
  unreadableNames: string[];
  /** Sources whose write failed. Their files are kept, for the caller to retry or discard. */
  unsavedSources: PickedFile[];
}

async function addPhoto(
  services: PhotoServices,
  zoneId: string,
  source: PickedFile,
): Promise<string> {
  const {clock, files, images} = services;
  const id = createId();
  const filePath = createMediaPath('.jpg');
  const takenAt = clock.getNow().toISOString();
  await commitMediaWrite(services, {
    paths: [filePath],
    writeFiles: () =>
      encodePicture(images, source, resolveMediaPath(files, filePath)),
    writeRows: (transaction, size) =>
      appendPhoto(transaction, {id, zoneId, filePath, takenAt, ...size}),
  });
  return id;
}

/**
 * Appends `sources` to the photos of `zoneId` and removes their temporary files.
 * Each commits separately, so one failure does not affect the others, and
 * sequentially, so only one decoded picture is needed at a time. Never rejects.
 */
export async function addPhotos(
  services: PhotoServices,
  zoneId: string,
  sources: readonly PickedFile[],
  onSourceStart?: (sourceIndex: number) => void,
): Promise<AddPhotosResult> {
  const result: AddPhotosResult = {
    addedPhotoIds: [],
    unreadableNames: [],
    unsavedSources: [],
  };
  for (const [sourceIndex, source] of sources.entries()) {
    onSourceStart?.(sourceIndex);
    try {
      result.addedPhotoIds.push(await addPhoto(services, zoneId, source));
    } catch (error) {
      if (!(error instanceof UnreadablePictureError)) {
        result.unsavedSources.push(source);
        continue;
      }
      result.unreadableNames.push(source.name);
    }
    await discardTemporaryPath(services.files, source.path);
  }
  return result;
}
