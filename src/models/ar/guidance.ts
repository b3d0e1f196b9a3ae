import {mat3, vec3} from 'gl-matrix';

import {formatDecimal} from '../decimalText';
import type {Point} from '../geometry';
import type {UnitSystem} from '../settings';
import {getCameraSpacePosition, projectToView} from './projection';
import type {CameraPose, Matrix4, Vector3} from './types';

const ARRIVAL_DISTANCE_METRES = 0.5;
/** Well beyond the arrival distance, so that an unsteady hand cannot arrive twice. */
const DEPARTURE_DISTANCE_METRES = 1;
const METRES_PER_FOOT = 0.3048;

export type TargetDirection =
  'inView' | 'left' | 'right' | 'above' | 'below' | 'behind';

export interface Guidance {
  direction: TargetDirection;
  /** Clockwise from the top of the screen. */
  arrowDegrees: number;
  distanceMetres: number;
  /** Null while the target is out of view. */
  viewPoint: Point | null;
}

/**
 * Uses the user's horizontal heading too: with the phone aimed at the floor, a
 * high target straight ahead is behind the camera but not behind the user.
 */
function isBehindUser(pose: CameraPose, cameraSpacePosition: Vector3): boolean {
  const rotation = mat3.fromMat4(mat3.create(), pose.viewMatrix);
  const worldUp = vec3.transformMat3(vec3.create(), [0, 1, 0], rotation);
  const heading = vec3.cross(vec3.create(), worldUp, [1, 0, 0]);
  return (
    cameraSpacePosition[2] > 0 && vec3.dot(cameraSpacePosition, heading) < 0
  );
}

function getScreenDirection(x: number, y: number): TargetDirection {
  if (Math.abs(x) >= Math.abs(y)) {
    return x < 0 ? 'left' : 'right';
  }
  return y < 0 ? 'below' : 'above';
}

export function computeGuidance(pose: CameraPose, target: Matrix4): Guidance {
  const position = getCameraSpacePosition(pose, target);
  const [x, y] = position;
  const distanceMetres = vec3.length(position);
  const viewPoint = projectToView(pose, target);
  if (isBehindUser(pose, position)) {
    // People turn on the spot, so the arrow shows the shorter turn and never up or down.
    return {
      direction: 'behind',
      arrowDegrees: x < 0 ? -90 : 90,
      distanceMetres,
      viewPoint,
    };
  }
  return {
    direction: viewPoint ? 'inView' : getScreenDirection(x, y),
    arrowDegrees: (Math.atan2(x, y) * 180) / Math.PI,
    distanceMetres,
    viewPoint,
  };
}

/** Returns whether the user is at the target. The haptic pulse marks each change to true. */
export function updateArrival(
  hadArrived: boolean,
  {distanceMetres, direction}: Guidance,
): boolean {
  return hadArrived
    ? distanceMetres <= DEPARTURE_DISTANCE_METRES
    : distanceMetres <= ARRIVAL_DISTANCE_METRES && direction === 'inView';
}

export function formatDistance(
  metres: number,
  unitSystem: UnitSystem,
  decimalMark: string,
): string {
  const [length, unit] =
    unitSystem === 'metric' ? [metres, 'm'] : [metres / METRES_PER_FOOT, 'ft'];
  return `${formatDecimal(length.toFixed(1), decimalMark)} ${unit}`;
}
