import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {describeMark, type Mark} from '@/models/photoEditor/marks';
import {getPopoverPosition} from '@/models/photoEditor/overlayPosition';
import {convertToStage} from '@/models/photoEditor/viewport';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {LabelChip} from '../LabelChip';
import type {PhotoViewport} from './usePhotoViewport';

interface MarkPopoverProps {
  mark: Mark;
  viewport: PhotoViewport;
  onOpen?(): unknown;
  onRemove(): unknown;
  onClose(): void;
}

export function MarkPopover({
  mark,
  viewport: {frame, stage},
  onOpen,
  onRemove,
  onClose,
}: MarkPopoverProps) {
  const {size, onLayout} = useLayoutSize();
  const {bounds} = mark;
  const positionStyle = useAnimatedStyle(() => {
    const center = {x: bounds.x + bounds.w / 2, y: bounds.y + bounds.h / 2};
    const anchor = convertToStage(center, frame.get());
    const {x, y} = size
      ? getPopoverPosition(anchor, size, stage)
      : {x: 0, y: 0};
    return {
      opacity: size ? 1 : 0,
      transform: [{translateX: x}, {translateY: y}],
    };
  });
  useAnnouncement(`${describeMark(mark)} selected`);
  const physicalLabel = mark.type === 'pin' ? mark.target.physicalLabel : null;
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={describeMark(mark)}
      onAccessibilityEscape={onClose}
      style={[{position: 'absolute'}, positionStyle]}>
      <View
        onLayout={onLayout}
        className="w-68 rounded-card border border-outline bg-raised">
        <View className="flex-row items-start pl-3">
          <View className="min-h-12 flex-1 flex-row flex-wrap content-center items-center gap-x-2 py-2">
            {physicalLabel !== null && (
              <LabelChip label={physicalLabel} className="max-w-full" />
            )}
            <AppText numberOfLines={3} className="shrink font-semibold">
              {mark.target.name}
            </AppText>
          </View>
          <IconButton label="Close" icon={X} color="muted" onPress={onClose} />
        </View>
        <View className="flex-row flex-wrap gap-2 px-3 pb-3">
          <Button
            label={mark.type === 'pin' ? 'Remove pin' : 'Remove area'}
            variant="secondary"
            isCompact
            className="grow"
            onPress={onRemove}
          />
          {onOpen && (
            <Button
              label="Open"
              isCompact
              className="min-w-28 grow"
              onPress={onOpen}
            />
          )}
        </View>
      </View>
    </Animated.View>
  );
}
