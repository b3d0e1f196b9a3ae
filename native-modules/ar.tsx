import {useId, useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';

import type {ArController, ArSupport, ArViewProps} from '@/ports/ar';

import HearthpinArView from '../specs/HearthpinArViewNativeComponent';
import NativeHearthpinAr from '../specs/NativeHearthpinAr';

export const arSupport: ArSupport = {
  isWorldTrackingSupported: () => NativeHearthpinAr.isWorldTrackingSupported(),
};

function createController(sessionId: string): ArController {
  return {
    async raycastSurface({x, y}) {
      const transform = await NativeHearthpinAr.raycastSurface(sessionId, x, y);
      return transform.length > 0 ? transform : null;
    },
    async saveWorldMap(targetPath) {
      const isSaved = await NativeHearthpinAr.saveWorldMap(
        sessionId,
        targetPath,
      );
      return isSaved ? 'saved' : 'insufficientMap';
    },
  };
}

export function ArView({
  isActive,
  worldMapPath,
  controllerRef,
  onStatusChange,
  onPoseChange,
  onFailure,
}: ArViewProps) {
  const sessionId = useId();
  useImperativeHandle(controllerRef, () => createController(sessionId), [
    sessionId,
  ]);
  return (
    <HearthpinArView
      style={StyleSheet.absoluteFill}
      sessionId={sessionId}
      isActive={isActive}
      worldMapPath={worldMapPath ?? ''}
      onSessionStatusChange={({nativeEvent: {tracking, mapping}}) =>
        onStatusChange({tracking, mapping})
      }
      onCameraPoseChange={({nativeEvent}) => onPoseChange(nativeEvent)}
      onSessionFailure={({nativeEvent}) => onFailure(nativeEvent.failure)}
    />
  );
}
