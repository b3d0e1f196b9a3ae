import type {Breadcrumb} from '@/models/breadcrumb';
import {buildPathSteps, type PathStep} from '@/models/path/pathSteps';
import type {HomeObject, Pin} from '@/models/rows';

import {findRow} from './rowQueries';
import type {Database} from './schema';
import {findBreadcrumb} from './zoneContents';

export interface ObjectPath {
  object: HomeObject;
  /** Down to the object's own zone. */
  breadcrumb: Breadcrumb;
  /** The steps to each photo that the object is pinned on, best first. Never empty. */
  stepsByAngle: PathStep[][];
}

async function loadSteps(
  db: Database,
  {zones}: Breadcrumb,
  pin: Pin | null,
): Promise<PathStep[]> {
  const zoneIds = zones.map(zone => zone.id);
  const photos = await db
    .selectFrom('photos')
    .selectAll()
    .where('zoneId', 'in', zoneIds)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
  const regions = await db
    .selectFrom('regions')
    .selectAll()
    .where('childZoneId', 'in', zoneIds)
    .execute();
  return buildPathSteps({zones, photos, regions, pin});
}

/** An imported object may be pinned in other zones too; pins in its own zone come first. */
export function listPins(db: Database, object: HomeObject) {
  return db
    .selectFrom('pins')
    .innerJoin('photos', 'photos.id', 'pins.photoId')
    .selectAll('pins')
    .select('photos.zoneId')
    .where('objectId', '=', object.id)
    .orderBy(
      expression => expression('photos.zoneId', '=', object.zoneId),
      'desc',
    )
    .orderBy('photos.sortIndex')
    .orderBy('photos.id')
    .execute();
}

export async function findObjectPath(
  db: Database,
  objectId: string,
): Promise<ObjectPath | null> {
  const object = await findRow(db, 'objects', objectId);
  const breadcrumb = object && (await findBreadcrumb(db, object.zoneId));
  if (!object || !breadcrumb) {
    return null;
  }
  const stepsByAngle: PathStep[][] = [];
  for (const {zoneId, ...pin} of await listPins(db, object)) {
    const pinBreadcrumb =
      zoneId === object.zoneId ? breadcrumb : await findBreadcrumb(db, zoneId);
    if (pinBreadcrumb) {
      stepsByAngle.push(await loadSteps(db, pinBreadcrumb, pin));
    }
  }
  if (stepsByAngle.length === 0) {
    stepsByAngle.push(await loadSteps(db, breadcrumb, null));
  }
  return {object, breadcrumb, stepsByAngle};
}
