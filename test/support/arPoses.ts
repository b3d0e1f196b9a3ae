import {
  getCameraPose,
  INITIAL_CAMERA,
} from '../../dev/browser/standIns/ar/camera';

export const VIEW_SIZE = {width: 400, height: 600};

/** By default the camera is at the origin and faces negative z. A positive yaw turns it left. */
export function createPose(camera = {}) {
  return getCameraPose({...INITIAL_CAMERA, ...camera}, VIEW_SIZE);
}

export function createTransform(x, y, z) {
  return [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, x, y, z, 1];
}
