import type {ObjectKind, Reading, ZoneType} from './rows';

export const ZONE_TYPE_NAMES: Record<ZoneType, string> = {
  electrical_panel: 'Electrical panel',
  utility_room: 'Utility room',
  water: 'Water',
  hvac: 'HVAC',
  cabinet: 'Cabinet',
  other: 'Other',
};

export const OBJECT_KIND_NAMES: Record<ObjectKind, string> = {
  breaker: 'Breaker',
  valve: 'Valve',
  filter: 'Filter',
  sensor: 'Sensor',
  pump: 'Pump',
  boiler: 'Boiler',
  safety_device: 'Safety device',
  other: 'Other',
};

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatDecimal(
  value: number | string,
  decimalMark: string,
): string {
  return String(value).replace('.', decimalMark);
}

export function formatReadingRange(
  {min, max, unit}: Pick<Reading, 'min' | 'max' | 'unit'>,
  decimalMark: string,
): string {
  const formatValue = (value: number) =>
    `${formatDecimal(value, decimalMark)} ${unit}`.trim();
  if (min === null) {
    return max === null ? 'No range set' : `Up to ${formatValue(max)}`;
  }
  if (max === null) {
    return `At least ${formatValue(min)}`;
  }
  return min === max
    ? formatValue(max)
    : `${formatDecimal(min, decimalMark)} to ${formatValue(max)}`;
}
