import {useState} from 'react';

import {
  createLabels,
  findNextUnplacedObject,
  type Placement,
} from '@/models/ar/labels';
import type {HomeObject} from '@/models/rows';

/** The labels of a recording, and the object that the next tap places. Nothing is stored. */
export function usePlacementDraft(
  objects: readonly HomeObject[],
  savedPlacements: readonly Placement[],
  initialObjectId: string | undefined,
) {
  const [newPlacements, setNewPlacements] = useState<Placement[]>([]);
  const placements = [...savedPlacements, ...newPlacements];
  const [selectedId, setSelectedId] = useState(
    () => initialObjectId ?? findNextUnplacedObject(objects, placements)?.id,
  );

  return {
    labels: createLabels(objects, placements),
    hasChanges: newPlacements.length > 0,
    selectedObject: objects.find(({id}) => id === selectedId),
    selectObject: setSelectedId,
    addPlacement(placement: Placement) {
      setNewPlacements([...newPlacements, placement]);
      setSelectedId(
        findNextUnplacedObject(objects, placements, placement.objectId)?.id,
      );
    },
    undoPlacement() {
      setSelectedId(newPlacements.at(-1)?.objectId);
      setNewPlacements(newPlacements.slice(0, -1));
    },
  };
}

export type PlacementDraft = ReturnType<typeof usePlacementDraft>;
