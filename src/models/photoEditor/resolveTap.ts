import {containsPoint, type Point, type Rect, translateRect} from '../geometry';
import type {LabelPlacement} from './labelCandidates';
import {grabShape, TOUCH_RADIUS} from './markDrag';
import {DRAFT_ID, type Mark, type MarkShape} from './marks';
import {convertToFraction, convertToStage} from './viewport';

export type TapTarget =
  | {type: 'mark'; markId: string}
  | {type: 'zoneName'; zoneId: string}
  | {type: 'photo'; fraction: Point}
  | {type: 'stage'};

interface TappableContent {
  editableShapes: readonly MarkShape[];
  /** The regions whose label opens their zone. */
  linkedRegions: readonly Mark[];
  placements: Record<string, LabelPlacement>;
}

function expandToTouchHeight(rect: Rect): Rect {
  const h = Math.max(rect.h, 2 * TOUCH_RADIUS);
  return {...rect, y: rect.y - (h - rect.h) / 2, h};
}

/** Decides what the stage point `touch` hits: a pin, else a zone's name, else a region, else the photo. */
export function resolveTap(
  touch: Point,
  frame: Rect,
  {editableShapes, linkedRegions, placements}: TappableContent,
): TapTarget {
  const savedShapes = editableShapes.filter(({id}) => id !== DRAFT_ID);
  const shape = grabShape(savedShapes, touch, frame);
  const namedRegion = linkedRegions.find(({id, bounds}) => {
    const label = placements[id]?.label;
    const origin = convertToStage(bounds, frame);
    return (
      label &&
      containsPoint(expandToTouchHeight(translateRect(label, origin)), touch)
    );
  });
  if (namedRegion && shape?.type !== 'pin') {
    return {type: 'zoneName', zoneId: namedRegion.target.id};
  }
  if (shape) {
    return {type: 'mark', markId: shape.id};
  }
  const fraction = convertToFraction(touch, frame);
  return containsPoint({x: 0, y: 0, w: 1, h: 1}, fraction)
    ? {type: 'photo', fraction}
    : {type: 'stage'};
}
