/** Big-endian TIFF data: orientation 6 (rotate 90° clockwise) and a GPS directory. */
const SIDEWAYS_EXIF_HEX = [
  'ffe1 0040 457869660000', // APP1 marker, length, "Exif"
  '4d4d 002a 00000008', // TIFF header
  '0002', // IFD0 entry count
  '0112 0003 00000001 00060000', // Orientation
  '8825 0004 00000001 00000026', // GPS directory offset
  '00000000', // No further IFD
  '0001 0001 0002 00000002 4e000000 00000000', // GPSLatitudeRef "N"
].join('');

/** Returns a file for the file chooser: a white JPEG whose top-left quadrant is red. */
export async function createJpegFile(page, width, height) {
  const dataUri = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = 'white';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width / 2, size.height / 2);
      return canvas.toDataURL('image/jpeg');
    },
    {width, height},
  );
  return {
    name: `${width}x${height}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUri.split(',')[1], 'base64'),
  };
}

export function addSidewaysExif(file) {
  const exif = Buffer.from(SIDEWAYS_EXIF_HEX.replaceAll(' ', ''), 'hex');
  return {
    ...file,
    buffer: Buffer.concat([
      file.buffer.subarray(0, 2),
      exif,
      file.buffer.subarray(2),
    ]),
  };
}

/** Decodes the only stored file. */
export function inspectStoredPicture(page) {
  return page.evaluate(async () => {
    const {listFilePaths, readFile} = window.hearthpinDev;
    const file = await readFile(listFilePaths()[0]);
    const bitmap = await createImageBitmap(file);
    const context = new OffscreenCanvas(2, 2).getContext('2d');
    context.drawImage(bitmap, 0, 0, 2, 2);
    const {data} = context.getImageData(0, 0, 2, 2);
    const quadrants = ['top left', 'top right', 'bottom left', 'bottom right'];
    return {
      width: bitmap.width,
      height: bitmap.height,
      redQuadrant: quadrants.find((_, index) => data[index * 4 + 1] < 128),
      hasExif: (await file.text()).includes('Exif'),
    };
  });
}
