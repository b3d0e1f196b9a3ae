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
import type {PhotoFrame} from '@/models/path/framing';

/** The whole photo stays for a moment first, so that the user can recognise the room. */
const OVERVIEW_MS = 250;
const ZOOM_TIMING = {duration: 650, easing: Easing.inOut(Easing.cubic)};

interface StepPhotoProps {
  filePath: string;
  wholeFrame: PhotoFrame;
  closeFrame: PhotoFrame;
  isZoomedIn: boolean;
  children: ReactNode;
}

/** Laid out at the close-up's size and scaled down for the overview, so that the close-up is sharp. */
export function StepPhoto({
  filePath,
  wholeFrame,
  closeFrame,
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

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: interpolate(
          progress.get(),
          [0, 1],
          [wholeFrame.x, closeFrame.x],
        ),
      },
      {
        translateY: interpolate(
          progress.get(),
          [0, 1],
          [wholeFrame.y, closeFrame.y],
        ),
      },
      {
        scale: interpolate(
          progress.get(),
          [0, 1],
          [wholeFrame.width / closeFrame.width, 1],
        ),
      },
    ],
  }));

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          width: closeFrame.width,
          height: closeFrame.height,
          transformOrigin: 'top left',
        },
        zoomStyle,
      ]}>
      <PhotoImage filePath={filePath} />
      {children}
    </Animated.View>
  );
}
