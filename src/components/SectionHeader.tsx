import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';

import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';

interface SectionHeaderProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
  /** Shown under the title, typically while the section is empty. */
  hint?: string;
  /** The first section of a screen has no band above it. */
  isFirst?: boolean;
}

export function SectionHeader({
  title,
  action,
  hint,
  isFirst,
}: SectionHeaderProps) {
  return (
    <View>
      {!isFirst && <View className="mt-3 h-2.5 bg-band" />}
      <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between px-2 pt-2">
        <AppText
          role="heading"
          aria-level={2}
          className="shrink px-3 text-heading font-bold">
          {title}
        </AppText>
        {action && <Button variant="plain" isCompact icon={Plus} {...action} />}
      </View>
      {hint ? (
        <AppText className="px-5 pb-2 text-detail text-muted">{hint}</AppText>
      ) : null}
    </View>
  );
}
