import {type ReactNode, useEffect} from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import {PhotoImage} from '@/components/PhotoImage';
import type {Rect} from '@/models/geometry';

/** The whole photo stays for a moment first, so that the user can recognise the room. */
const OVERVIEW_MS = 250;
const ZOOM_TIMING = {duration: 650, easing: Easing.inOut(Easing.cubic)};

interface StepPhotoProps {
  filePath: string;
  fittedFrame: Rect;
  closeUpFrame: Rect;
  isZoomedIn: boolean;
  children: ReactNode;
}

/** Laid out at the close-up's size and scaled down for the overview, so that the close-up is sharp. */
export function StepPhoto({
  filePath,
  fittedFrame,
  closeUpFrame,
  isZoomedIn,
  children,
}: StepPhotoProps) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced && isZoomedIn ? 1 : 0);
  useEffect(() => {
    // Reanimated skips both the delay and the timing under Reduce Motion.
    progress.set(
      isZoomedIn ? withDelay(OVERVIEW_MS, withTiming(1, ZOOM_TIMING)) : 0,
    );
  }, [isZoomedIn, progress]);

  const zoomStyle = useAnimatedStyle(() => {
    const interpolateFrame = (key: keyof Rect) =>
      interpolate(
        progress.get(),
        [0, 1],
        [fittedFrame[key], closeUpFrame[key]],
      );
    return {
      transform: [
        {translateX: interpolateFrame('x')},
        {translateY: interpolateFrame('y')},
        {scale: interpolateFrame('w') / closeUpFrame.w},
      ],
    };
  });

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: closeUpFrame.w,
          height: closeUpFrame.h,
          transformOrigin: 'top left',
        },
        zoomStyle,
      ]}>
      <PhotoImage filePath={filePath} />
      {children}
    </Animated.View>
  );
}
