import type {Rect} from '../geometry';
import type {HomeObject} from '../rows';
import {getTargetBounds, type PathStep} from './pathSteps';

export interface Directions {
  location: string;
  instruction: string;
  /** Where the target is on the photo, or null when nothing is marked. */
  position: string | null;
  /** Why nothing is marked. */
  note: string | null;
}

/** Returns null for the middle third. */
function getSideName(
  fraction: number,
  startName: string,
  endName: string,
): string | null {
  if (fraction < 1 / 3) {
    return startName;
  }
  return fraction > 2 / 3 ? endName : null;
}

function describePosition({x, y, w, h}: Rect): string {
  const sides = [
    getSideName(y + h / 2, 'top', 'bottom'),
    getSideName(x + w / 2, 'left', 'right'),
  ].filter(Boolean);
  return sides.length > 0
    ? `At the ${sides.join(' ')} of the photo.`
    : 'In the middle of the photo.';
}

function getFallbackNote({photo, nextZone}: PathStep): string {
  if (!photo) {
    return 'This zone has no photo';
  }
  return nextZone ? 'Area not marked' : 'This object has no pin';
}

export function describeStep(
  step: PathStep,
  object: Pick<HomeObject, 'name'>,
): Directions {
  const bounds = getTargetBounds(step);
  return {
    location: `In ${step.zone.name}`,
    instruction: `Find ${(step.nextZone ?? object).name}`,
    position: bounds && describePosition(bounds),
    note: bounds ? null : getFallbackNote(step),
  };
}
