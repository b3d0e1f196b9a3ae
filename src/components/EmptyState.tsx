import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {IconComponent} from '@/constant/icons';

import {AppText} from './AppText';
import {Icon} from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: EmptyStateProps) {
  return (
    <View className="grow justify-center gap-2 px-8 py-8">
      <View className="mb-2 h-18 w-18 items-center justify-center self-center rounded-full bg-tint">
        <Icon icon={icon} color="accent" size={32} />
      </View>
      <AppText
        role="heading"
        aria-level={2}
        className="text-center text-title font-bold">
        {title}
      </AppText>
      <AppText className="text-center text-muted">{message}</AppText>
      {children ? <View className="mt-4 gap-2">{children}</View> : null}
    </View>
  );
}
