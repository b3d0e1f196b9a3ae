import {View} from 'react-native';

import type {Rect} from '@/models/geometry';

interface SpotlightProps {
  /** The part of the parent that stays bright. */
  cutout: Rect;
  radius: number;
  /** How far the dimming extends around the cutout. */
  spread: number;
}

/** The dimming is one wide border. With `overflow-hidden`, iOS draws it without a bitmap. */
export function Spotlight({
  cutout: {x, y, w, h},
  radius,
  spread,
}: SpotlightProps) {
  return (
    <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <View
        className="absolute overflow-hidden border-dim"
        style={{
          left: x - spread,
          top: y - spread,
          width: w + 2 * spread,
          height: h + 2 * spread,
          borderWidth: spread,
          borderRadius: spread + radius,
        }}
      />
    </View>
  );
}
