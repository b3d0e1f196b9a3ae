import {View} from 'react-native';

import {AppText} from './AppText';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2">
      <AppText className="text-detail text-muted">{label}</AppText>
      <View className="h-2 overflow-hidden rounded-full bg-pressed">
        <View
          className="h-2 rounded-full bg-accent"
          style={{width: `${percent}%`}}
        />
      </View>
    </View>
  );
}
