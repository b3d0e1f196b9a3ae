// "Stage" and "frame" mean what they do in photoEditor/viewport.ts. A target is in photo fractions.
import {
  clampValue,
  type Point,
  type Rect,
  type Size,
  translateRect,
} from '../geometry';
import {constrainFrame, fitFrame} from '../photoEditor/viewport';

/** A higher zoom would crop the surroundings that identify the target. */
const MAX_ZOOM = 1.9;
/** The largest fraction of the stage's width or height that a close-up gives its target. */
const MAX_TARGET_RATIO = 0.6;
const MIN_CUTOUT_LENGTH = 88;
/** Between the cutout, its caption and the edge of the stage. */
const GAP = 6;

/** Returns the undimmed rectangle around `target`, relative to the top left of `frame`. */
export function getCutout(frame: Rect, target: Rect): Rect {
  const w = Math.max(MIN_CUTOUT_LENGTH, target.w * frame.w);
  const h = Math.max(MIN_CUTOUT_LENGTH, target.h * frame.h);
  return {
    x: (target.x + target.w / 2) * frame.w - w / 2,
    y: (target.y + target.h / 2) * frame.h - h / 2,
    w,
    h,
  };
}

/** Returns the nearest `start` that keeps `length` inside the stage. It is centred if it does not fit. */
function clampToStage(start: number, length: number, stageLength: number) {
  const margin = Math.min(GAP, (stageLength - length) / 2);
  return clampValue(start, margin, stageLength - length - margin);
}

/** Frames a close-up of `target`. Near an edge, the photo is inset so that the whole cutout is visible. */
export function frameCloseUp(photo: Size, stage: Size, target: Rect): Rect {
  const fitted = fitFrame(photo, stage);
  const targetRatio = Math.max(
    (target.w * fitted.w) / stage.width,
    (target.h * fitted.h) / stage.height,
  );
  const zoom = clampValue(MAX_TARGET_RATIO / targetRatio, 1, MAX_ZOOM);
  const w = fitted.w * zoom;
  const h = fitted.h * zoom;
  const x = stage.width / 2 - (target.x + target.w / 2) * w;
  const y = stage.height / 2 - (target.y + target.h / 2) * h;
  const frame = constrainFrame({x, y, w, h}, stage);
  const cutout = translateRect(getCutout(frame, target), frame);
  return translateRect(frame, {
    x: clampToStage(cutout.x, cutout.w, stage.width) - cutout.x,
    y: clampToStage(cutout.y, cutout.h, stage.height) - cutout.y,
  });
}

interface CaptionLayout {
  caption: Size;
  cutout: Rect;
  frame: Rect;
  stage: Size;
}

/** Positions the caption above the cutout, or else below it, and always on the stage. Relative to `frame`. */
export function getCaptionPosition({
  caption,
  cutout,
  frame,
  stage,
}: CaptionLayout): Point {
  const {x, y, w, h} = translateRect(cutout, frame);
  const centeredX = x + (w - caption.width) / 2;
  const aboveY = y - GAP - caption.height;
  const preferredY = aboveY >= GAP ? aboveY : y + h + GAP;
  return {
    x: clampToStage(centeredX, caption.width, stage.width) - frame.x,
    y: clampToStage(preferredY, caption.height, stage.height) - frame.y,
  };
}
