export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rect extends Point {
  w: number;
  h: number;
}

/** Returns the largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  'worklet';
  const scale = Math.min(
    bounds.width / content.width,
    bounds.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsPoint(rect: Rect, {x, y}: Point): boolean {
  'worklet';
  return (
    x >= rect.x && x <= rect.x + rect.w && y >= rect.y && y <= rect.y + rect.h
  );
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, {x: inner.x + inner.w, y: inner.y + inner.h})
  );
}

/** Rectangles that only share an edge do not overlap. */
export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function translateRect(rect: Rect, offset: Point): Rect {
  'worklet';
  return {x: rect.x + offset.x, y: rect.y + offset.y, w: rect.w, h: rect.h};
}
