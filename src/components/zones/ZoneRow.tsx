import {ListRow, type ListRowProps} from '@/components/ListRow';
import type {ZoneWithCover} from '@/database/zoneOverview';
import {formatCount, ZONE_TYPE_NAMES} from '@/models/displayText';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {ZoneThumbnail} from './ZoneThumbnail';

interface ZoneRowProps extends Pick<ListRowProps, 'accessory'> {
  zone: ZoneWithCover;
}

/** A row that opens `zone`. */
export function ZoneRow({zone, accessory}: ZoneRowProps) {
  const navigation = useAppNavigation();
  const {objectCount} = zone;
  const typeName = ZONE_TYPE_NAMES[zone.type];
  return (
    <ListRow
      title={zone.name}
      subtitle={
        objectCount
          ? `${typeName} · ${formatCount(objectCount, 'object')}`
          : typeName
      }
      leading={<ZoneThumbnail zone={zone} />}
      accessory={accessory}
      testID="zone-row"
      onPress={() => navigation.push('ZoneDetail', {zoneId: zone.id})}
    />
  );
}
