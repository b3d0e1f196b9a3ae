import {
  clampValue,
  containsRect,
  type Rect,
  type Size,
  translateRect,
} from '../geometry';
import {createCollisionGrid} from './collisionGrid';
import type {MarkShape} from './marks';

export const PIN_DIAMETER = 18;
const PIN_RADIUS = PIN_DIAMETER / 2;
/** From a pin's centre to an adjacent label. */
const LABEL_DISTANCE = PIN_RADIUS + 3;
const LABEL_GAP = 4;
const LEADER_WIDTH = 2;
/** How many rows of labels can stack above, and below, a row of pins. */
const TIER_COUNT = 2;

export interface LabelledShape extends MarkShape {
  /** Undefined until the label has been measured. */
  labelSize: Size | undefined;
}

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

function listPinCandidates(
  pin: Rect,
  {width: w, height: h}: Size,
  limits: Rect,
  prefersLeft: boolean,
): LabelPlacement[] {
  const left = {x: pin.x - LABEL_DISTANCE - w, y: pin.y - h / 2, w, h};
  const right = {...left, x: pin.x + LABEL_DISTANCE};
  const sides = prefersLeft ? [left, right] : [right, left];
  const candidates: LabelPlacement[] = sides.map(label => ({label}));
  const x = centerLabel(pin.x, w, limits);
  for (let tier = 0; tier < TIER_COUNT; tier += 1) {
    const distance = LABEL_DISTANCE + LABEL_GAP + tier * (h + LABEL_GAP);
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

/** Outside the top edge, inside it, outside the bottom edge, inside it. */
function listRegionCandidates(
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

/** Slightly smaller than the dot, so that a leader may touch it. */
function getDotRect({x, y}: Rect): Rect {
  const radius = PIN_RADIUS - 0.5;
  return {x: x - radius, y: y - radius, w: 2 * radius, h: 2 * radius};
}

/**
 * Places labels, by shape id, so that none covers a pin, a leader or another
 * label. A shape with no room for its label gets no entry. Placements are in
 * points from the top left of the shape, for a photo drawn at `photoSize`.
 */
export function layOutLabels(
  shapes: readonly LabelledShape[],
  photoSize: Size,
  stage: Size,
): Record<string, LabelPlacement> {
  const {width, height} = photoSize;
  const scaleBounds = ({bounds: {x, y, w, h}}: MarkShape): Rect => ({
    x: x * width,
    y: y * height,
    w: w * width,
    h: h * height,
  });
  // Labels may use the empty stage around a photo that does not fill it.
  const limits = {
    x: Math.min(0, (width - stage.width) / 2),
    y: Math.min(0, (height - stage.height) / 2),
    w: Math.max(width, stage.width),
    h: Math.max(height, stage.height),
  };
  const grid = createCollisionGrid();
  for (const pin of shapes.filter(shape => shape.type === 'pin')) {
    grid.addRect(getDotRect(scaleBounds(pin)));
  }
  const isFree = ({label, leader}: LabelPlacement) =>
    containsRect(limits, label) &&
    !grid.hasCollision(label) &&
    !(leader && grid.hasCollision(leader));

  const placements: Record<string, LabelPlacement> = {};
  for (const shape of shapes) {
    if (!shape.labelSize) {
      continue;
    }
    const rect = scaleBounds(shape);
    const candidates =
      shape.type === 'pin'
        ? listPinCandidates(rect, shape.labelSize, limits, rect.x < width / 2)
        : listRegionCandidates(rect, shape.labelSize, limits);
    const {label, leader} = candidates.find(isFree) ?? {};
    if (leader) {
      grid.addRect(leader);
    }
    if (label) {
      grid.addRect(label);
      const offset = {x: -rect.x, y: -rect.y};
      placements[shape.id] = {
        label: translateRect(label, offset),
        leader: leader && translateRect(leader, offset),
      };
    }
  }
  return placements;
}
