import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {SectionHeader} from '@/components/SectionHeader';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import {listHomeZones} from '@/database/zoneContents';
import {useDatabaseQuery} from '@/hooks/useDatabaseQuery';
import type {Zone} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Lists the other zones of the same home that have a map. */
export function ScannedZonesSection({zone: {id, homeId}}: {zone: Zone}) {
  const navigation = useAppNavigation();
  const zones = useDatabaseQuery(['otherScannedZones', id], async db =>
    (await listHomeZones(db, homeId)).filter(
      zone => zone.arMapFile !== null && zone.id !== id,
    ),
  );
  if (!zones?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Scanned zones" />
      {zones.map(zone => (
        <ListRow
          key={zone.id}
          title={zone.name}
          leading={<IconTile icon={ZONE_TYPE_ICONS[zone.type]} />}
          onPress={() => navigation.replace('Ar', {zoneId: zone.id})}
        />
      ))}
    </>
  );
}
