import {useAtomValue} from 'jotai';
import {memo, useState} from 'react';
import {View} from 'react-native';

import {PinDot} from '@/components/photoCanvas/MarkGlyphs';
import {getMaxTagWidth, projectLabels} from '@/models/ar/labelLayout';
import type {ArLabel} from '@/models/ar/labels';
import type {Point, Size} from '@/models/geometry';

import type {PoseAtom} from '../hooks/useArSession';
import {LabelTag} from './LabelTag';

/** Only a tagged anchor gets a full pin, so that a tag between two dots is not ambiguous. */
const AnchorDot = memo(function AnchorDot({hasTag}: {hasTag: boolean}) {
  return hasTag ? (
    <PinDot />
  ) : (
    <View className="h-2 w-2 rounded-full border border-chip bg-white" />
  );
});

interface FloatingLabelsProps {
  labels: readonly ArLabel[];
  poseAtom: PoseAtom;
  viewSize: Size;
  /** Pressing a tag opens its object. */
  isPressable?: boolean;
}

/** A transform moves a view without a layout pass. */
function createTranslationStyle({x, y}: Point) {
  return {transform: [{translateX: x}, {translateY: y}]};
}

export function FloatingLabels({
  labels,
  poseAtom,
  viewSize,
  isPressable = false,
}: FloatingLabelsProps) {
  const pose = useAtomValue(poseAtom);
  const [tagSizes, setTagSizes] = useState<Record<string, Size>>({});
  const projectedLabels = pose
    ? projectLabels(labels, pose, viewSize, tagSizes)
    : [];
  // A tag is mounted once, transparent, to be measured.
  const labelsWithTags = projectedLabels.filter(
    ({object, tag}) => tag || !tagSizes[object.id],
  );

  return (
    <View
      pointerEvents={isPressable ? 'box-none' : 'none'}
      className="absolute inset-0">
      {projectedLabels.map(({object, dot, tag}) => (
        <View
          key={object.id}
          testID="ar-dot"
          className="absolute -left-3 -top-3 h-6 w-6 items-center justify-center"
          style={createTranslationStyle(dot)}>
          <AnchorDot hasTag={tag !== null} />
        </View>
      ))}
      {labelsWithTags.map(({object, tag}) => (
        <View
          key={object.id}
          className="absolute left-0 top-0"
          style={[
            {maxWidth: getMaxTagWidth(viewSize)},
            tag ? createTranslationStyle(tag) : {opacity: 0},
          ]}
          onLayout={({nativeEvent: {layout}}) =>
            setTagSizes(sizes => ({...sizes, [object.id]: layout}))
          }>
          <LabelTag object={object} isPressable={isPressable} />
        </View>
      ))}
    </View>
  );
}
