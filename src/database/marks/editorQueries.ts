import {createPinBounds, type Mark} from '@/models/photoEditor/marks';

import {findRow} from '../rowQueries';
import type {Database} from '../schema';
import {
  findBreadcrumb,
  listChildZones,
  listZoneObjects,
  listZonePhotos,
} from '../zoneContents';

/** Returns the zone that owns `photoId`, with its contents, or null if the photo does not exist. */
export async function findEditedZone(db: Database, photoId: string) {
  const photo = await findRow(db, 'photos', photoId);
  const breadcrumb = photo && (await findBreadcrumb(db, photo.zoneId));
  const zone = breadcrumb?.zones.at(-1);
  if (!photo || !breadcrumb || !zone) {
    return null;
  }
  return {
    zone,
    breadcrumb,
    initialPhoto: photo,
    photos: await listZonePhotos(db, zone.id),
    objects: await listZoneObjects(db, zone.id),
    childZones: await listChildZones(db, zone.id),
  };
}

export type EditedZone = NonNullable<
  Awaited<ReturnType<typeof findEditedZone>>
>;

/** Lists the regions, then the pins, on every photo of `zoneId`, oldest first. A target may belong to any zone. */
export async function listZoneMarks(
  db: Database,
  zoneId: string,
): Promise<Mark[]> {
  const photoIds = db
    .selectFrom('photos')
    .select('photos.id')
    .where('photos.zoneId', '=', zoneId);
  const regions = await db
    .selectFrom('regions')
    .innerJoin('zones', 'zones.id', 'childZoneId')
    .selectAll('zones')
    .select(['regions.id as markId', 'photoId', 'x', 'y', 'w', 'h'])
    .where('photoId', 'in', photoIds)
    .orderBy(db.dynamic.ref('regions.rowid'))
    .execute();
  const pins = await db
    .selectFrom('pins')
    .innerJoin('objects', 'objects.id', 'objectId')
    .selectAll('objects')
    .select(['pins.id as markId', 'photoId', 'x', 'y'])
    .where('photoId', 'in', photoIds)
    .orderBy(db.dynamic.ref('pins.rowid'))
    .execute();
  return [
    ...regions.map(({markId, photoId, x, y, w, h, ...target}): Mark => ({
      id: markId,
      type: 'region',
      photoId,
      bounds: {x, y, w, h},
      target,
    })),
    ...pins.map(({markId, photoId, x, y, ...target}): Mark => ({
      id: markId,
      type: 'pin',
      photoId,
      bounds: createPinBounds({x, y}),
      target,
    })),
  ];
}

/** Returns the marks on `photoId`, or null if the photo does not exist. */
export async function findPhotoMarks(
  db: Database,
  photoId: string,
): Promise<Mark[] | null> {
  const photo = await findRow(db, 'photos', photoId);
  const zoneMarks = photo && (await listZoneMarks(db, photo.zoneId));
  return zoneMarks?.filter(mark => mark.photoId === photoId) ?? null;
}
