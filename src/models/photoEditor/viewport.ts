// The stage is the view that shows a photo. The frame is the rectangle that the
// whole photo occupies in stage points; zoomed in, it is larger than the stage.
import {
  clampValue,
  fitSize,
  type Point,
  type Rect,
  type Size,
  translateRect,
} from '../geometry';

/** The widest frame, in stage widths. */
const MAX_FRAME_SCALE = 8;
/** Room kept around a revealed point, so that its neighbours show too. */
const REVEAL_MARGIN = 88;

/** Converts a photo fraction to stage points. */
export function convertToStage(fraction: Point, frame: Rect): Point {
  'worklet';
  return {x: frame.x + fraction.x * frame.w, y: frame.y + fraction.y * frame.h};
}

/** Converts stage points to a photo fraction, which is outside 0 to 1 beside the photo. */
export function convertToFraction(point: Point, frame: Rect): Point {
  'worklet';
  return {x: (point.x - frame.x) / frame.w, y: (point.y - frame.y) / frame.h};
}

function constrainOffset(offset: number, length: number, stageLength: number) {
  'worklet';
  const freeLength = stageLength - length;
  return freeLength >= 0 ? freeLength / 2 : clampValue(offset, freeLength, 0);
}

/** On each axis, centres `frame` if it is smaller than `stage`, and otherwise keeps it covering the stage. */
export function constrainFrame({x, y, w, h}: Rect, stage: Size): Rect {
  'worklet';
  return {
    x: constrainOffset(x, w, stage.width),
    y: constrainOffset(y, h, stage.height),
    w,
    h,
  };
}

export function fitFrame(photo: Size, stage: Size): Rect {
  const {width, height} = fitSize(photo, stage);
  return constrainFrame({x: 0, y: 0, w: width, h: height}, stage);
}

function getWidthLimits(frame: Rect, stage: Size) {
  'worklet';
  return {
    min: fitSize({width: frame.w, height: frame.h}, stage).width,
    max: stage.width * MAX_FRAME_SCALE,
  };
}

export function canZoomOut(frame: Rect, stage: Size): boolean {
  'worklet';
  return frame.w > getWidthLimits(frame, stage).min + 1;
}

export function canZoomIn(frame: Rect, stage: Size): boolean {
  return frame.w < getWidthLimits(frame, stage).max - 1;
}

export function panFrame(frame: Rect, offset: Point, stage: Size): Rect {
  'worklet';
  return constrainFrame(translateRect(frame, offset), stage);
}

/** Scales `frame` by `factor`, within the zoom limits, about the stage point `focus`. */
export function zoomFrame(
  frame: Rect,
  factor: number,
  focus: Point,
  stage: Size,
): Rect {
  'worklet';
  const {min, max} = getWidthLimits(frame, stage);
  const w = clampValue(frame.w * factor, min, max);
  const h = (frame.h * w) / frame.w;
  const fraction = convertToFraction(focus, frame);
  return constrainFrame(
    {x: focus.x - fraction.x * w, y: focus.y - fraction.y * h, w, h},
    stage,
  );
}

function getRevealOffset(position: number, stageLength: number): number {
  const margin = Math.min(REVEAL_MARGIN, stageLength / 2);
  return clampValue(position, margin, stageLength - margin) - position;
}

/** Pans `frame` as little as possible to bring `fraction` well inside `stage`. */
export function revealFraction(
  frame: Rect,
  fraction: Point,
  stage: Size,
): Rect {
  const {x, y} = convertToStage(fraction, frame);
  return panFrame(
    frame,
    {x: getRevealOffset(x, stage.width), y: getRevealOffset(y, stage.height)},
    stage,
  );
}
