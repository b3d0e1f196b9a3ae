import {useCallback} from 'react';

import {MarkPopover} from '@/components/photoCanvas/MarkPopover';
import {PhotoCanvas} from '@/components/photoCanvas/PhotoCanvas';
import type {PhotoViewport} from '@/components/photoCanvas/usePhotoViewport';
import type {Point} from '@/models/geometry';
import {createDefaultRegionBounds} from '@/models/photoEditor/markDrag';
import type {Mark} from '@/models/photoEditor/marks';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {EditorState} from '../hooks/usePhotoEditor';

interface EditorCanvasProps {
  editor: EditorState;
  viewport: PhotoViewport;
}

export function EditorCanvas({editor, viewport}: EditorCanvasProps) {
  const navigation = useAppNavigation();
  const {tool, series, selectedMark} = editor;
  const {zone, photos} = editor.editedZone;
  const canDrawRegion = tool === 'region' && !editor.regionRefusal;
  const canSwipe = photos.length > 1 && !series.isActive;

  const openZone = useCallback(
    (zoneId: string) => navigation.push('ZoneDetail', {zoneId}),
    [navigation],
  );

  function openTarget({type, target}: Mark) {
    editor.selectMark(null);
    if (type === 'pin') {
      navigation.push('ObjectDetail', {objectId: target.id});
    } else {
      openZone(target.id);
    }
  }

  function handleTapPhoto(fraction: Point) {
    if (tool === 'pin') {
      editor.placePin(fraction);
    } else if (canDrawRegion && !selectedMark) {
      editor.placeRegion(
        createDefaultRegionBounds(fraction, viewport.restingFrame),
      );
    }
  }

  return (
    <PhotoCanvas
      description={`${zone.name}, photo ${editor.photoIndex + 1} of ${photos.length}`}
      viewport={viewport}
      marks={editor.marks}
      draft={editor.draft}
      editableShapes={editor.editableShapes}
      selectedId={selectedMark?.id ?? null}
      canDrawRegion={canDrawRegion}
      isTapImmediate={series.isActive}
      onSelect={editor.selectMark}
      onTapPhoto={handleTapPhoto}
      onDrop={editor.dropShape}
      onOpenZone={series.isActive || editor.objectToPin ? undefined : openZone}
      onSwipe={canSwipe ? editor.stepPhoto : undefined}>
      {selectedMark && (
        <MarkPopover
          key={selectedMark.id}
          mark={selectedMark}
          viewport={viewport}
          onOpen={() => openTarget(selectedMark)}
          onRemove={() => editor.removeMark(selectedMark)}
          onClose={() => editor.selectMark(null)}
        />
      )}
    </PhotoCanvas>
  );
}
