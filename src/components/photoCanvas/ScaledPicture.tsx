import {Image, PixelRatio} from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type {Rect} from '@/models/geometry';

import type {CanvasPicture} from './usePhotoViewport';

interface ScaledPictureProps {
  picture: CanvasPicture;
  frame: DerivedValue<Rect>;
}

/** iOS decodes an image at its layout size, so it is laid out at full resolution and scaled into `frame`. */
export function ScaledPicture({picture, frame}: ScaledPictureProps) {
  const width = Math.ceil(picture.width / PixelRatio.get());
  const height = Math.ceil(picture.height / PixelRatio.get());
  const frameStyle = useAnimatedStyle(() => {
    const {x, y, w, h} = frame.get();
    return {
      transform: [
        {translateX: x + (w - width) / 2},
        {translateY: y + (h - height) / 2},
        {scaleX: w / width},
        {scaleY: h / height},
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[{position: 'absolute', pointerEvents: 'none'}, frameStyle]}>
      <Image
        source={{uri: picture.uri}}
        resizeMode="stretch"
        accessibilityIgnoresInvertColors
        style={{width, height}}
      />
    </Animated.View>
  );
}
