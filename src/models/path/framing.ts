import {fitSize, type Point, type Size} from '../geometry';
import type {TargetBounds} from './pathSteps';

/** Any closer, and the surroundings that identify the spot are out of view. */
const MAX_ZOOM = 1.9;
const MAX_TARGET_SHARE = 0.6;
const MIN_OPENING_SIZE = 88;
const CAPTION_GAP = 6;

/** The photo's position and size on the stage, in points. */
export type PhotoFrame = Point & Size;

/** Centres `focusFraction` on one axis, as far as the photo's edges allow. */
function getAxisOffset(
  stageLength: number,
  photoLength: number,
  focusFraction: number,
): number {
  if (photoLength <= stageLength) {
    return (stageLength - photoLength) / 2;
  }
  const centredOffset = stageLength / 2 - focusFraction * photoLength;
  return Math.min(0, Math.max(stageLength - photoLength, centredOffset));
}

/** Frames a close-up of `target`, or the whole photo when `target` is null. */
export function framePhoto(
  photo: Size,
  stage: Size,
  target: TargetBounds | null,
): PhotoFrame {
  const {x, y, w, h} = target ?? {x: 0, y: 0, w: 1, h: 1};
  const fitted = fitSize(photo, stage);
  const targetShare = Math.max(
    (w * fitted.width) / stage.width,
    (h * fitted.height) / stage.height,
  );
  const zoom = Math.max(1, Math.min(MAX_ZOOM, MAX_TARGET_SHARE / targetShare));
  const width = fitted.width * zoom;
  const height = fitted.height * zoom;
  return {
    x: getAxisOffset(stage.width, width, x + w / 2),
    y: getAxisOffset(stage.height, height, y + h / 2),
    width,
    height,
  };
}

/** Returns the bright area around `target`, relative to the photo's top left corner. */
export function getOpening(
  frame: Size,
  {x, y, w, h}: TargetBounds,
): PhotoFrame {
  const width = Math.max(MIN_OPENING_SIZE, w * frame.width);
  const height = Math.max(MIN_OPENING_SIZE, h * frame.height);
  return {
    x: (x + w / 2) * frame.width - width / 2,
    y: (y + h / 2) * frame.height - height / 2,
    width,
    height,
  };
}

interface CaptionLayout {
  caption: Size;
  opening: PhotoFrame;
  frame: PhotoFrame;
  stage: Size;
}

/** Places the caption above the opening, or else below it, and always on the stage. */
export function getCaptionPosition({
  caption,
  opening,
  frame,
  stage,
}: CaptionLayout): Point {
  const minX = CAPTION_GAP - frame.x;
  const minY = CAPTION_GAP - frame.y;
  const maxX = stage.width - frame.x - caption.width - CAPTION_GAP;
  const maxY = stage.height - frame.y - caption.height - CAPTION_GAP;
  const centredX = opening.x + (opening.width - caption.width) / 2;
  const aboveY = opening.y - CAPTION_GAP - caption.height;
  const belowY = opening.y + opening.height + CAPTION_GAP;
  return {
    x: Math.max(minX, Math.min(maxX, centredX)),
    y: aboveY >= minY ? aboveY : Math.min(maxY, belowY),
  };
}
