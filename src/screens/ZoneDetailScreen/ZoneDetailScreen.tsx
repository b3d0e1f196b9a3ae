import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {View} from 'react-native';

import {BreadcrumbTrail} from '@/components/BreadcrumbTrail';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {LazyStackContent} from '@/components/LazyStackContent';
import {ProgressBar} from '@/components/ProgressBar';
import {Screen} from '@/components/Screen';
import {UnavailableScreen} from '@/components/UnavailableScreen';
import {findZoneOverview} from '@/database/zoneOverview';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import {useSaveNavState} from '@/hooks/useSaveNavState';
import {useAddPhotos} from '@/modals/photoSource/useAddPhotos';
import type {RouteProps} from '@/navigation/routes';

import {useZoneMenu} from './hooks/useZoneMenu';
import {ZoneContentList} from './sections/ZoneContentList';

function ZoneDetail({zoneId}: {zoneId: string}) {
  const overview = useDatabaseQuery(['zoneOverview', zoneId], db =>
    findZoneOverview(db, zoneId),
  );
  const showZoneMenu = useZoneMenu(zoneId);
  const {pickAndAddPhotos, progress} = useAddPhotos(zoneId);
  useSaveNavState(overview?.breadcrumb);

  if (!overview) {
    return <UnavailableScreen data={overview} noun="zone" />;
  }
  return (
    <Screen
      title={overview.zone.name}
      isScrollable={false}
      headerActions={
        <IconButton
          label="Zone options"
          icon={Ellipsis}
          onPress={() => showZoneMenu(overview)}
        />
      }
      footer={
        progress ? (
          <View className="min-h-14 justify-center">
            <ProgressBar {...progress} />
          </View>
        ) : (
          <Button label="Add photo" icon={Camera} onPress={pickAndAddPhotos} />
        )
      }>
      <BreadcrumbTrail
        breadcrumb={overview.breadcrumb}
        currentZoneId={zoneId}
      />
      <ZoneContentList overview={overview} onAddPhoto={pickAndAddPhotos} />
    </Screen>
  );
}

export function ZoneDetailScreen({route}: RouteProps<'ZoneDetail'>) {
  return (
    <LazyStackContent>
      <ZoneDetail zoneId={route.params.zoneId} />
    </LazyStackContent>
  );
}
