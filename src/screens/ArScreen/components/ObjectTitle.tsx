import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabelChip} from '@/components/LabelChip';
import type {HomeObject} from '@/models/rows';

/** One line high for every object, so that the camera view above it keeps its size. */
export function ObjectTitle({object}: {object: HomeObject}) {
  return (
    <View className="shrink flex-row items-center gap-2">
      {object.physicalLabel !== null && (
        <LabelChip label={object.physicalLabel} />
      )}
      <AppText numberOfLines={1} className="shrink font-bold">
        {object.name}
      </AppText>
    </View>
  );
}
