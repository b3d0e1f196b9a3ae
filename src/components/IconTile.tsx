import {View} from 'react-native';

import type {IconComponent} from '@/constant/icons';

import {Icon} from './Icon';
import {mergeClassNames} from './mergeClassNames';

const BACKGROUNDS = {
  ink: 'bg-band',
  accent: 'bg-tint',
  danger: 'bg-dangerTint',
  success: 'bg-successTint',
};

interface IconTileProps {
  icon: IconComponent;
  color?: keyof typeof BACKGROUNDS;
}

export function IconTile({icon, color = 'ink'}: IconTileProps) {
  return (
    <View
      className={mergeClassNames(
        'h-10 w-10 items-center justify-center rounded-control',
        BACKGROUNDS[color],
      )}>
      <Icon icon={icon} color={color} size={20} />
    </View>
  );
}
