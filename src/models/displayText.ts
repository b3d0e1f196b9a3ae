import {formatDecimal} from './decimalText';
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

/** Joins `items` as "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Lists the counts that are not zero: "2 pins and 1 document". Empty if all are zero. */
export function formatCounts(
  counts: readonly Parameters<typeof formatCount>[],
): string {
  return formatList(
    counts.filter(([count]) => count > 0).map(entry => formatCount(...entry)),
  );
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
