import {FlashList} from '@shopify/flash-list';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import {useMemo} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {EmergencyShutoffs} from '@/components/EmergencyShutoffs';
import {EmptyState} from '@/components/EmptyState';
import {IconButton} from '@/components/IconButton';
import {Screen} from '@/components/Screen';
import {SectionHeader} from '@/components/SectionHeader';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {TreeIndent} from '@/components/zones/TreeIndent';
import {ZoneRow} from '@/components/zones/ZoneRow';
import {findHomeOverview, type HomeOverview} from '@/database/homes';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useSaveNavState} from '@/hooks/useSaveNavState';
import {useExportHandoff} from '@/modals/handoff/useExportHandoff';
import {useHomeMenu} from '@/modals/homes/useHomeMenu';
import {useReorderSheets} from '@/modals/zones/useReorderSheets';
import {describeHomeOrigin} from '@/models/homeNames';
import type {RouteProps} from '@/navigation/routes';

function TreeHeader({home, zoneTree}: HomeOverview) {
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
      <EmergencyShutoffs homeId={home.id} />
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

export function HomeDetailScreen({
  navigation,
  route,
}: RouteProps<'HomeDetail'>) {
  const {homeId} = route.params;
  const overview = useDatabaseQuery(['homeOverview', homeId], db =>
    findHomeOverview(db, homeId),
  );
  const showHomeMenu = useHomeMenu(navigation.goBack);
  const exportHandoff = useExportHandoff();
  const home = overview?.home;
  useSaveNavState(useMemo(() => home && {home, zones: []}, [home]));

  if (!overview) {
    return <UnavailableScreen data={overview} noun="home" />;
  }
  return (
    <Screen
      title={overview.home.name}
      isScrollable={false}
      headerActions={
        <IconButton
          label="Home options"
          icon={Ellipsis}
          onPress={() => showHomeMenu(overview.home)}
        />
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Export handoff"
            variant="secondary"
            className="flex-1 px-2"
            onPress={() => exportHandoff(homeId)}
          />
          <Button
            label="Add zone"
            className="flex-1 px-2"
            onPress={() =>
              navigation.push('ZoneForm', {homeId, parentZoneId: null})
            }
          />
        </View>
      }>
      <FlashList
        data={overview.zoneTree}
        keyExtractor={entry => entry.zone.id}
        // The shutoffs load after the tree, and must not be inserted above the viewport.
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
    </Screen>
  );
}
