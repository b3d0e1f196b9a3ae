/** A 4×4 matrix as 16 numbers, column-major. Translations are in metres. */
export type Matrix4 = number[];

export type Vector3 = [x: number, y: number, z: number];

/** The world is right-handed with y up; the camera looks along its negative z axis. */
export interface CameraPose {
  /** World space to camera space, with x to the right of the screen and y to its top. */
  viewMatrix: Matrix4;
  /** Camera space to the clip space of the AR view. */
  projectionMatrix: Matrix4;
}

export type TrackingStatus =
  | 'initializing'
  | 'relocalizing'
  | 'excessiveMotion'
  | 'insufficientFeatures'
  | 'normal';

/** How well the world map covers the area around the camera. */
export type MappingStatus = 'unavailable' | 'limited' | 'extending' | 'mapped';

export interface SessionStatus {
  tracking: TrackingStatus;
  mapping: MappingStatus;
}

export type SessionFailure = 'mapUnreadable' | 'sessionFailed';
