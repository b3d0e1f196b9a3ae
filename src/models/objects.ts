import {formatCounts} from './displayText';
import {foldText} from './foldText';
import {createId} from './ids';
import {
  type HomeObject,
  type ObjectKind,
  objectSchema,
  type ZoneType,
} from './rows';

const DEFAULT_KINDS: Partial<Record<ZoneType, ObjectKind>> = {
  electrical_panel: 'breaker',
  water: 'valve',
};

export function getDefaultObjectKind(zoneType: ZoneType): ObjectKind {
  return DEFAULT_KINDS[zoneType] ?? 'other';
}

export function createObjectRow(
  fields: Pick<HomeObject, 'zoneId' | 'name' | 'kind'> & Partial<HomeObject>,
): HomeObject {
  return objectSchema.parse({id: createId(), ...fields});
}

/** Returns a hint when one of `otherObjects` already has `label`. */
export function getDuplicateLabelHint(
  label: string,
  otherObjects: readonly Pick<HomeObject, 'name' | 'physicalLabel'>[],
): string | undefined {
  const foldedLabel = foldText(label);
  const duplicate = otherObjects.find(
    ({physicalLabel}) =>
      physicalLabel !== null && foldText(physicalLabel) === foldedLabel,
  );
  return (
    duplicate && `“${duplicate.name}” already uses this label in this zone.`
  );
}

/** How many rows of each table reference one object. */
export interface ObjectDependentCounts {
  pins: number;
  arAnchors: number;
  readings: number;
  connections: number;
  documents: number;
  serviceEntries: number;
  tasks: number;
  checklistItems: number;
}

export function describeObjectDeletion(counts: ObjectDependentCounts): string {
  const deletedRows = formatCounts([
    [counts.pins, 'pin'],
    [counts.arAnchors, 'AR label'],
    [counts.readings, 'reading range'],
    [counts.connections, 'connection'],
    [counts.documents, 'document'],
    [counts.serviceEntries, 'service entry', 'service entries'],
  ]);
  const unlinkedRows = formatCounts([
    [counts.tasks, 'task'],
    [counts.checklistItems, 'checklist item'],
  ]);
  return [
    deletedRows && `This also deletes its ${deletedRows}.`,
    unlinkedRows && `Its ${unlinkedRows} will be kept, but unlinked.`,
    'You cannot undo this.',
  ]
    .filter(Boolean)
    .join(' ');
}
