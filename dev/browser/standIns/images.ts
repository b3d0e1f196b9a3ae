import type {Size} from '@/models/geometry';
import type {ImageCodec} from '@/ports/images';

import {readFile, writeFile} from './opfs';

function encodeJpeg(
  source: CanvasImageSource,
  {width, height}: Size,
  quality: number,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`Cannot create a 2D context of ${width}x${height}`);
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
}

export function createSvgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export async function rasterizeSvg(svg: string, size: Size): Promise<Blob> {
  const image = new Image();
  image.src = createSvgUri(svg);
  await image.decode();
  return encodeJpeg(image, size, 88);
}

export const images: ImageCodec = {
  async decodeImage(path) {
    const bitmap = await createImageBitmap(await readFile(path));
    return {
      size: {width: bitmap.width, height: bitmap.height},
      saveJpeg: async (targetPath, size, quality) =>
        writeFile(targetPath, await encodeJpeg(bitmap, size, quality)),
    };
  },
};
