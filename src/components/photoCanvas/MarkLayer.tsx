import {StyleSheet} from 'react-native';
import Animated, {interpolate, useAnimatedStyle} from 'react-native-reanimated';

import {
  describeMark,
  type Mark,
  type MarkShape,
} from '@/models/photoEditor/marks';

import {MarkLabel} from './MarkLabel';
import {MarkView} from './MarkView';
import type {useLabelLayout} from './useLabelLayout';
import type {PhotoViewport} from './usePhotoViewport';

export interface MarkLayerProps {
  viewport: PhotoViewport;
  marks: readonly Mark[];
  /** A shape that has no target yet. */
  draft?: MarkShape | null;
  editableShapes: readonly MarkShape[];
  selectedId: string | null;
  /** The drag preview draws this mark instead. */
  draggedId: string | undefined;
  labelLayout: ReturnType<typeof useLabelLayout>;
  /** Must be stable, as must `onOpenZone`: a new function renders every mark. */
  onSelect(markId: string): void;
  onOpenZone?(zoneId: string): void;
}

/** Covers the photo exactly. It is resized, not scaled, so marks are the same size at every zoom. */
export function MarkLayer({
  viewport: {frame, restingFrame},
  marks,
  draft,
  editableShapes,
  selectedId,
  draggedId,
  labelLayout: {placements, onMeasure},
  onSelect,
  onOpenZone,
}: MarkLayerProps) {
  const frameStyle = useAnimatedStyle(() => {
    const {x, y, w, h} = frame.get();
    return {width: w, height: h, transform: [{translateX: x}, {translateY: y}]};
  });
  // Labels are laid out for the resting frame, and would collide on a smaller one.
  const labelStyle = useAnimatedStyle(() => {
    const scale = frame.get().w / restingFrame.w;
    return {opacity: interpolate(scale, [0.8, 0.95], [0, 1], 'clamp')};
  });
  return (
    <Animated.View
      testID="photo-frame"
      style={[{position: 'absolute'}, frameStyle]}>
      {marks.map(mark => (
        <MarkView
          key={mark.id}
          shape={mark}
          name={describeMark(mark)}
          isActive={mark.id === selectedId}
          isHidden={mark.id === draggedId}
          hasHandles={mark.type === 'region' && editableShapes.includes(mark)}
          onSelect={onSelect}
        />
      ))}
      <Animated.View
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, labelStyle]}>
        {marks.map(mark => (
          <MarkLabel
            key={mark.id}
            mark={mark}
            placement={mark.id === draggedId ? undefined : placements[mark.id]}
            onMeasure={onMeasure}
            onOpenZone={mark.type === 'region' ? onOpenZone : undefined}
          />
        ))}
      </Animated.View>
      {draft && (
        <MarkView
          shape={draft}
          name={draft.type === 'pin' ? 'New pin' : 'New area'}
          isActive
          isHidden={draft.id === draggedId}
          hasHandles
        />
      )}
    </Animated.View>
  );
}
