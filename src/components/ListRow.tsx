import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {mergeClassNames} from './mergeClassNames';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A separate control beside the row; VoiceOver cannot reach a nested one. */
  accessory?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  hasChevron?: boolean;
  onPress?(): unknown;
  onLongPress?(): unknown;
  'aria-label'?: string;
  testID?: string;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
  children,
  hasChevron = !accessory,
  onPress,
  className,
  ...pressProps
}: ListRowProps) {
  const rowClassName = mergeClassNames(
    'min-h-14 shrink grow basis-52 flex-row items-center gap-3 px-5 py-2.5',
    accessory ? 'pr-1' : null,
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText className="font-medium">{title}</AppText>
        {subtitle ? (
          <AppText numberOfLines={2} className="text-detail text-muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      {onPress ? (
        <Touchable
          onPress={onPress}
          className={mergeClassNames(
            rowClassName,
            'active:bg-band active:opacity-100',
          )}
          {...pressProps}>
          {content}
          {hasChevron && <Icon icon={ChevronRight} color="outline" size={18} />}
        </Touchable>
      ) : (
        <View className={rowClassName}>{content}</View>
      )}
      {accessory ? (
        <View className="flex-row items-center pr-3">{accessory}</View>
      ) : null}
    </View>
  );
}
