import {UserFacingError} from '@/models/errors';
import type {Size} from '@/models/geometry';
import type {ImageCodec} from '@/ports/images';
import type {PickedFile} from '@/ports/pickers';

const MAX_PHOTO_EDGE = 2048;
const JPEG_QUALITY = 82;

export class UnreadablePictureError extends UserFacingError {}

/** Scales `size` down, never up, until its long edge is at most `maxEdge`. */
function limitLongEdge({width, height}: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Writes `source` to `targetPath` as an upright JPEG with no GPS position, and returns its size. */
export async function encodePicture(
  images: ImageCodec,
  source: Pick<PickedFile, 'path' | 'name'>,
  targetPath: string,
  maxEdge = MAX_PHOTO_EDGE,
): Promise<Size> {
  const image = await images.decodeImage(source.path).catch(() => {
    throw new UnreadablePictureError(
      `“${source.name}” could not be read as a picture.`,
    );
  });
  const size = limitLongEdge(image.size, maxEdge);
  await image.saveJpeg(targetPath, size, JPEG_QUALITY);
  return size;
}
