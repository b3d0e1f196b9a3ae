import {View} from 'react-native';

import {AppText} from '@/components/AppText';

import {PanelIllustration} from './PanelIllustration';

export function Welcome() {
  return (
    <View className="grow items-center justify-center gap-2 px-8">
      <PanelIllustration />
      <AppText
        role="heading"
        aria-level={2}
        className="mt-4 text-center text-title font-bold">
        Map your first home
      </AppText>
      <AppText className="text-center text-muted">
        Photograph panels and valves, pin what matters, and find it again in
        seconds.
      </AppText>
    </View>
  );
}
