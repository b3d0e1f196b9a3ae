import {View} from 'react-native';

import {AppText} from './AppText';

interface LabelledValueProps {
  label: string;
  /** Null renders nothing. */
  value: string | null;
}

export function LabelledValue({label, value}: LabelledValueProps) {
  if (value === null) {
    return null;
  }
  return (
    <View accessible className="min-w-[45%] max-w-full">
      <AppText className="text-detail text-muted">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
