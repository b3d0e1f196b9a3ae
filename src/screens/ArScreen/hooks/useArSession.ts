import {useIsFocused} from '@react-navigation/native';
import {type Atom, atom, useSetAtom} from 'jotai';
import {useEffect, useReducer, useRef, useState} from 'react';

import {resolveMediaPath} from '@/features/storage/mediaFiles';
import {useIsAppActive} from '@/hooks/useIsAppActive';
import {useServices} from '@/hooks/useServices';
import {
  INITIAL_SESSION_STATE,
  reduceSessionState,
  RELOCALIZATION_TIMEOUT_MS,
  type SessionState,
} from '@/models/ar/sessionState';
import type {CameraPose, SessionFailure} from '@/models/ar/types';
import type {ArController, ArViewProps} from '@/ports/ar';

export type PoseAtom = Atom<CameraPose | null>;

export interface ArSession {
  state: SessionState;
  /** An atom, so that a new pose renders only the components that read it. */
  poseAtom: PoseAtom;
  viewProps: ArViewProps;
  getController(): ArController;
}

/** Relocalises in `arMapFile`, or starts a new map if it is null. */
export function useArSession(
  arMapFile: string | null,
  onFailure: (failure: SessionFailure) => void,
): ArSession {
  const {files} = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  const [state, dispatch] = useReducer(
    reduceSessionState,
    INITIAL_SESSION_STATE,
  );
  const [poseAtom] = useState(() => atom<CameraPose | null>(null));
  const setPose = useSetAtom(poseAtom);
  const controllerRef = useRef<ArController>(null);

  useEffect(() => {
    if (!isActive) {
      dispatch({type: 'paused'});
    }
  }, [isActive]);

  // A new map relocalises too, after an interruption.
  const hasMap = arMapFile !== null || state.tracking === 'relocalizing';
  const isRelocalizing = isActive && hasMap && !state.isLocalized;
  useEffect(() => {
    if (isRelocalizing) {
      const timer = setTimeout(
        () => dispatch({type: 'timedOut'}),
        RELOCALIZATION_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isRelocalizing]);

  return {
    state,
    poseAtom,
    viewProps: {
      isActive,
      worldMapPath:
        arMapFile === null ? null : resolveMediaPath(files, arMapFile),
      controllerRef,
      onStatusChange: status => dispatch({type: 'statusChanged', status}),
      onPoseChange: setPose,
      onFailure,
    },
    getController() {
      if (!controllerRef.current) {
        throw new Error('getController requires a mounted ArView');
      }
      return controllerRef.current;
    },
  };
}
