import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {LabelChip} from '@/components/LabelChip';
import {OBJECT_KIND_ICONS} from '@/constant/icons';
import type {HomeObject} from '@/models/rows';

/** The line under a checklist item that names its object. */
export function LinkedObjectLabel({object}: {object: HomeObject}) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 pt-0.5">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon icon={OBJECT_KIND_ICONS[object.kind]} color="muted" size={16} />
        <AppText numberOfLines={2} className="shrink text-detail text-muted">
          {object.name}
        </AppText>
      </View>
      {object.physicalLabel !== null && (
        <LabelChip label={object.physicalLabel} />
      )}
    </View>
  );
}
