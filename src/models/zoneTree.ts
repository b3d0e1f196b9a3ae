import {MAX_ZONE_DEPTH} from './breadcrumb';
import {groupByKey} from './collections';
import type {Zone} from './rows';

export interface ZoneTreeEntry<Row extends Zone = Zone> {
  zone: Row;
  /** 1 for a direct child of the root of the listing. */
  depth: number;
}

const DEPTH_RULE = `Zones nest up to ${MAX_ZONE_DEPTH} levels deep.`;

/** Lists the descendants of `rootZoneId` (null: the home) depth first, keeping sibling order. */
export function flattenZoneTree<Row extends Zone>(
  zones: readonly Row[],
  rootZoneId: string | null = null,
): ZoneTreeEntry<Row>[] {
  const childrenByParentId = groupByKey(zones, zone => zone.parentZoneId);

  function listDescendants(
    parentZoneId: string | null,
    depth: number,
  ): ZoneTreeEntry<Row>[] {
    const children = childrenByParentId.get(parentZoneId) ?? [];
    return children.flatMap(zone => [
      {zone, depth},
      ...listDescendants(zone.id, depth + 1),
    ]);
  }

  return listDescendants(rootZoneId, 1);
}

/** Lists the zones from the top level down to `zoneId` inclusive. Empty if it is not in `homeZones`. */
export function listZonePath(
  homeZones: readonly Zone[],
  zoneId: string | null,
): Zone[] {
  const zone = homeZones.find(({id}) => id === zoneId);
  return zone ? [...listZonePath(homeZones, zone.parentZoneId), zone] : [];
}

/**
 * Returns the user-facing reason why the last of `parentPath` (top level first)
 * cannot have a child zone, or null if it can.
 */
export function findChildZoneRefusal(
  parentPath: readonly Zone[],
): string | null {
  const deepestZone = parentPath[MAX_ZONE_DEPTH - 1];
  return deepestZone
    ? `${DEPTH_RULE} “${deepestZone.name}” is already at level ${MAX_ZONE_DEPTH}, so it cannot hold another zone.`
    : null;
}

/**
 * Returns the user-facing reason why `zone` cannot move under `parentZoneId`
 * (null: the top level), or null if it can. `homeZones` holds every zone of its home.
 */
export function findMoveRefusal(
  homeZones: readonly Zone[],
  zone: Zone,
  parentZoneId: string | null,
): string | null {
  if (parentZoneId === null) {
    return null;
  }
  if (parentZoneId === zone.id) {
    return 'A zone cannot be moved under itself. Choose another zone.';
  }
  const parentPath = listZonePath(homeZones, parentZoneId);
  const parent = parentPath.at(-1);
  if (!parent) {
    return 'That zone is not in this home. Choose another zone.';
  }
  const descendants = flattenZoneTree(homeZones, zone.id);
  if (descendants.some(entry => entry.zone.id === parentZoneId)) {
    return `A zone cannot be moved under its own child zones. “${parent.name}” is inside “${zone.name}”.`;
  }
  const descendantDepth = descendants.reduce(
    (maxDepth, entry) => Math.max(maxDepth, entry.depth),
    0,
  );
  const resultingDepth = parentPath.length + 1 + descendantDepth;
  return resultingDepth > MAX_ZONE_DEPTH
    ? `${DEPTH_RULE} Moving “${zone.name}” under “${parent.name}” would make ${resultingDepth}. Choose a zone higher up.`
    : null;
}
