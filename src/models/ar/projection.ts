import {mat4, vec3} from 'gl-matrix';

import type {Point} from '../geometry';
import type {CameraPose, Matrix4, Vector3} from './types';

/** Returns the position of the world `transform` in camera space, in metres. */
export function getCameraSpacePosition(
  pose: CameraPose,
  transform: Matrix4,
): Vector3 {
  const position: Vector3 = [0, 0, 0];
  mat4.getTranslation(position, transform);
  vec3.transformMat4(position, position, pose.viewMatrix);
  return position;
}

/** Returns where `transform` appears, as a fraction of the view from its top left, or null if it is out of view. */
export function projectToView(
  pose: CameraPose,
  transform: Matrix4,
): Point | null {
  const position = getCameraSpacePosition(pose, transform);
  // The perspective divide would mirror a point behind the camera into the view.
  if (position[2] >= 0) {
    return null;
  }
  vec3.transformMat4(position, position, pose.projectionMatrix);
  const [x, y] = position;
  return Math.abs(x) <= 1 && Math.abs(y) <= 1
    ? {x: (1 + x) / 2, y: (1 - y) / 2}
    : null;
}
