import {View} from 'react-native';

import {useIsPro} from '@/hooks/useIsPro';

import {AppText} from './AppText';

/** Marks an action that opens the paywall. Pro users do not see it. */
export function ProBadge() {
  if (useIsPro()) {
    return null;
  }
  return (
    <View className="rounded-full bg-tint px-2 py-0.5">
      <AppText className="text-caption font-bold text-accent">Pro</AppText>
    </View>
  );
}
