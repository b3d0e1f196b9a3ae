import {encodePicture} from '@/features/photos/encodePicture';
import {
  createMediaPath,
  MEDIA_DIRECTORY,
  resolveMediaPath,
} from '@/features/storage/mediaFiles';
import {UserFacingError} from '@/models/errors';
import {checkLimit} from '@/models/handoff/limits';
import {MANIFEST_FILE_NAME, serializeManifest} from '@/models/handoff/manifest';
import {assignMediaPaths} from '@/models/handoff/recordMedia';
import type {Ports} from '@/ports';
import type {ProgressOptions} from '@/ports/archive';

import {processItems} from './progress';
import type {HomeSnapshot} from './takeSnapshots';

export type StagingPorts = Pick<
  Ports,
  'clock' | 'files' | 'geotags' | 'images'
>;

/**
 * Maps the path of each picture with a GPS position to its description. The app
 * stores its own pictures without one, but a package from another tool may not.
 */
async function findGeotaggedMedia(
  {files, geotags}: StagingPorts,
  {media}: HomeSnapshot,
): Promise<Map<string, string>> {
  const geotaggedPaths = new Set(
    await geotags.findGeotaggedPaths(
      media.map(({path}) => resolveMediaPath(files, path)),
    ),
  );
  return new Map(
    media
      .filter(({path}) => geotaggedPaths.has(resolveMediaPath(files, path)))
      .map(({path, description}) => [path, description]),
  );
}

async function writeWithoutGeotag(
  {images}: StagingPorts,
  source: {path: string; name: string},
  targetPath: string,
): Promise<void> {
  await encodePicture(images, source, targetPath, Infinity).catch(() => {
    throw new UserFacingError(
      `${source.name} holds a GPS position that could not be removed. Replace or delete it, then export again.`,
    );
  });
}

/** Lays out `snapshot` as a package in `directory`. On the phone each copy is a clone that takes no space. */
export async function stageHome(
  ports: StagingPorts,
  snapshot: HomeSnapshot,
  directory: string,
  options: ProgressOptions,
): Promise<void> {
  const {files, clock} = ports;
  const geotaggedMedia = await findGeotaggedMedia(ports, snapshot);
  const documents = snapshot.record.documents.map(document =>
    geotaggedMedia.has(document.filePath)
      ? {...document, mime: 'image/jpeg'}
      : document,
  );
  const {record, transfers} = assignMediaPaths(
    {...snapshot.record, documents},
    (extension, path) =>
      createMediaPath(geotaggedMedia.has(path) ? '.jpg' : extension),
  );

  await files.makeDirectory(
    transfers.length > 0 ? `${directory}/${MEDIA_DIRECTORY}` : directory,
  );
  const manifestPath = `${directory}/${MANIFEST_FILE_NAME}`;
  await files.writeText(
    manifestPath,
    serializeManifest(record, clock.getNow()),
  );
  checkLimit('manifestBytes', (await files.getFileSize(manifestPath)) ?? 0);

  await processItems(transfers, options, async transfer => {
    const path = resolveMediaPath(files, transfer.sourcePath);
    const targetPath = `${directory}/${transfer.targetPath}`;
    const name = geotaggedMedia.get(transfer.sourcePath);
    if (name === undefined) {
      await files.copyFile(path, targetPath);
    } else {
      await writeWithoutGeotag(ports, {path, name}, targetPath);
    }
  });
}
