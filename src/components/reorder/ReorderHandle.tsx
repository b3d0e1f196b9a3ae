import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {IconButton} from '@/components/IconButton';

import type {DragSession} from './useRowDrag';

/** Below the 10 pt at which the enclosing scroll view would take the touch. */
const ACTIVATION_DISTANCE = 5;

interface ReorderHandleProps {
  itemName: string;
  isExpanded: boolean;
  onPress(): void;
  onDragStart(): DragSession;
}

export function ReorderHandle({
  itemName,
  isExpanded,
  onPress,
  onDragStart,
}: ReorderHandleProps) {
  const touchStartY = useRef(0);
  const session = useRef<DragSession | null>(null);
  const panGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: event => {
      touchStartY.current = event.absoluteY;
    },
    onActivate: () => {
      session.current = onDragStart();
    },
    onUpdate: event =>
      session.current?.updateDrag(event.absoluteY - touchStartY.current),
    onDeactivate: event => {
      session.current?.endDrag(event.canceled);
      // Cleared a tick later, so that the release that ends a drag is not also a press.
      setTimeout(() => {
        session.current = null;
      });
    },
  });
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false}>
        <IconButton
          label={`Reorder: ${itemName}`}
          accessibilityHint="Shows buttons that move it up or down"
          aria-expanded={isExpanded}
          icon={GripVertical}
          color={isExpanded ? 'accent' : 'muted'}
          onPress={() => session.current === null && onPress()}
        />
      </View>
    </GestureDetector>
  );
}
