import {clampValue, type Point, type Size} from './geometry';

/** The pin stays at least this far from the edges of the frame. */
export const PIN_MARGIN = 24;

function getPhotoOffset(
  photoLength: number,
  frameLength: number,
  pinFraction: number,
): number {
  const pinOffset = pinFraction * photoLength;
  const maxOffset = Math.max(0, PIN_MARGIN - pinOffset);
  const minOffset = frameLength - Math.max(photoLength, pinOffset + PIN_MARGIN);
  return clampValue(frameLength / 2 - pinOffset, minOffset, maxOffset);
}

/** Scales `photo` to cover `frame`, and shifts it to bring `pin` as near the centre as its edges allow. */
export function getPreviewBounds(photo: Size, pin: Point, frame: Size) {
  const scale = Math.max(
    frame.width / photo.width,
    frame.height / photo.height,
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    left: getPhotoOffset(width, frame.width, pin.x),
    top: getPhotoOffset(height, frame.height, pin.y),
    width,
    height,
  };
}
