import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useMemo} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {LazyStackContent} from '@/components/LazyStackContent';
import {Screen} from '@/components/Screen';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findHomeOverview} from '@/database/homes';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useSaveNavState} from '@/hooks/useSaveNavState';
import {useExportHandoff} from '@/modals/handoff/useExportHandoff';
import {useHomeMenu} from '@/modals/homes/useHomeMenu';
import type {RouteProps} from '@/navigation/routes';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ZoneTreeList} from './sections/ZoneTreeList';

function HomeDetail({homeId}: {homeId: string}) {
  const navigation = useAppNavigation();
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
      <ZoneTreeList overview={overview} />
    </Screen>
  );
}

export function HomeDetailScreen({route}: RouteProps<'HomeDetail'>) {
  return (
    <LazyStackContent>
      <HomeDetail homeId={route.params.homeId} />
    </LazyStackContent>
  );
}
