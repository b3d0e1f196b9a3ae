import {memo} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {LabelChip} from '@/components/LabelChip';
import {Touchable} from '@/components/Touchable';
import type {HomeObject} from '@/models/rows';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface LabelTagProps {
  object: HomeObject;
  isPressable: boolean;
}

/** Memoised, because its parent renders for every pose. */
export const LabelTag = memo(function LabelTag({
  object,
  isPressable,
}: LabelTagProps) {
  const navigation = useAppNavigation();
  const tag = (
    <View className="flex-row flex-wrap items-center gap-x-1.5 rounded-control border border-white bg-chip px-1.5 py-1">
      {object.physicalLabel !== null && (
        <LabelChip label={object.physicalLabel} />
      )}
      <AppText
        numberOfLines={2}
        className="shrink text-detail font-medium text-white">
        {object.name}
      </AppText>
    </View>
  );
  if (!isPressable) {
    return tag;
  }
  return (
    <Touchable
      className="min-h-11 min-w-11 justify-center"
      onPress={() => navigation.push('ObjectDetail', {objectId: object.id})}>
      {tag}
    </Touchable>
  );
});
