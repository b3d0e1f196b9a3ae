import exifr from 'exifr';

import type {Geotags} from '@/ports/geotags';

/** Cameras write metadata before the pixels. */
const HEADER_BYTES = 128 * 1024;

async function isGeotagged(file: Blob): Promise<boolean> {
  const header = await file.slice(0, HEADER_BYTES).arrayBuffer();
  // exifr rejects a file that is not a picture.
  const tags: Record<string, unknown> | undefined = await exifr
    .parse(new Uint8Array(header), {gps: true, xmp: true})
    .catch(() => undefined);
  return tags?.GPSLatitude !== undefined;
}

/** The Geotags port on exifr, for the browser and Node. */
export function createExifGeotags(
  readFile: (path: string) => Promise<Blob>,
): Geotags {
  return {
    async findGeotaggedPaths(paths) {
      const geotaggedPaths = [];
      for (const path of paths) {
        if (await isGeotagged(await readFile(path))) {
          geotaggedPaths.push(path);
        }
      }
      return geotaggedPaths;
    },
  };
}
