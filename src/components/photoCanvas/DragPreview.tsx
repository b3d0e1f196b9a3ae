import {View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type {Rect} from '@/models/geometry';
import type {MarkShape} from '@/models/photoEditor/marks';
import {convertToStage} from '@/models/photoEditor/viewport';

import {PinDot, RegionOutline} from './MarkGlyphs';
import type {DragPosition} from './useMarkDrag';

interface DragPreviewProps {
  type: MarkShape['type'];
  position: SharedValue<DragPosition>;
  frame: SharedValue<Rect>;
}

export function DragPreview({type, position, frame}: DragPreviewProps) {
  const boundsStyle = useAnimatedStyle(() => {
    const {bounds} = position.get();
    const {x, y} = convertToStage(bounds, frame.get());
    return {
      width: bounds.w * frame.get().w,
      height: bounds.h * frame.get().h,
      transform: [{translateX: x}, {translateY: y}],
    };
  });
  return (
    <Animated.View
      style={[{position: 'absolute', pointerEvents: 'none'}, boundsStyle]}>
      {type === 'pin' ? (
        <View className="absolute -left-5 -top-5 h-10 w-10 items-center justify-center">
          <PinDot isActive />
        </View>
      ) : (
        <RegionOutline isActive hasHandles />
      )}
    </Animated.View>
  );
}
