import type {ArAnchor, HomeObject} from '../rows';
import type {Matrix4} from './types';

export type Placement = Pick<ArAnchor, 'objectId' | 'transform'>;

export interface ArLabel {
  object: HomeObject;
  transform: Matrix4;
}

/** Returns one label for each placed object, in the order of `objects`. An object's last placement wins. */
export function createLabels(
  objects: readonly HomeObject[],
  placements: readonly Placement[],
): ArLabel[] {
  const transforms = new Map(
    placements.map(({objectId, transform}) => [objectId, transform]),
  );
  return objects.flatMap(object => {
    const transform = transforms.get(object.id);
    return transform ? [{object, transform}] : [];
  });
}

/** Returns the first unplaced object after `currentId`, wrapping around. */
export function findNextUnplacedObject(
  objects: readonly HomeObject[],
  placements: readonly Placement[],
  currentId?: string,
): HomeObject | undefined {
  const placedIds = new Set(placements.map(({objectId}) => objectId));
  const startIndex = objects.findIndex(({id}) => id === currentId) + 1;
  const candidates = [
    ...objects.slice(startIndex),
    ...objects.slice(0, startIndex),
  ];
  return candidates.find(({id}) => id !== currentId && !placedIds.has(id));
}
