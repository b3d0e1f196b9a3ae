import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import {getLoupePosition} from '@/models/photoEditor/overlayPosition';
import {convertToStage} from '@/models/photoEditor/viewport';

import {ScaledPicture} from './ScaledPicture';
import type {DragPosition} from './useMarkDrag';
import type {PhotoViewport} from './usePhotoViewport';

const DIAMETER = 104;
const MAGNIFICATION = 2;

interface LoupeProps {
  viewport: PhotoViewport;
  position: SharedValue<DragPosition>;
  isVisible: boolean;
}

/** Magnifies the point that the finger hides. It stays mounted, so its picture is decoded before a drag. */
export function Loupe({
  viewport: {picture, frame, stage},
  position,
  isVisible,
}: LoupeProps) {
  const magnifiedFrame = useDerivedValue(() => {
    const {dragPoint} = position.get();
    const w = frame.get().w * MAGNIFICATION;
    const h = frame.get().h * MAGNIFICATION;
    return {
      x: DIAMETER / 2 - dragPoint.x * w,
      y: DIAMETER / 2 - dragPoint.y * h,
      w,
      h,
    };
  });
  const positionStyle = useAnimatedStyle(() => {
    const dragPoint = convertToStage(position.get().dragPoint, frame.get());
    const {x, y} = getLoupePosition(dragPoint, DIAMETER, stage);
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  return (
    <Animated.View
      aria-hidden
      style={[{position: 'absolute', pointerEvents: 'none'}, positionStyle]}>
      <View
        testID="loupe"
        className="items-center justify-center overflow-hidden rounded-full bg-stage"
        style={{width: DIAMETER, height: DIAMETER, opacity: isVisible ? 1 : 0}}>
        <View className="absolute inset-0">
          <ScaledPicture picture={picture} frame={magnifiedFrame} />
        </View>
        <View className="absolute inset-0 rounded-full border-[3px] border-white" />
        <View className="absolute inset-0 rounded-full border border-chip" />
        <View className="absolute h-1 w-6 bg-white" />
        <View className="absolute h-6 w-1 bg-white" />
        <View className="absolute h-0.5 w-5.5 bg-ember" />
        <View className="absolute h-5.5 w-0.5 bg-ember" />
      </View>
    </Animated.View>
  );
}
