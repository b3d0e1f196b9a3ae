import type {SessionStatus} from './types';

export const RELOCALIZATION_TIMEOUT_MS = 20_000;

export interface SessionState extends SessionStatus {
  /** True while poses are in the map's coordinate system, so that labels may be shown and placed. */
  isLocalized: boolean;
  hasTimedOut: boolean;
}

export type SessionEvent =
  | {type: 'statusChanged'; status: SessionStatus}
  | {type: 'timedOut'}
  | {type: 'paused'};

export const INITIAL_SESSION_STATE: SessionState = {
  tracking: 'initializing',
  mapping: 'unavailable',
  isLocalized: false,
  hasTimedOut: false,
};

function updateLocalization(
  wasLocalized: boolean,
  {tracking}: SessionStatus,
): boolean {
  switch (tracking) {
    case 'normal':
      return true;
    case 'initializing':
    case 'relocalizing':
      return false;
    // Poor tracking neither finds the coordinate system nor loses it.
    case 'excessiveMotion':
    case 'insufficientFeatures':
      return wasLocalized;
  }
}

export function reduceSessionState(
  state: SessionState,
  event: SessionEvent,
): SessionState {
  switch (event.type) {
    case 'statusChanged': {
      const isLocalized = updateLocalization(state.isLocalized, event.status);
      return {
        ...event.status,
        isLocalized,
        hasTimedOut: state.hasTimedOut && !isLocalized,
      };
    }
    case 'timedOut':
      return {...state, hasTimedOut: !state.isLocalized};
    case 'paused':
      return INITIAL_SESSION_STATE;
  }
}

/** Returns what the user should do to help tracking, or null while it is normal. */
export function getSessionHint({
  tracking,
  hasTimedOut,
}: SessionState): string | null {
  if (hasTimedOut) {
    return 'Move slowly and aim at the area you scanned.';
  }
  switch (tracking) {
    case 'normal':
      return null;
    case 'initializing':
      return 'Move your iPhone a little to start.';
    case 'relocalizing':
      return 'Looking for the scanned area…';
    case 'excessiveMotion':
      return 'Move more slowly.';
    case 'insufficientFeatures':
      return 'Turn on a light, or aim at something with more detail.';
  }
}

/** A map saved with less coverage is unlikely to relocalise. */
export function canSaveMap({isLocalized, mapping}: SessionState): boolean {
  return isLocalized && (mapping === 'extending' || mapping === 'mapped');
}
