import {SectionHeader} from '@/components/SectionHeader';
import type {ZoneOverview} from '@/database/zoneOverview';
import {findChildZoneRefusal} from '@/models/zoneTree';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function ChildZonesHeader({overview}: {overview: ZoneOverview}) {
  const navigation = useAppNavigation();
  const {zone, breadcrumb, childZones, objects} = overview;
  const refusal = findChildZoneRefusal(breadcrumb.zones);
  if (refusal) {
    return <SectionHeader title="Child zones" hint={refusal} />;
  }
  return (
    <SectionHeader
      title="Child zones"
      hint={
        childZones.length === 0 && objects.length === 0
          ? 'Panels and cabinets inside this zone.'
          : undefined
      }
      action={{
        label: 'Add child zone',
        onPress: () =>
          navigation.push('ZoneForm', {
            homeId: zone.homeId,
            parentZoneId: zone.id,
          }),
      }}
    />
  );
}

export function ObjectsHeader({overview}: {overview: ZoneOverview}) {
  const navigation = useAppNavigation();
  const {zone, photos, objects} = overview;
  const emptyHint =
    photos.length === 0
      ? 'Breakers, valves, filters and other equipment. Add a photo, then tap each one on it.'
      : 'Open a photo and tap each breaker, valve or filter to add it here.';
  return (
    <SectionHeader
      title="Objects"
      hint={objects.length === 0 ? emptyHint : undefined}
      action={{
        label: 'Add object',
        onPress: () => navigation.push('ObjectForm', {zoneId: zone.id}),
      }}
    />
  );
}
