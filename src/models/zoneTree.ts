import {groupByKey} from './collections';
import type {Zone} from './rows';

export interface ZoneTreeEntry {
  zone: Zone;
  /** 1 for a direct child of the root of the listing. */
  depth: number;
}

/** Lists the descendants of `rootZoneId` (null: the home) depth first, keeping sibling order. */
export function flattenZoneTree(
  zones: readonly Zone[],
  rootZoneId: string | null = null,
): ZoneTreeEntry[] {
  const childrenByParentId = groupByKey(zones, zone => zone.parentZoneId);

  function listDescendants(
    parentZoneId: string | null,
    depth: number,
  ): ZoneTreeEntry[] {
    const children = childrenByParentId.get(parentZoneId) ?? [];
    return children.flatMap(zone => [
      {zone, depth},
      ...listDescendants(zone.id, depth + 1),
    ]);
  }

  return listDescendants(rootZoneId, 1);
}
