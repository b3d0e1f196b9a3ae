import {insertRows} from '@/database/rowQueries';
import {encodePicture} from '@/features/photos/encodePicture';
import {
  commitMediaWrite,
  createMediaPath,
  type RecordStorage,
  resolveMediaPath,
} from '@/features/storage/mediaFiles';
import {UserFacingError} from '@/models/errors';
import {getFileExtension} from '@/models/fileName';
import {createId} from '@/models/ids';
import type {ObjectDocument} from '@/models/rows';
import type {Ports} from '@/ports';
import type {PickedFile} from '@/ports/pickers';

type DocumentServices = RecordStorage &
  Pick<Ports, 'clock' | 'geotags' | 'images'>;

/** Cameras can store a position outside EXIF in these formats, so they are always re-encoded. */
const CAMERA_MIME = /^image\/(jpeg|hei[cf]|avif|webp)$/;

interface DocumentContent extends Pick<ObjectDocument, 'title' | 'mime'> {
  extension: string;
  writeFile(targetPath: string): Promise<unknown>;
}

async function storeDocument(
  services: DocumentServices,
  objectId: string,
  {title, mime, extension, writeFile}: DocumentContent,
): Promise<ObjectDocument> {
  const filePath = createMediaPath(extension);
  const addedAt = services.clock.getNow().toISOString();
  const document = {id: createId(), objectId, title, filePath, mime, addedAt};
  await commitMediaWrite(services, {
    paths: [filePath],
    writeFiles: () => writeFile(resolveMediaPath(services.files, filePath)),
    writeRows: transaction => insertRows(transaction, 'documents', [document]),
  });
  return document;
}

function getDefaultTitle({name}: PickedFile): string {
  const baseName = name.slice(0, name.length - getFileExtension(name).length);
  return baseName.trim() || name;
}

/** Attaches a copy of `source` at full resolution and with no GPS position. */
export function attachPicture(
  services: DocumentServices,
  objectId: string,
  source: PickedFile,
): Promise<ObjectDocument> {
  return storeDocument(services, objectId, {
    title: getDefaultTitle(source),
    mime: 'image/jpeg',
    extension: '.jpg',
    writeFile: path => encodePicture(services.images, source, path, Infinity),
  });
}

async function canRevealPosition(
  {geotags}: DocumentServices,
  {mime, path}: PickedFile,
): Promise<boolean> {
  return (
    CAMERA_MIME.test(mime ?? '') ||
    (await geotags.findGeotaggedPaths([path])).length > 0
  );
}

/** Attaches an exact copy of `source`, unless it can reveal a GPS position. */
export async function attachFile(
  services: DocumentServices,
  objectId: string,
  source: PickedFile,
): Promise<ObjectDocument> {
  const {files} = services;
  if (!(await files.getFileSize(source.path))) {
    throw new UserFacingError(
      `“${source.name}” is empty or could not be read. Check that it opens in Files.`,
    );
  }
  if (await canRevealPosition(services, source)) {
    return attachPicture(services, objectId, source);
  }
  return storeDocument(services, objectId, {
    title: getDefaultTitle(source),
    mime: source.mime ?? 'application/octet-stream',
    extension: getFileExtension(source.name),
    // Not a move: the source must survive a failed row write.
    writeFile: path => files.copyFile(source.path, path),
  });
}
