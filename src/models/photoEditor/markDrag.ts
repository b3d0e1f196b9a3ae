import {
  clampValue,
  containsPoint,
  getDistance,
  type Point,
  type Rect,
} from '../geometry';
import {createPinBounds, DRAFT_ID, type MarkShape} from './marks';
import {convertToFraction, convertToStage} from './viewport';

/** In points, at every zoom. */
export const TOUCH_RADIUS = 22;
/** As a photo fraction. */
export const MIN_REGION_LENGTH = 0.02;
/** The side, in points, of the region that a tap creates. */
const DEFAULT_REGION_SIDE = 120;

/** A drag in progress. All coordinates are photo fractions. */
export interface MarkDrag {
  id: string;
  type: MarkShape['type'];
  touchStart: Point;
  /** What follows the finger: the whole mark, or one corner of a region. */
  grabbed: Rect;
  /** The opposite corner while a region is drawn or resized. */
  fixedCorner: Point | null;
}

interface Handle {
  shape: MarkShape;
  position: Point;
  fixedCorner: Point | null;
}

function listHandles(shape: MarkShape): Handle[] {
  'worklet';
  const {x, y, w, h} = shape.bounds;
  // The centre is a handle too, so that a region smaller than a finger can still be moved.
  const handles: Handle[] = [
    {shape, position: {x: x + w / 2, y: y + h / 2}, fixedCorner: null},
  ];
  if (shape.type === 'region') {
    for (const column of [0, 1]) {
      for (const row of [0, 1]) {
        handles.push({
          shape,
          position: {x: x + column * w, y: y + row * h},
          fixedCorner: {x: x + (1 - column) * w, y: y + (1 - row) * h},
        });
      }
    }
  }
  return handles;
}

function findNearestHandle(
  shapes: readonly MarkShape[],
  touch: Point,
  frame: Rect,
): Handle | null {
  'worklet';
  let nearestHandle = null;
  let nearestDistance = TOUCH_RADIUS;
  for (const handle of shapes.flatMap(listHandles)) {
    const distance = getDistance(convertToStage(handle.position, frame), touch);
    if (distance <= nearestDistance) {
      nearestHandle = handle;
      nearestDistance = distance;
    }
  }
  return nearestHandle;
}

function findSmallestRegion(shapes: readonly MarkShape[], fraction: Point) {
  'worklet';
  return shapes
    .filter(shape => containsPoint(shape.bounds, fraction))
    .sort(
      (left, right) =>
        left.bounds.w * left.bounds.h - right.bounds.w * right.bounds.h,
    )[0];
}

/** Grabs the pin or corner nearest to the stage point `touch`, or else the smallest region under it. */
export function grabShape(
  shapes: readonly MarkShape[],
  touch: Point,
  frame: Rect,
): MarkDrag | null {
  'worklet';
  const touchStart = convertToFraction(touch, frame);
  const handle = findNearestHandle(shapes, touch, frame);
  const shape = handle?.shape ?? findSmallestRegion(shapes, touchStart);
  if (!shape) {
    return null;
  }
  return {
    id: shape.id,
    type: shape.type,
    touchStart,
    grabbed: handle?.fixedCorner
      ? createPinBounds(handle.position)
      : shape.bounds,
    fixedCorner: handle?.fixedCorner ?? null,
  };
}

/** Starts drawing a new region from the stage point `touch`. */
export function startRegionDrawing(touch: Point, frame: Rect): MarkDrag {
  'worklet';
  const touchStart = convertToFraction(touch, frame);
  return {
    id: DRAFT_ID,
    type: 'region',
    touchStart,
    grabbed: createPinBounds(touchStart),
    fixedCorner: touchStart,
  };
}

function moveInsidePhoto({x, y, w, h}: Rect): Rect {
  'worklet';
  return {x: clampValue(x, 0, 1 - w), y: clampValue(y, 0, 1 - h), w, h};
}

/** Depends only on where the finger started and where it is now, so a drag cannot drift. */
export function moveGrabbed(
  {grabbed, touchStart}: MarkDrag,
  touchFraction: Point,
): Rect {
  'worklet';
  return moveInsidePhoto({
    x: grabbed.x + touchFraction.x - touchStart.x,
    y: grabbed.y + touchFraction.y - touchStart.y,
    w: grabbed.w,
    h: grabbed.h,
  });
}

export function getDraggedBounds(drag: MarkDrag, touchFraction: Point): Rect {
  'worklet';
  const {fixedCorner} = drag;
  const moved = moveGrabbed(drag, touchFraction);
  if (!fixedCorner) {
    return moved;
  }
  const fixed = moveInsidePhoto(createPinBounds(fixedCorner));
  return moveInsidePhoto({
    x: Math.min(fixed.x, moved.x),
    y: Math.min(fixed.y, moved.y),
    w: Math.max(Math.abs(fixed.x - moved.x), MIN_REGION_LENGTH),
    h: Math.max(Math.abs(fixed.y - moved.y), MIN_REGION_LENGTH),
  });
}

/** Returns the region that a tap at the fraction `center` creates. */
export function createDefaultRegionBounds(center: Point, frame: Rect): Rect {
  const w = Math.min(1, DEFAULT_REGION_SIDE / frame.w);
  const h = Math.min(1, DEFAULT_REGION_SIDE / frame.h);
  return moveInsidePhoto({x: center.x - w / 2, y: center.y - h / 2, w, h});
}
