import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import type {Point, Rect} from '@/models/geometry';
import {resolveTap} from '@/models/photoEditor/resolveTap';

import {DragPreview} from './DragPreview';
import {Loupe} from './Loupe';
import {MarkLayer, type MarkLayerProps} from './MarkLayer';
import {ScaledPicture} from './ScaledPicture';
import {
  type CanvasGestureOptions,
  useCanvasGestures,
} from './useCanvasGestures';
import {useLabelLayout} from './useLabelLayout';
import {type MarkDragOptions, useMarkDrag} from './useMarkDrag';

interface PhotoCanvasProps
  extends
    Omit<MarkLayerProps, 'draggedId' | 'labelLayout'>,
    MarkDragOptions,
    CanvasGestureOptions {
  /** The accessible name of the photo. */
  description: string;
  /** Receives null for a tap that hits no mark. */
  onSelect(markId: string | null): void;
  onTapPhoto?(fraction: Point): void;
  /** Drawn over the stage, outside its gesture detector. */
  children?: ReactNode;
}

/** A zoomable photo whose pins and regions can be tapped, dragged and drawn. It stores nothing. */
export function PhotoCanvas(props: PhotoCanvasProps) {
  const {viewport, marks, editableShapes, onSelect, onOpenZone} = props;
  const labelLayout = useLabelLayout(marks, viewport);
  const markDrag = useMarkDrag(viewport, props);
  const {activeDrag, position} = markDrag;

  function handleTap(touch: Point, frame: Rect) {
    const target = resolveTap(touch, frame, {
      editableShapes,
      linkedRegions: marks.filter(({type}) => onOpenZone && type === 'region'),
      placements: labelLayout.placements,
    });
    onSelect(target.type === 'mark' ? target.markId : null);
    if (target.type === 'zoneName') {
      onOpenZone?.(target.zoneId);
    } else if (target.type === 'photo') {
      props.onTapPhoto?.(target.fraction);
    }
  }

  const gesture = useCanvasGestures(viewport, markDrag, handleTap, props);
  const isPointDragged =
    activeDrag?.type === 'pin' || Boolean(activeDrag?.fixedCorner);
  return (
    <View
      className="flex-1 overflow-hidden bg-stage"
      onLayout={viewport.onLayout}>
      <GestureDetector gesture={gesture}>
        <View testID="photo-stage" collapsable={false} className="flex-1">
          <View
            accessible
            role="img"
            aria-label={props.description}
            className="absolute inset-0"
          />
          {viewport.isReady && (
            <>
              <ScaledPicture
                picture={viewport.picture}
                frame={viewport.frame}
              />
              <MarkLayer
                {...props}
                draggedId={activeDrag?.id}
                labelLayout={labelLayout}
              />
            </>
          )}
        </View>
      </GestureDetector>
      {activeDrag ? (
        <DragPreview
          type={activeDrag.type}
          position={position}
          frame={viewport.frame}
        />
      ) : (
        props.children
      )}
      <Loupe
        viewport={viewport}
        position={position}
        isVisible={isPointDragged}
      />
    </View>
  );
}
