import {type Image, Images} from 'react-native-nitro-image';

import type {ImageCodec} from '@/ports/images';

/** Frees the bitmap at once: a 48-megapixel photo holds about 200 MB until garbage collection. */
async function runWithImage<Result>(
  pendingImage: Promise<Image>,
  operation: (image: Image) => Result | Promise<Result>,
): Promise<Result> {
  const image = await pendingImage;
  try {
    return await operation(image);
  } finally {
    image.dispose();
  }
}

export const images: ImageCodec = {
  async decodeImage(path) {
    return {
      size: await runWithImage(Images.loadFromFileAsync(path), image => ({
        width: image.width,
        height: image.height,
      })),
      // Resizing, even to the same size, redraws the pixels upright and drops the metadata.
      saveJpeg: (targetPath, {width, height}, quality) =>
        runWithImage(Images.loadFromFileAsync(path), source =>
          runWithImage(source.resizeAsync(width, height), resized =>
            resized.saveToFileAsync(targetPath, 'jpg', quality),
          ),
        ),
    };
  },
};
