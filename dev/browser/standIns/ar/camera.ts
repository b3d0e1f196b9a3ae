import {glMatrix, mat4, vec3} from 'gl-matrix';

import type {CameraPose, Matrix4, Vector3} from '@/models/ar/types';
import {clampValue, type Point, type Size} from '@/models/geometry';

import {ROOM_MAX, ROOM_MIN} from './room';

export const NEAR_PLANE_METRES = 0.01;
const FIELD_OF_VIEW_DEGREES = 62;
const WALL_CLEARANCE_METRES = 0.25;
/** As on the phone, a distant surface is not detected. */
const MAX_RAYCAST_METRES = 3.5;

export interface SimulatedCamera {
  x: number;
  z: number;
  /** Anticlockwise seen from above; 0 faces the front wall. */
  yawDegrees: number;
  pitchDegrees: number;
}

export interface CameraMove {
  forwardMetres?: number;
  yawDegrees?: number;
  pitchDegrees?: number;
}

export const INITIAL_CAMERA: SimulatedCamera = {
  x: 0,
  z: 0,
  yawDegrees: 0,
  pitchDegrees: 0,
};

export function moveCamera(
  camera: SimulatedCamera,
  {forwardMetres = 0, yawDegrees = 0, pitchDegrees = 0}: CameraMove,
): SimulatedCamera {
  const yaw = glMatrix.toRadian(camera.yawDegrees);
  const clampToRoom = (value: number, axis: 0 | 2) =>
    clampValue(
      value,
      ROOM_MIN[axis] + WALL_CLEARANCE_METRES,
      ROOM_MAX[axis] - WALL_CLEARANCE_METRES,
    );
  return {
    x: clampToRoom(camera.x - Math.sin(yaw) * forwardMetres, 0),
    z: clampToRoom(camera.z - Math.cos(yaw) * forwardMetres, 2),
    yawDegrees: camera.yawDegrees + yawDegrees,
    pitchDegrees: clampValue(camera.pitchDegrees + pitchDegrees, -75, 75),
  };
}

export function getCameraPose(
  camera: SimulatedCamera,
  {width, height}: Size,
): CameraPose {
  const viewMatrix: Matrix4 = [];
  mat4.fromXRotation(viewMatrix, -glMatrix.toRadian(camera.pitchDegrees));
  mat4.rotateY(viewMatrix, viewMatrix, -glMatrix.toRadian(camera.yawDegrees));
  mat4.translate(viewMatrix, viewMatrix, [-camera.x, 0, -camera.z]);

  const projectionMatrix: Matrix4 = [];
  const fieldOfView = glMatrix.toRadian(FIELD_OF_VIEW_DEGREES);
  mat4.perspective(
    projectionMatrix,
    fieldOfView,
    width / height,
    NEAR_PLANE_METRES,
    100,
  );
  return {viewMatrix, projectionMatrix};
}

/** `point` is a fraction of the view. */
export function raycastRoom(
  camera: SimulatedCamera,
  viewSize: Size,
  point: Point,
): Matrix4 | null {
  const {viewMatrix, projectionMatrix} = getCameraPose(camera, viewSize);
  const clipToWorld: Matrix4 = [];
  mat4.invert(clipToWorld, mat4.multiply([], projectionMatrix, viewMatrix));

  const origin: Vector3 = [camera.x, 0, camera.z];
  const direction: Vector3 = [2 * point.x - 1, 1 - 2 * point.y, 1];
  vec3.transformMat4(direction, direction, clipToWorld);
  vec3.normalize(direction, vec3.subtract(direction, direction, origin));

  const distance = Math.min(
    ...([0, 1, 2] as const).map(axis => {
      const bound = direction[axis] < 0 ? ROOM_MIN[axis] : ROOM_MAX[axis];
      return Math.abs((bound - origin[axis]) / direction[axis]);
    }),
  );
  if (distance > MAX_RAYCAST_METRES) {
    return null;
  }
  const hitPosition = vec3.scaleAndAdd([], origin, direction, distance);
  return [...mat4.fromTranslation([], hitPosition)];
}
