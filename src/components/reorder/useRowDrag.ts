import {useEffect, useRef, useState} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';
import {clamp} from 'react-native-reanimated';

import {getDropIndex, getRowTop, type Move} from '@/models/reorder';

/** The list scrolls while the dragged row's centre is this close to an edge. */
const SCROLL_MARGIN = 56;
const MAX_SCROLL_PER_FRAME = 12;

export interface Drag extends Move {
  rowHeight: number;
}

export interface DragSession {
  /** `translation` is the finger's vertical distance from where it touched down. */
  updateDrag(translation: number): void;
  endDrag(isCancelled: boolean): void;
}

function getScrollStep(edgeDistance: number): number {
  return MAX_SCROLL_PER_FRAME * clamp(1 - edgeDistance / SCROLL_MARGIN, 0, 1);
}

/**
 * Tracks a dragged row in a ScrollView. Offsets are React state, not shared
 * values, so that a drop clears them in the same commit that reorders the rows.
 */
export function useRowDrag(
  rowIds: readonly string[],
  onDrop: (move: Move) => void,
) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const frameId = useRef(0);
  const {current: layout} = useRef({
    scrollY: 0,
    viewportHeight: 0,
    contentHeight: 0,
    headerHeight: 0,
    rowHeightById: new Map<string, number>(),
  });
  useEffect(() => () => cancelAnimationFrame(frameId.current), []);

  function scrollListBy(distance: number) {
    const maxScrollY = layout.contentHeight - layout.viewportHeight;
    if (distance !== 0 && maxScrollY > 0) {
      layout.scrollY = clamp(layout.scrollY + distance, 0, maxScrollY);
      scrollViewRef.current?.scrollTo({y: layout.scrollY, animated: false});
    }
  }

  function startDrag(
    fromIndex: number,
    setRowOffset: (offset: number) => void,
  ): DragSession {
    const rowHeights = rowIds.map(id => layout.rowHeightById.get(id) ?? 0);
    const rowHeight = rowHeights[fromIndex] ?? 0;
    const rowTop = getRowTop(rowHeights, fromIndex);
    const maxOffset = getRowTop(rowHeights, rowIds.length) - rowTop - rowHeight;
    const startScrollY = layout.scrollY;
    const startY = layout.headerHeight + rowTop + rowHeight / 2 - startScrollY;
    let translation = 0;

    function positionRow(): Move {
      const offset = clamp(
        translation + layout.scrollY - startScrollY,
        -rowTop,
        maxOffset,
      );
      const toIndex = getDropIndex(rowHeights, fromIndex, offset);
      setRowOffset(offset);
      setDrag(current =>
        current?.toIndex === toIndex
          ? current
          : {fromIndex, toIndex, rowHeight},
      );
      return {fromIndex, toIndex};
    }

    function handleFrame() {
      const y = startY + translation;
      const edgeDistance = translation < 0 ? y : layout.viewportHeight - y;
      scrollListBy(Math.sign(translation) * getScrollStep(edgeDistance));
      positionRow();
      frameId.current = requestAnimationFrame(handleFrame);
    }

    cancelAnimationFrame(frameId.current);
    handleFrame();
    return {
      updateDrag(newTranslation) {
        translation = newTranslation;
      },
      endDrag(isCancelled) {
        cancelAnimationFrame(frameId.current);
        const move = positionRow();
        setDrag(null);
        if (!isCancelled) {
          onDrop(move);
        }
      },
    };
  }

  const scrollViewProps: ScrollViewProps = {
    scrollEnabled: drag === null,
    scrollEventThrottle: 16,
    onScroll(event) {
      // During a drag, scroll events lag behind the position set by scrollListBy.
      if (drag === null) {
        layout.scrollY = event.nativeEvent.contentOffset.y;
      }
    },
    onLayout(event) {
      layout.viewportHeight = event.nativeEvent.layout.height;
    },
    onContentSizeChange(_width, height) {
      layout.contentHeight = height;
    },
  };

  return {
    drag,
    startDrag,
    scrollViewRef,
    scrollViewProps,
    setHeaderHeight(height: number) {
      layout.headerHeight = height;
    },
    setRowHeight(id: string, height: number) {
      layout.rowHeightById.set(id, height);
    },
  };
}
