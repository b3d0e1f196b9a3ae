import House from 'lucide-react-native/icons/house';
import {View} from 'react-native';

import {AppText} from '../AppText';
import {IconTile} from '../IconTile';

export function HomeHeading({name, detail}: {name: string; detail: string}) {
  return (
    <View className="flex-row gap-3">
      <View className="pt-1">
        <IconTile icon={House} color="accent" />
      </View>
      <View className="flex-1">
        <AppText role="heading" aria-level={2} className="text-title font-bold">
          {name}
        </AppText>
        <AppText className="text-detail text-muted">{detail}</AppText>
      </View>
    </View>
  );
}
