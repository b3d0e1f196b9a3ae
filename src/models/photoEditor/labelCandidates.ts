// Where a label may go, best first. All coordinates are in points.
import {clampValue, type Point, type Rect, type Size} from '../geometry';
import type {CollisionGrid} from './collisionGrid';
import {PIN_DIAMETER} from './marks';

const PIN_RADIUS = PIN_DIAMETER / 2;
/** From a pin's centre to a label beside it. */
const LABEL_DISTANCE = PIN_RADIUS + 3;
const LABEL_GAP = 4;
const LEADER_WIDTH = 2;
/** How many rows of labels can stack above, and below, a row of pins. */
const TIER_COUNT = 3;
const NEIGHBOR_DISTANCE = 48;

export interface LabelPlacement {
  label: Rect;
  /** The line from a pin to a label above or below it. */
  leader?: Rect;
}

function centerLabel(centerX: number, width: number, limits: Rect): number {
  return clampValue(
    centerX - width / 2,
    limits.x + 1,
    limits.x + limits.w - width - 1,
  );
}

/** The side that faces away from the middle comes first. */
function listSideCandidates(
  pin: Point,
  {width: w, height: h}: Size,
  limits: Rect,
): LabelPlacement[] {
  const left = {x: pin.x - LABEL_DISTANCE - w, y: pin.y - h / 2, w, h};
  const right = {...left, x: pin.x + LABEL_DISTANCE};
  const sides = pin.x < limits.x + limits.w / 2 ? [left, right] : [right, left];
  return sides.map(label => ({label}));
}

function listStackedCandidates(
  pin: Point,
  {width: w, height: h}: Size,
  limits: Rect,
): LabelPlacement[] {
  const x = centerLabel(pin.x, w, limits);
  const candidates = [];
  for (let tier = 0; tier < TIER_COUNT; tier += 1) {
    const distance = LABEL_DISTANCE + LABEL_GAP + tier * (h + 2 * LABEL_GAP);
    const leader = {
      x: pin.x - LEADER_WIDTH / 2,
      w: LEADER_WIDTH,
      h: distance - PIN_RADIUS,
    };
    candidates.push(
      {
        label: {x, y: pin.y - distance - h, w, h},
        leader: {...leader, y: pin.y - distance},
      },
      {
        label: {x, y: pin.y + distance, w, h},
        leader: {...leader, y: pin.y + PIN_RADIUS},
      },
    );
  }
  return candidates;
}

/** Whether `pin` has a neighbour beside it, and none above or below. */
function isInRow({x, y}: Point, dots: CollisionGrid): boolean {
  const offsets = [PIN_RADIUS, -PIN_RADIUS - NEIGHBOR_DISTANCE];
  return (
    offsets.some(offset =>
      dots.hasCollision({
        x: x + offset,
        y: y - PIN_RADIUS / 2,
        w: NEIGHBOR_DISTANCE,
        h: PIN_RADIUS,
      }),
    ) &&
    !offsets.some(offset =>
      dots.hasCollision({
        x: x - PIN_RADIUS / 2,
        y: y + offset,
        w: PIN_RADIUS,
        h: NEIGHBOR_DISTANCE,
      }),
    )
  );
}

/** In a row, a label at the side would hide the next object to pin. */
export function listPinCandidates(
  pin: Point,
  labelSize: Size,
  limits: Rect,
  dots: CollisionGrid,
): LabelPlacement[] {
  const sides = listSideCandidates(pin, labelSize, limits);
  const stacked = listStackedCandidates(pin, labelSize, limits);
  return isInRow(pin, dots) ? [...stacked, ...sides] : [...sides, ...stacked];
}

/** Outside the top edge, inside it, outside the bottom edge, inside it. */
export function listRegionCandidates(
  region: Rect,
  {width: w, height: h}: Size,
  limits: Rect,
): LabelPlacement[] {
  const x = centerLabel(region.x + region.w / 2, w, limits);
  const gap = 2 * LABEL_GAP;
  const bottom = region.y + region.h;
  return [
    region.y - gap - h,
    region.y + gap,
    bottom + gap,
    bottom - gap - h,
  ].map(y => ({label: {x, y, w, h}}));
}
