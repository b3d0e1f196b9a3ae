import type {IconComponent} from '@/constant/icons';
import type {ColorName} from '@/hooks/usePalette';

import {Icon} from './Icon';
import {mergeClassNames} from './mergeClassNames';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconComponent;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  color,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        className,
      )}
      {...props}>
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
