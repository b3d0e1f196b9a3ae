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
