import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {type Point, type Rect, translateRect} from '@/models/geometry';
import {canZoomOut, panFrame, zoomFrame} from '@/models/photoEditor/viewport';

import type {MarkDragController} from './useMarkDrag';
import {FRAME_TIMING, type PhotoViewport} from './usePhotoViewport';

/** A finger that travels further than this, in points, is dragging. */
const TAP_SLOP = 8;
const DOUBLE_TAP_SLOP = 32;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM = 3;
/** A careful, slow press still places a pin. */
const MAX_TAP_DURATION_MS = 5000;
const SWIPE_DISTANCE = 80;
/** A released pan continues by its velocity times this duration. */
const MOMENTUM_SECONDS = 0.08;

export interface CanvasGestureOptions {
  /** Turns double-tap zoom off, so that a tap need not wait for a second one. */
  isTapImmediate?: boolean;
  /** `step` is 1 for the next photo and -1 for the previous one. */
  onSwipe?(step: number): void;
}

export function useCanvasGestures(
  {frame, stage, setRestingFrame}: PhotoViewport,
  {startDrag, updateDrag, endDrag}: MarkDragController,
  onTap: (touch: Point, frame: Rect) => void,
  {isTapImmediate, onSwipe}: CanvasGestureOptions,
) {
  const touchStart = useSharedValue<Point>({x: 0, y: 0});
  const panMode = useSharedValue<'mark' | 'swipe' | 'photo'>('photo');

  function settleFrame(target: Rect) {
    'worklet';
    frame.set(withTiming({...target}, FRAME_TIMING));
    scheduleOnRN(setRestingFrame, target);
  }

  /** A second finger always moves the photo, even if the first came down on a mark. */
  function startTwoFingerMove() {
    'worklet';
    endDrag({isCancelled: true});
    panMode.set('photo');
  }

  const pan = usePanGesture({
    minDistance: TAP_SLOP,
    onBegin: ({x, y}) => {
      'worklet';
      touchStart.set({x, y});
    },
    onActivate: ({x, y, numberOfPointers}) => {
      'worklet';
      const start = touchStart.get();
      const isHorizontal = Math.abs(x - start.x) > Math.abs(y - start.y);
      if (numberOfPointers > 1) {
        panMode.set('photo');
      } else if (startDrag(start)) {
        panMode.set('mark');
        updateDrag({x, y});
      } else if (onSwipe && isHorizontal && frame.get().w <= stage.width + 1) {
        panMode.set('swipe');
      } else {
        panMode.set('photo');
      }
    },
    onUpdate: ({x, y, changeX, changeY, numberOfPointers}) => {
      'worklet';
      if (numberOfPointers > 1) {
        startTwoFingerMove();
      }
      if (panMode.get() === 'mark') {
        updateDrag({x, y});
      } else if (panMode.get() === 'swipe') {
        frame.set(translateRect(frame.get(), {x: changeX, y: 0}));
      } else {
        frame.set(panFrame(frame.get(), {x: changeX, y: changeY}, stage));
      }
    },
    onDeactivate: ({x, velocityX, velocityY, canceled}) => {
      'worklet';
      if (panMode.get() === 'mark') {
        endDrag({isCancelled: canceled});
        return;
      }
      const momentum = {
        x: velocityX * MOMENTUM_SECONDS,
        y: velocityY * MOMENTUM_SECONDS,
      };
      settleFrame(panFrame(frame.get(), momentum, stage));
      const distance = x - touchStart.get().x + momentum.x;
      const isSwipe =
        panMode.get() === 'swipe' && Math.abs(distance) > SWIPE_DISTANCE;
      if (onSwipe && isSwipe && !canceled) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
    },
  });

  const pinch = usePinchGesture({
    onActivate: startTwoFingerMove,
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const focus = {x: focalX, y: focalY};
      frame.set(zoomFrame(frame.get(), scaleChange, focus, stage));
    },
    onDeactivate: () => {
      'worklet';
      settleFrame(panFrame(frame.get(), {x: 0, y: 0}, stage));
    },
  });

  const doubleTap = useTapGesture({
    enabled: !isTapImmediate,
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: DOUBLE_TAP_SLOP,
    onActivate: ({x, y}) => {
      'worklet';
      // A factor of 0 stops at the lower zoom limit: the whole photo.
      const factor = canZoomOut(frame.get(), stage) ? 0 : DOUBLE_TAP_ZOOM;
      settleFrame(zoomFrame(frame.get(), factor, {x, y}, stage));
    },
  });

  const singleTap = useTapGesture({
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: TAP_SLOP,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(onTap, {x, y}, frame.get());
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, singleTap),
  );
}
