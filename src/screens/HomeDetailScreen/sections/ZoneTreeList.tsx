import {FlashList} from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Layers from 'lucide-react-native/icons/layers';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {EmptyState} from '@/components/EmptyState';
import {SectionHeader} from '@/components/SectionHeader';
import {TreeIndent} from '@/components/zones/TreeIndent';
import {ZoneRow} from '@/components/zones/ZoneRow';
import {LIST_DRAW_DISTANCE} from '@/constant/lists';
import type {HomeOverview} from '@/database/homes';
import {useReorderSheets} from '@/modals/zones/useReorderSheets';
import {describeHomeOrigin} from '@/models/homeNames';

import {EmergencyShutoffs} from './EmergencyShutoffs';

function TreeHeader({home, zoneTree, shutoffs}: HomeOverview) {
  const {reorderZones} = useReorderSheets();
  const origin = describeHomeOrigin(home);
  const topLevelZones = zoneTree
    .filter(entry => entry.depth === 1)
    .map(entry => entry.zone);
  const reorderAction = {
    label: 'Reorder',
    icon: ArrowUpDown,
    onPress: () => reorderZones(topLevelZones),
  };
  return (
    <View>
      {origin !== null && (
        <AppText className="px-5 text-detail text-muted">{origin}</AppText>
      )}
      <EmergencyShutoffs shutoffs={shutoffs} />
      {topLevelZones.length > 0 && (
        <SectionHeader
          title="Zones"
          isFirst
          action={topLevelZones.length > 1 ? reorderAction : undefined}
        />
      )}
    </View>
  );
}

export function ZoneTreeList({overview}: {overview: HomeOverview}) {
  return (
    <FlashList
      data={overview.zoneTree}
      drawDistance={LIST_DRAW_DISTANCE}
      keyExtractor={entry => entry.zone.id}
      // A new shutoff must not be inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom: 16}}
      ListHeaderComponent={<TreeHeader {...overview} />}
      ListEmptyComponent={
        <View className="pt-12">
          <EmptyState
            icon={Layers}
            title="No zones yet"
            message="A zone is somewhere you can photograph: a utility room, an electrical panel, a cabinet. Start with a room, then add what is inside it."
          />
        </View>
      }
      renderItem={({item}) => (
        <TreeIndent depth={item.depth}>
          <ZoneRow zone={item.zone} />
        </TreeIndent>
      )}
    />
  );
}
