import {ActivityIndicator} from 'react-native';

import type {IconComponent} from '@/constant/icons';
import {usePalette} from '@/hooks/usePalette';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {mergeClassNames} from './mergeClassNames';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {background: 'bg-ember', text: 'text-white', iconColor: 'white'},
  secondary: {background: 'bg-band', text: 'text-ink', iconColor: 'ink'},
  danger: {background: 'bg-alarm', text: 'text-white', iconColor: 'white'},
  plain: {
    background: 'bg-transparent',
    text: 'text-accent',
    iconColor: 'accent',
  },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  className,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const {background, text, iconColor} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      className={mergeClassNames(
        'flex-row items-center justify-center rounded-control py-2',
        isCompact ? 'min-h-11 gap-1.5 px-3' : 'min-h-14 gap-2 px-4',
        background,
        className,
      )}
      {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[iconColor]} />
      ) : (
        icon && (
          <Icon icon={icon} color={iconColor} size={isCompact ? 18 : 20} />
        )
      )}
      <AppText
        className={mergeClassNames(
          'shrink text-center font-semibold',
          isCompact && 'text-detail',
          text,
        )}>
        {label}
      </AppText>
    </Touchable>
  );
}
