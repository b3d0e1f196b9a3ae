import {clampValue, type Point, type Size} from '../geometry';

const STAGE_MARGIN = 8;
/** From the point under a finger to the edge of the loupe. */
const FINGER_CLEARANCE = 44;
/** From the centre of a mark to the edge of its popover. */
const POPOVER_CLEARANCE = 24;

function centerInStage(center: number, length: number, stageLength: number) {
  'worklet';
  return clampValue(
    center - length / 2,
    STAGE_MARGIN,
    stageLength - length - STAGE_MARGIN,
  );
}

/** Returns the top left of a loupe above `dragPoint`, or beside it: the hand covers what is below. */
export function getLoupePosition(
  dragPoint: Point,
  diameter: number,
  stage: Size,
): Point {
  'worklet';
  const y = dragPoint.y - FINGER_CLEARANCE - diameter;
  if (y >= STAGE_MARGIN) {
    return {x: centerInStage(dragPoint.x, diameter, stage.width), y};
  }
  const x =
    dragPoint.x > stage.width / 2
      ? dragPoint.x - FINGER_CLEARANCE - diameter
      : dragPoint.x + FINGER_CLEARANCE;
  return {x, y: STAGE_MARGIN};
}

/** Returns the top left of a popover above `anchor`, or below it if there is no room. */
export function getPopoverPosition(
  anchor: Point,
  popover: Size,
  stage: Size,
): Point {
  'worklet';
  const distance = POPOVER_CLEARANCE + popover.height / 2;
  const fitsAbove =
    anchor.y - POPOVER_CLEARANCE - popover.height >= STAGE_MARGIN;
  const centerY = anchor.y + (fitsAbove ? -distance : distance);
  return {
    x: centerInStage(anchor.x, popover.width, stage.width),
    y: centerInStage(centerY, popover.height, stage.height),
  };
}
