import {useMemo, useState} from 'react';

import type {EditedZone} from '@/database/marks/editorQueries';
import type {Point, Rect} from '@/models/geometry';
import {
  createPinMark,
  createRegionMark,
  type Mark,
  type MarkShape,
} from '@/models/photoEditor/marks';
import type {HomeObject, Zone} from '@/models/rows';
import {findChildZoneRefusal} from '@/models/zoneTree';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {useMarkHistory} from './useMarkHistory';
import {usePinSeries} from './usePinSeries';
import {useRegionPrompt} from './useRegionPrompt';

/** A tool edits one type of mark. */
export type Tool = Mark['type'];

export interface EditorRequest {
  editedZone: EditedZone;
  /** The next pin is for this object, without a prompt. */
  objectToPin: HomeObject | undefined;
  /** The next region is for this zone, without a prompt. */
  zoneToMark: Zone | undefined;
}

export function usePhotoEditor(request: EditorRequest) {
  const {editedZone, objectToPin, zoneToMark} = request;
  const {zone, photos, initialPhoto} = editedZone;
  const navigation = useAppNavigation();
  const [photoId, setPhotoId] = useState(initialPhoto.id);
  const [tool, setTool] = useState<Tool>(zoneToMark ? 'region' : 'pin');
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const photo = photos.find(({id}) => id === photoId) ?? initialPhoto;
  const photoIndex = photos.findIndex(({id}) => id === photo.id);
  const history = useMarkHistory(zone.id);
  const series = usePinSeries(zone, photo.id, history);
  const regionPrompt = useRegionPrompt(editedZone, photo.id, history);
  const marks = useMemo(
    () => history.marks.filter(mark => mark.photoId === photo.id),
    [history.marks, photo.id],
  );
  // While something is being placed, saved marks ignore touches.
  const isPlacing = series.isActive || Boolean(objectToPin ?? zoneToMark);
  const editableShapes = useMemo(() => {
    if (series.draft) {
      return [series.draft];
    }
    return isPlacing ? [] : marks.filter(mark => mark.type === tool);
  }, [series.draft, isPlacing, marks, tool]);

  function clearRequest() {
    navigation.setParams({objectIdToPin: undefined, zoneIdToMark: undefined});
  }

  function selectTool(newTool: Tool) {
    if (newTool !== tool) {
      clearRequest();
      setSelectedId(null);
      setTool(newTool);
    }
  }

  function stepPhoto(step: number) {
    setPhotoId((photos[photoIndex + step] ?? photo).id);
    setSelectedId(null);
  }

  /** Moves the target's mark if it already has one on this photo. */
  function saveRequestedMark(mark: Mark) {
    const oldMark = marks.find(({target}) => target.id === mark.target.id);
    clearRequest();
    void history.commitEdit(
      oldMark
        ? {action: 'move', mark: oldMark, newBounds: mark.bounds}
        : {action: 'add', mark, isTargetNew: false},
    );
  }

  function placePin(position: Point) {
    if (objectToPin) {
      saveRequestedMark(createPinMark(photo.id, objectToPin, position));
    } else {
      series.placeDraft(position);
    }
  }

  function placeRegion(bounds: Rect) {
    if (zoneToMark) {
      saveRequestedMark(createRegionMark(photo.id, zoneToMark, bounds));
    } else {
      void regionPrompt.promptForZone(bounds);
    }
  }

  function dropShape({id, type, bounds}: MarkShape) {
    const mark = marks.find(candidate => candidate.id === id);
    if (mark) {
      void history.commitEdit({action: 'move', mark, newBounds: bounds});
    } else if (type === 'pin') {
      placePin(bounds);
    } else {
      placeRegion(bounds);
    }
  }

  function removeMark(mark: Mark) {
    setSelectedId(null);
    return history.commitEdit({action: 'remove', mark});
  }

  function undoLastStep() {
    const edit = history.undoableEdits.at(-1);
    setSelectedId(null);
    if (series.draft) {
      series.removeDraft();
    } else if (edit) {
      setPhotoId(edit.mark.photoId);
      void history.undoEdit(edit);
      series.revertEntry(edit);
    }
  }

  return {
    ...request,
    photo,
    photoIndex,
    tool,
    marks,
    zoneMarks: history.marks,
    editableShapes,
    draft: series.draft ?? regionPrompt.draft,
    selectedMark: marks.find(mark => mark.id === selectedId),
    regionRefusal: findChildZoneRefusal(editedZone.breadcrumb.zones),
    canUndo: series.draft !== null || history.undoableEdits.length > 0,
    series,
    selectMark: setSelectedId,
    selectTool,
    stepPhoto,
    placePin,
    placeRegion,
    dropShape,
    removeMark,
    undoLastStep,
  };
}

export type EditorState = ReturnType<typeof usePhotoEditor>;
