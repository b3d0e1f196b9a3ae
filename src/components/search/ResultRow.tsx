import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Touchable} from '@/components/Touchable';

export interface ResultPressProps {
  testID?: string;
  onPress(): unknown;
}

interface ResultRowProps extends ResultPressProps {
  icon: ReactNode;
  title: ReactNode;
  chip?: ReactNode;
  excerpts?: ReactNode;
  location: ReactNode;
}

/** Unlike in a ListRow, the chip shares only the title's line, which leaves the breadcrumb the full width. */
export function ResultRow({
  icon,
  title,
  chip,
  excerpts,
  location,
  ...pressProps
}: ResultRowProps) {
  return (
    <Touchable
      className="flex-row gap-3 px-5 py-2.5 active:bg-band active:opacity-100"
      {...pressProps}>
      {icon}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-start gap-x-2">
          <AppText className="shrink grow basis-48 font-medium">
            {title}
          </AppText>
          {chip}
        </View>
        {excerpts}
        <AppText className="text-caption text-muted">{location}</AppText>
      </View>
    </Touchable>
  );
}
