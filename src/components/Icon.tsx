import {View} from 'react-native';

import type {IconComponent} from '@/constant/icons';
import {type ColorName, usePalette} from '@/hooks/usePalette';

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({icon: Glyph, color = 'ink', size = 22}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
}
