import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLayoutSize} from '@/hooks/useLayoutSize';
import type {MappingStatus, TrackingStatus} from '@/models/ar/types';
import type {ArViewProps} from '@/ports/ar';

import {getSwitch} from '../../switches';
import {files} from '../files';
import {
  type CameraMove,
  getCameraPose,
  INITIAL_CAMERA,
  moveCamera,
  raycastRoom,
} from './camera';
import {drawRoom} from './drawRoom';
import {MoveControls} from './MoveControls';
import {SIMULATED_WORLD_MAP} from './worldMap';

const LOCALIZATION_DELAY_MS = 500;

function getMappingStatus(moveCount: number): MappingStatus {
  if (moveCount < 2) {
    return 'limited';
  }
  return moveCount < 4 ? 'extending' : 'mapped';
}

async function isMapReadable(path: string): Promise<boolean> {
  return (await files.readText(path).catch(() => null)) === SIMULATED_WORLD_MAP;
}

export function ArView({isActive, controllerRef, ...props}: ArViewProps) {
  const [worldMapPath] = useState(props.worldMapPath);
  const hasMap = worldMapPath !== null;
  const [isConfigured, setIsConfigured] = useState(!hasMap);
  const [isLocalized, setIsLocalized] = useState(false);
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const [moveCount, setMoveCount] = useState(0);
  const {size, onLayout} = useLayoutSize();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportStatus = useEffectEvent(props.onStatusChange);
  const reportPose = useEffectEvent(props.onPoseChange);
  const reportFailure = useEffectEvent(props.onFailure);

  const isRunning = isActive && isConfigured;
  let tracking: TrackingStatus = hasMap ? 'relocalizing' : 'initializing';
  let mapping: MappingStatus = 'unavailable';
  if (isLocalized) {
    tracking = 'normal';
    mapping = hasMap ? 'mapped' : getMappingStatus(moveCount);
  }

  useEffect(() => {
    if (worldMapPath !== null) {
      isMapReadable(worldMapPath).then(isReadable =>
        isReadable ? setIsConfigured(true) : reportFailure('mapUnreadable'),
      );
    }
  }, [worldMapPath]);

  useEffect(() => {
    const canLocalize =
      !hasMap || getSwitch('worldTracking') !== 'never relocalises';
    if (isRunning && canLocalize) {
      const timer = setTimeout(
        () => setIsLocalized(true),
        LOCALIZATION_DELAY_MS,
      );
      return () => {
        clearTimeout(timer);
        setIsLocalized(false);
      };
    }
  }, [isRunning, hasMap]);

  useEffect(() => {
    if (isRunning) {
      reportStatus({tracking, mapping});
    }
  }, [isRunning, tracking, mapping]);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (isRunning && context && size) {
      const pose = getCameraPose(camera, size);
      context.canvas.width = size.width * devicePixelRatio;
      context.canvas.height = size.height * devicePixelRatio;
      drawRoom(context, pose);
      reportPose(pose);
    }
  }, [isRunning, camera, size]);

  useImperativeHandle(controllerRef, () => ({
    raycastSurface: async point => size && raycastRoom(camera, size, point),
    async saveWorldMap(targetPath) {
      if (mapping === 'unavailable' || mapping === 'limited') {
        return 'insufficientMap';
      }
      await files.writeText(targetPath, SIMULATED_WORLD_MAP);
      return 'saved';
    },
  }));

  function applyMove(move: CameraMove) {
    setCamera(previousCamera => moveCamera(previousCamera, move));
    setMoveCount(count => count + 1);
  }

  return (
    <>
      <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
        <canvas
          ref={canvasRef}
          data-testid={isRunning ? 'ar-session-running' : 'ar-session-paused'}
          style={{width: '100%', height: '100%'}}
        />
      </View>
      {isRunning && <MoveControls onMove={applyMove} />}
    </>
  );
}
