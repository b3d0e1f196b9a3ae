import {View} from 'react-native';

import type {PhotoFrame} from '@/models/path/framing';

interface SpotlightProps {
  /** The part of the parent that stays bright. */
  opening: PhotoFrame;
  radius: number;
  /** How far the dimming extends around the opening. */
  reach: number;
}

/** The dimming is one wide border. With `overflow-hidden`, iOS draws it without a bitmap. */
export function Spotlight({
  opening: {x, y, width, height},
  radius,
  reach,
}: SpotlightProps) {
  return (
    <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <View
        className="absolute overflow-hidden border-dim"
        style={{
          left: x - reach,
          top: y - reach,
          width: width + 2 * reach,
          height: height + 2 * reach,
          borderWidth: reach,
          borderRadius: reach + radius,
        }}
      />
    </View>
  );
}
