import {useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {clampValue, type Point, type Rect} from '@/models/geometry';
import {
  getDraggedBounds,
  grabShape,
  type MarkDrag,
  moveGrabbed,
  startRegionDrawing,
} from '@/models/photoEditor/markDrag';
import type {MarkShape} from '@/models/photoEditor/marks';
import {convertToFraction} from '@/models/photoEditor/viewport';

import type {PhotoViewport} from './usePhotoViewport';

/** In photo fractions. */
export interface DragPosition {
  bounds: Rect;
  /** The pin or corner under the finger. */
  dragPoint: Point;
}

export interface MarkDragOptions {
  editableShapes: readonly MarkShape[];
  /** Whether a drag that grabs nothing draws a region. Otherwise it pans. */
  canDrawRegion?: boolean;
  /** Called once, on release. A newly drawn region has the id `DRAFT_ID`. */
  onDrop(shape: MarkShape): void;
}

/** Follows a drag on the UI thread. React renders only when it starts and when it ends. */
export function useMarkDrag(
  {frame, stage}: PhotoViewport,
  {editableShapes, canDrawRegion, onDrop}: MarkDragOptions,
) {
  const [activeDrag, setActiveDrag] = useState<MarkDrag | null>(null);
  const drag = useSharedValue<MarkDrag | null>(null);
  const position = useSharedValue<DragPosition>({
    bounds: {x: 0, y: 0, w: 0, h: 0},
    dragPoint: {x: 0, y: 0},
  });

  function handleRelease(droppedShape: MarkShape | null) {
    setActiveDrag(null);
    if (droppedShape) {
      onDrop(droppedShape);
    }
  }

  function updateDrag(touch: Point) {
    'worklet';
    const current = drag.get();
    if (current) {
      const visibleTouch = {
        x: clampValue(touch.x, 0, stage.width),
        y: clampValue(touch.y, 0, stage.height),
      };
      const fraction = convertToFraction(visibleTouch, frame.get());
      position.set({
        bounds: getDraggedBounds(current, fraction),
        dragPoint: moveGrabbed(current, fraction),
      });
    }
  }

  /** Returns whether a finger that came down at `touchStart` drags a mark. */
  function startDrag(touchStart: Point): boolean {
    'worklet';
    const newDrag =
      grabShape(editableShapes, touchStart, frame.get()) ??
      (canDrawRegion ? startRegionDrawing(touchStart, frame.get()) : null);
    drag.set(newDrag);
    updateDrag(touchStart);
    scheduleOnRN(setActiveDrag, newDrag);
    return newDrag !== null;
  }

  function endDrag({isCancelled}: {isCancelled: boolean}) {
    'worklet';
    const current = drag.get();
    if (current) {
      drag.set(null);
      const {id, type} = current;
      const shape = {id, type, bounds: position.get().bounds};
      scheduleOnRN(handleRelease, isCancelled ? null : shape);
    }
  }

  return {activeDrag, position, startDrag, updateDrag, endDrag};
}

export type MarkDragController = ReturnType<typeof useMarkDrag>;
