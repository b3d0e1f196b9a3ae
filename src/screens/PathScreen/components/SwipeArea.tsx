import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 30;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(stepOffset: 1 | -1): void;
  children: ReactNode;
}

export function SwipeArea({onSwipe, children}: SwipeAreaProps) {
  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-16, 16],
    failOffsetY: [-24, 24],
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1">
        {children}
      </View>
    </GestureDetector>
  );
}
