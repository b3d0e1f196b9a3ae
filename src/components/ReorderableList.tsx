import {type ReactNode, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {useToast} from '@/hooks/useToast';
import {type Move, moveItem} from '@/models/reorder';

import {KeyboardScrollView} from './KeyboardScrollView';
import {ReorderableRow} from './reorder/ReorderableRow';
import {useOptimisticOrder} from './reorder/useOptimisticOrder';
import {useRowDrag} from './reorder/useRowDrag';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  /** A row's content, of any height. The list adds the handle to its right. */
  renderItem(item: Item, index: number): ReactNode;
  /** Used in the accessible names of the row's controls. */
  getItemName(item: Item, index: number): string;
  /** May be async. The new order shows at once; a rejection reverts it and shows a toast. */
  onReorder(orderedItems: Item[], move: Move): unknown;
  /** `header` and `footer` scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
}

/**
 * Rows move by dragging their handle, or with the buttons that a tap on it shows.
 * The list scrolls itself, so its parent must have a bounded height and must not scroll.
 */
export function ReorderableList<Item extends {id: string}>({
  items,
  renderItem,
  getItemName,
  onReorder,
  header,
  footer,
}: ReorderableListProps<Item>) {
  const {showFailure} = useToast();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [orderedItems, setOptimisticItems] = useOptimisticOrder(items);
  const rowDrag = useRowDrag(
    orderedItems.map(item => item.id),
    applyMove,
  );

  async function applyMove(move: Move) {
    if (move.fromIndex === move.toIndex) {
      return;
    }
    const movedItems = moveItem(orderedItems, move);
    setOptimisticItems(movedItems);
    try {
      await onReorder(movedItems, move);
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${move.toIndex + 1} of ${movedItems.length}`,
      );
    } catch (error) {
      setOptimisticItems(null);
      showFailure(error);
    }
  }

  return (
    <KeyboardScrollView
      ref={rowDrag.scrollViewRef}
      {...rowDrag.scrollViewProps}>
      <View
        onLayout={event =>
          rowDrag.setHeaderHeight(event.nativeEvent.layout.height)
        }>
        {header}
      </View>
      {orderedItems.map((item, index) => (
        <ReorderableRow
          key={item.id}
          name={getItemName(item, index)}
          index={index}
          rowCount={orderedItems.length}
          drag={rowDrag.drag}
          isExpanded={item.id === expandedId}
          onToggle={() =>
            setExpandedId(item.id === expandedId ? null : item.id)
          }
          onMove={applyMove}
          onDragStart={setRowOffset => rowDrag.startDrag(index, setRowOffset)}
          onHeightChange={height => rowDrag.setRowHeight(item.id, height)}>
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
      {footer}
    </KeyboardScrollView>
  );
}
