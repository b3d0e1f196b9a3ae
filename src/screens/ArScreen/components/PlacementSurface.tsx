import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

import type {Point, Size} from '@/models/geometry';

const MAX_TAP_DISTANCE = 10;

interface PlacementSurfaceProps {
  viewSize: Size;
  /** `point` is a fraction of the view. */
  onTap(point: Point): void;
}

/** VoiceOver's double tap arrives as a tap at the centre, where the phone is aimed. */
export function PlacementSurface({viewSize, onTap}: PlacementSurfaceProps) {
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) =>
      onTap({x: x / viewSize.width, y: y / viewSize.height}),
  });
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="button"
        aria-label="Place label here"
        className="flex-1"
      />
    </GestureDetector>
  );
}
