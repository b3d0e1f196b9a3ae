import {Switch, View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {usePalette} from '@/hooks/usePalette';

import {AppText} from './AppText';
import {mergeClassNames} from './mergeClassNames';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  className?: string;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  className,
}: SwitchRowProps) {
  const palette = usePalette();
  const handleChange = useAction(onChange);
  return (
    <View
      className={mergeClassNames(
        'min-h-14 flex-row items-center gap-4',
        className,
      )}>
      <View className="flex-1">
        <AppText className="font-medium">{label}</AppText>
        {description ? (
          <AppText className="text-detail text-muted">{description}</AppText>
        ) : null}
      </View>
      <View>
        <Switch
          testID="switch"
          accessibilityLabel={label}
          value={value}
          onValueChange={handleChange}
          thumbColor={palette.white}
          trackColor={{false: palette.outline, true: palette.ember}}
        />
      </View>
    </View>
  );
}
