import {containsRect, type Rect, type Size, translateRect} from '../geometry';
import {createCollisionGrid} from './collisionGrid';
import {
  type LabelPlacement,
  listPinCandidates,
  listRegionCandidates,
} from './labelCandidates';
import {type MarkShape, PIN_DIAMETER} from './marks';

export interface LabelledShape extends MarkShape {
  /** Undefined until the label has been measured. */
  labelSize: Size | undefined;
}

/** Slightly smaller than the dot, so that a leader may touch it. */
function getDotRect({x, y}: Rect): Rect {
  const radius = PIN_DIAMETER / 2 - 0.5;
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
  const dots = createCollisionGrid();
  const labels = createCollisionGrid();
  for (const pin of shapes.filter(shape => shape.type === 'pin')) {
    dots.addRect(getDotRect(scaleBounds(pin)));
  }
  const isOccupied = (rect: Rect) =>
    dots.hasCollision(rect) || labels.hasCollision(rect);
  const isFree = ({label, leader}: LabelPlacement) =>
    containsRect(limits, label) &&
    !isOccupied(label) &&
    !(leader && isOccupied(leader));

  const placements: Record<string, LabelPlacement> = {};
  for (const shape of shapes) {
    if (!shape.labelSize) {
      continue;
    }
    const rect = scaleBounds(shape);
    const candidates =
      shape.type === 'pin'
        ? listPinCandidates(rect, shape.labelSize, limits, dots)
        : listRegionCandidates(rect, shape.labelSize, limits);
    const {label, leader} = candidates.find(isFree) ?? {};
    if (leader) {
      labels.addRect(leader);
    }
    if (label) {
      labels.addRect(label);
      const offset = {x: -rect.x, y: -rect.y};
      placements[shape.id] = {
        label: translateRect(label, offset),
        leader: leader && translateRect(leader, offset),
      };
    }
  }
  return placements;
}
