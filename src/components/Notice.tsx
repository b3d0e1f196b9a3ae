import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {mergeClassNames} from './mergeClassNames';

const TONES = {
  info: {background: 'bg-band', icon: Info, iconColor: 'muted'},
  warning: {
    background: 'bg-warningTint',
    icon: TriangleAlert,
    iconColor: 'warning',
  },
  danger: {background: 'bg-dangerTint', icon: CircleAlert, iconColor: 'danger'},
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  children?: ReactNode;
  className?: string;
}

export function Notice({
  tone = 'info',
  title,
  message,
  children,
  className,
}: NoticeProps) {
  const {background, icon, iconColor} = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(tone === 'info' ? undefined : message);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={mergeClassNames(
        'flex-row gap-3 rounded-card p-3',
        background,
        className,
      )}>
      <Icon icon={icon} color={iconColor} size={20} />
      <View className="flex-1 gap-1">
        {title ? (
          <AppText className="text-detail font-bold">{title}</AppText>
        ) : null}
        <AppText className="text-detail">{message}</AppText>
        {children}
      </View>
    </View>
  );
}
