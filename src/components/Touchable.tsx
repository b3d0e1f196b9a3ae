import type {ReactNode} from 'react';
import {Pressable, type PressableProps} from 'react-native';

import {useAction} from '@/hooks/useAction';

import {mergeClassNames} from './mergeClassNames';

export interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'onLongPress' | 'children'
> {
  /** May be async: presses are ignored until it settles, and a rejection shows a toast. */
  onPress(): unknown;
  onLongPress?(): unknown;
  children?: ReactNode;
}

/** The base of every control. */
export function Touchable({
  onPress,
  onLongPress,
  className,
  disabled,
  ...props
}: TouchableProps) {
  const handlePress = useAction(() => onPress());
  const handleLongPress = useAction(() => onLongPress?.());
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      className={mergeClassNames(
        'active:opacity-70',
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    />
  );
}
