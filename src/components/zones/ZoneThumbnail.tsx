import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {PhotoImage} from '@/components/PhotoImage';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import type {ZoneWithCover} from '@/database/zoneOverview';

/** The zone's first photo with its type icon as a badge, or the icon alone. */
export function ZoneThumbnail({zone}: {zone: ZoneWithCover}) {
  const icon = ZONE_TYPE_ICONS[zone.type];
  return (
    <View aria-hidden>
      <View className="h-13 w-13 items-center justify-center overflow-hidden rounded-control bg-band">
        {zone.coverPath === null ? (
          <Icon icon={icon} />
        ) : (
          <PhotoImage filePath={zone.coverPath} />
        )}
      </View>
      {zone.coverPath !== null && (
        <View className="absolute -bottom-1.5 -right-1.5 h-6.5 w-6.5 items-center justify-center rounded-full border-2 border-surface bg-band">
          <Icon icon={icon} size={13} />
        </View>
      )}
    </View>
  );
}
