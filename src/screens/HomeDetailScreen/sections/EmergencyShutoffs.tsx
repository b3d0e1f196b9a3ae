import {View} from 'react-native';

import {ObjectResultRow} from '@/components/search/ObjectResultRow';
import {SectionHeader} from '@/components/SectionHeader';
import type {ObjectResult} from '@/models/search/results';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The first section of the screen, with the band below it. Renders nothing if the home has no shutoffs. */
export function EmergencyShutoffs({shutoffs}: {shutoffs: ObjectResult[]}) {
  const navigation = useAppNavigation();
  if (shutoffs.length === 0) {
    return null;
  }
  return (
    <View className="border-b-[10px] border-band pb-3">
      <SectionHeader title="Emergency shutoffs" isFirst />
      {shutoffs.map(({object, locationNames}) => (
        <ObjectResultRow
          key={object.id}
          result={{object, locationNames: locationNames.slice(1)}}
          onPress={() => navigation.push('Path', {objectId: object.id})}
        />
      ))}
    </View>
  );
}
