import type {Breadcrumb} from '@/models/breadcrumb';
import {groupByKey} from '@/models/collections';
import {sortObjects} from '@/models/naturalOrder';
import type {HomeObject, Zone} from '@/models/rows';
import {flattenZoneTree} from '@/models/zoneTree';

import {findRow} from './rowQueries';
import type {Database} from './schema';
import {findBreadcrumb, listHomeZones} from './zoneContents';

export interface PrintSection {
  /** The zones from below the printed zone down to this section's; empty for the printed zone. */
  zones: Zone[];
  /** In natural order, and never empty. */
  objects: HomeObject[];
}

export interface PrintContent {
  /** The name of the printed zone or object. */
  name: string;
  breadcrumb: Breadcrumb;
  sections: PrintSection[];
}

async function readObjectContent(
  db: Database,
  objectId: string,
): Promise<PrintContent | null> {
  const object = await findRow(db, 'objects', objectId);
  const breadcrumb = object && (await findBreadcrumb(db, object.zoneId));
  if (!object || !breadcrumb) {
    return null;
  }
  return {
    name: object.name,
    breadcrumb,
    sections: [{zones: [], objects: [object]}],
  };
}

async function readZoneContent(
  db: Database,
  zoneId: string,
): Promise<PrintContent | null> {
  const breadcrumb = await findBreadcrumb(db, zoneId);
  const rootZone = breadcrumb?.zones.at(-1);
  if (!breadcrumb || !rootZone) {
    return null;
  }
  const homeZones = await listHomeZones(db, rootZone.homeId);
  const tree = [
    {zone: rootZone, depth: 0},
    ...flattenZoneTree(homeZones, zoneId),
  ];
  const objects = await db
    .selectFrom('objects')
    .selectAll()
    .where(
      'zoneId',
      'in',
      tree.map(({zone}) => zone.id),
    )
    .execute();
  const objectsByZoneId = groupByKey(
    sortObjects(objects),
    object => object.zoneId,
  );

  const sections: PrintSection[] = [];
  let zonePath: Zone[] = [];
  for (const {zone, depth} of tree) {
    zonePath = [...zonePath.slice(0, depth), zone];
    const zoneObjects = objectsByZoneId.get(zone.id);
    if (zoneObjects) {
      sections.push({zones: zonePath.slice(1), objects: zoneObjects});
    }
  }
  return {name: rootZone.name, breadcrumb, sections};
}

/** Reads one object, or a zone with all of its descendants. Returns null if it does not exist. */
export function readPrintContent(
  db: Database,
  target: {objectId: string} | {zoneId: string},
): Promise<PrintContent | null> {
  return 'objectId' in target
    ? readObjectContent(db, target.objectId)
    : readZoneContent(db, target.zoneId);
}
