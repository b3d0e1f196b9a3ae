import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {type LayoutChangeEvent, Pressable, View} from 'react-native';

import type {Size} from '@/models/geometry';
import type {LabelPlacement} from '@/models/photoEditor/labelCandidates';
import type {Mark} from '@/models/photoEditor/marks';
import type {HomeObject} from '@/models/rows';

import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {LabelChip} from '../LabelChip';
import {getPositionStyle} from './markPosition';

function PinLabel({object}: {object: HomeObject}) {
  if (object.physicalLabel !== null) {
    return <LabelChip label={object.physicalLabel} />;
  }
  return (
    <View className="max-w-30 rounded-label bg-chip px-1.5 py-0.5">
      <AppText numberOfLines={1} className="text-caption text-white">
        {object.name}
      </AppText>
    </View>
  );
}

/** The canvas resolves the tap, so that a drag or a pinch can start on the name. */
function RegionLabel({name, onOpen}: {name: string; onOpen?(): void}) {
  const pill = (
    <View className="max-w-44 flex-row items-center gap-0.5 rounded-full border border-chip bg-white px-2.5 py-1">
      <AppText
        numberOfLines={1}
        className="shrink text-detail font-semibold text-chip">
        {name}
      </AppText>
      {onOpen && <Icon icon={ChevronRight} color="chip" size={14} />}
    </View>
  );
  if (!onOpen) {
    return pill;
  }
  return (
    <Pressable
      role="button"
      aria-label={`Open ${name}`}
      onAccessibilityTap={onOpen}
      className="active:opacity-70">
      {pill}
    </Pressable>
  );
}

interface MarkLabelProps {
  mark: Mark;
  /** Without one the label is invisible, but is still measured. */
  placement: LabelPlacement | undefined;
  onMeasure(markId: string, size: Size): void;
  onOpenZone?(zoneId: string): void;
}

export const MarkLabel = memo(function MarkLabel({
  mark,
  placement,
  onMeasure,
  onOpenZone,
}: MarkLabelProps) {
  const {label, leader} = placement ?? {};

  function handleLayout({nativeEvent}: LayoutChangeEvent) {
    const {width, height} = nativeEvent.layout;
    if (width > 0) {
      onMeasure(mark.id, {width, height});
    }
  }

  return (
    <>
      {leader && (
        <View
          className="border-l border-white bg-chip"
          style={[
            getPositionStyle(mark.bounds, leader),
            {width: leader.w, height: leader.h, pointerEvents: 'none'},
          ]}
        />
      )}
      <View
        aria-hidden={!onOpenZone}
        pointerEvents={label && onOpenZone ? 'box-none' : 'none'}
        className="w-44 items-start"
        style={[
          getPositionStyle(mark.bounds, label ?? {x: 0, y: 0}),
          {opacity: label ? 1 : 0},
        ]}>
        <View testID={label && 'mark-label'} onLayout={handleLayout}>
          {mark.type === 'pin' ? (
            <PinLabel object={mark.target} />
          ) : (
            <RegionLabel
              name={mark.target.name}
              onOpen={onOpenZone && (() => onOpenZone(mark.target.id))}
            />
          )}
        </View>
      </View>
    </>
  );
});
