import {
  clampValue,
  getDistance,
  hasOverlap,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import {PIN_DIAMETER} from '../photoEditor/marks';
import type {HomeObject} from '../rows';
import type {ArLabel} from './labels';
import {projectToView} from './projection';
import type {CameraPose} from './types';

/** Bounds the work for each frame. */
export const MAX_VISIBLE_LABEL_COUNT = 60;
const DOT_RADIUS = PIN_DIAMETER / 2;
/** From the centre of a dot to the near edge of its tag, in points. */
const TAG_OFFSET = DOT_RADIUS + 1;

export interface ProjectedLabel {
  object: HomeObject;
  /** In points from the top left of the view. */
  dot: Point;
  /** Null if the tag has not been measured or would cover another. */
  tag: Rect | null;
}

/** A tag of this width fits on at least one side of any dot. */
export function getMaxTagWidth(viewSize: Size): number {
  return Math.floor(viewSize.width / 2) - TAG_OFFSET;
}

function getDotRect({x, y}: Point): Rect {
  return {
    x: x - DOT_RADIUS,
    y: y - DOT_RADIUS,
    w: 2 * DOT_RADIUS,
    h: 2 * DOT_RADIUS,
  };
}

/** Right, then left. A tag above its dot would appear to name the breaker in the row above. */
function listTagCandidates(
  dot: Point,
  {width: w, height: h}: Size,
  viewSize: Size,
): Rect[] {
  const y = clampValue(dot.y - h / 2, 0, viewSize.height - h);
  return [dot.x + TAG_OFFSET, dot.x - TAG_OFFSET - w]
    .filter(x => x >= 0 && x + w <= viewSize.width)
    .map(x => ({x, y, w, h}));
}

/** Returns the labels in view. Those nearest the centre of the view take priority. */
export function projectLabels(
  labels: readonly ArLabel[],
  pose: CameraPose,
  viewSize: Size,
  tagSizes: Readonly<Record<string, Size>>,
): ProjectedLabel[] {
  const projectedLabels = labels.flatMap<ProjectedLabel>(
    ({object, transform}) => {
      const point = projectToView(pose, transform);
      if (!point) {
        return [];
      }
      const dot = {x: point.x * viewSize.width, y: point.y * viewSize.height};
      return [{object, dot, tag: null}];
    },
  );

  const center = {x: viewSize.width / 2, y: viewSize.height / 2};
  const labelsByPriority = [...projectedLabels]
    .sort(
      (first, second) =>
        getDistance(first.dot, center) - getDistance(second.dot, center),
    )
    .slice(0, MAX_VISIBLE_LABEL_COUNT);

  const coversNoDot = (tag: Rect) =>
    !labelsByPriority.some(({dot}) => hasOverlap(tag, getDotRect(dot)));
  const occupiedRects: Rect[] = [];
  const isFree = (rect: Rect) =>
    !occupiedRects.some(other => hasOverlap(rect, other));
  for (const label of labelsByPriority) {
    const tagSize = tagSizes[label.object.id];
    const dotRect = getDotRect(label.dot);
    if (tagSize && isFree(dotRect)) {
      const candidates = listTagCandidates(label.dot, tagSize, viewSize).filter(
        isFree,
      );
      label.tag = candidates.find(coversNoDot) ?? candidates[0] ?? null;
    }
    if (label.tag) {
      occupiedRects.push(label.tag, dotRect);
    }
  }
  // The input order is stable between frames, so the views are not reordered.
  return projectedLabels.filter(label => labelsByPriority.includes(label));
}
