import {View} from 'react-native';

import {listEmergencyShutoffs} from '@/database/search/resultRows';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {formatLocation} from '@/models/search/results';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ObjectRow} from './ObjectRow';
import {SectionHeader} from './SectionHeader';

/** The first section of a screen, with the band below it. Renders nothing if the home has no shutoffs. */
export function EmergencyShutoffs({homeId}: {homeId: string}) {
  const navigation = useAppNavigation();
  const shutoffs = useDatabaseQuery(['emergencyShutoffs', homeId], db =>
    listEmergencyShutoffs(db, homeId),
  );
  if (!shutoffs?.length) {
    return null;
  }
  return (
    <View className="border-b-[10px] border-band pb-3">
      <SectionHeader title="Emergency shutoffs" isFirst />
      {shutoffs.map(({object, locationNames}) => (
        <ObjectRow
          key={object.id}
          object={object}
          subtitle={formatLocation(locationNames.slice(1))}
          onPress={() => navigation.push('Path', {objectId: object.id})}
        />
      ))}
    </View>
  );
}
