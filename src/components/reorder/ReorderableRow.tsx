import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';

import {Button} from '@/components/Button';
import {getIndexShift, type Move} from '@/models/reorder';

import {ReorderHandle} from './ReorderHandle';
import type {Drag, DragSession} from './useRowDrag';

const SHIFT_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: 150,
} as const;

interface ReorderableRowProps {
  name: string;
  index: number;
  rowCount: number;
  /** The list's current drag, of this row or another. */
  drag: Drag | null;
  /** Whether the row shows its Move up and Move down buttons. */
  isExpanded: boolean;
  onToggle(): void;
  onMove(move: Move): void;
  onDragStart(setRowOffset: (offset: number) => void): DragSession;
  onHeightChange(height: number): void;
  children: ReactNode;
}

export function ReorderableRow({
  name,
  index,
  rowCount,
  drag,
  isExpanded,
  onToggle,
  onMove,
  onDragStart,
  onHeightChange,
  children,
}: ReorderableRowProps) {
  const [dragOffset, setDragOffset] = useState(0);
  const isDragged = drag?.fromIndex === index;
  const isOtherRowDragged = drag !== null && !isDragged;
  const shift = drag ? getIndexShift(index, drag) * drag.rowHeight : 0;
  return (
    <Animated.View
      style={[
        {
          zIndex: isDragged ? 1 : 0,
          transform: [{translateY: isDragged ? dragOffset : shift}],
        },
        isOtherRowDragged && SHIFT_TRANSITION,
      ]}>
      <View
        onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
        collapsable={false}
        pointerEvents={isOtherRowDragged ? 'none' : 'auto'}
        className={isDragged || isExpanded ? 'bg-tint' : 'bg-transparent'}>
        <View className="flex-row items-center pr-2">
          <View className="flex-1">{children}</View>
          <ReorderHandle
            itemName={name}
            isExpanded={isExpanded}
            onPress={onToggle}
            onDragStart={() => onDragStart(setDragOffset)}
          />
        </View>
        {isExpanded && (
          <View className="flex-row flex-wrap justify-end px-2 pb-1">
            <Button
              label="Move up"
              aria-label={`Move up: ${name}`}
              variant="plain"
              isCompact
              icon={ArrowUp}
              disabled={index === 0}
              onPress={() => onMove({fromIndex: index, toIndex: index - 1})}
            />
            <Button
              label="Move down"
              aria-label={`Move down: ${name}`}
              variant="plain"
              isCompact
              icon={ArrowDown}
              disabled={index === rowCount - 1}
              onPress={() => onMove({fromIndex: index, toIndex: index + 1})}
            />
          </View>
        )}
      </View>
    </Animated.View>
  );
}
