import type {Size} from '@/models/geometry';

export interface DecodedImage {
  /** Pixel size after EXIF orientation is applied. */
  size: Size;
  /** Writes a newly encoded, upright JPEG with no metadata from the source. `quality` is 0 to 100. */
  saveJpeg(targetPath: string, size: Size, quality: number): Promise<void>;
}

export interface ImageCodec {
  /** Rejects if the file at `path` is not a readable picture. */
  decodeImage(path: string): Promise<DecodedImage>;
}
