import type {
  CameraPose,
  Matrix4,
  SessionFailure,
  SessionStatus,
} from '@/models/ar/types';
import type {Point} from '@/models/geometry';

export interface ArSupport {
  isWorldTrackingSupported(): boolean;
}

export interface ArController {
  /**
   * Resolves with the world transform of the real surface under `point`, or null
   * if there is none. `point` is a fraction of the view, from its top left.
   */
  raycastSurface(point: Point): Promise<Matrix4 | null>;
  /** Writes the session's world map to `targetPath`. The file holds no app data. */
  saveWorldMap(targetPath: string): Promise<'saved' | 'insufficientMap'>;
}

/**
 * The camera image and its tracking session. It fills its parent, draws no
 * labels, and is mounted only with camera permission granted.
 */
export interface ArViewProps {
  /** False pauses the session. A resumed session reports its status again. */
  isActive: boolean;
  /** The map to relocalise in, or null to start a new one. Read once, when the session starts. */
  worldMapPath: string | null;
  /** Holds the controller while the view is mounted. */
  controllerRef: {current: ArController | null};
  onStatusChange(status: SessionStatus): void;
  /** Called up to 30 times a second. */
  onPoseChange(pose: CameraPose): void;
  /** The session has stopped. Mount a new view to try again. */
  onFailure(failure: SessionFailure): void;
}
