import {sql} from 'kysely';

import type {Breadcrumb} from '@/models/breadcrumb';
import {groupByKey} from '@/models/collections';
import type {Point} from '@/models/geometry';
import {sortObjects} from '@/models/naturalOrder';
import type {HomeObject, Photo, Region, Zone} from '@/models/rows';

import type {Database} from './schema';
import {findBreadcrumb, listZonePhotos} from './zoneContents';

export interface ZoneWithCover extends Zone {
  /** The file of the zone's first photo. */
  coverPath: string | null;
  objectCount: number;
}

export interface MarkedPhoto extends Photo {
  pins: Point[];
  regions: Region[];
}

export interface ListedObject extends Pick<
  HomeObject,
  'id' | 'name' | 'physicalLabel' | 'kind' | 'emergency'
> {
  pinCount: number;
}

export interface ZoneOverview {
  zone: Zone;
  breadcrumb: Breadcrumb;
  photos: MarkedPhoto[];
  childZones: ZoneWithCover[];
  objects: ListedObject[];
}

/** Lists the zones whose `column` equals `id`, in sibling order. */
export function listZonesWithCovers(
  db: Database,
  column: 'homeId' | 'parentZoneId',
  id: string,
): Promise<ZoneWithCover[]> {
  const coverPath = sql<string | null>`(
    SELECT filePath FROM photos WHERE zoneId = zones.id
    ORDER BY photos.sortIndex, photos.id LIMIT 1
  )`;
  const objectCount = sql<number>`(SELECT count(*) FROM objects WHERE zoneId = zones.id)`;
  return db
    .selectFrom('zones')
    .selectAll()
    .select([coverPath.as('coverPath'), objectCount.as('objectCount')])
    .where(column, '=', id)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

async function listMarkedPhotos(
  db: Database,
  zoneId: string,
): Promise<MarkedPhoto[]> {
  const photos = await listZonePhotos(db, zoneId);
  const photoIds = db
    .selectFrom('photos')
    .select('id')
    .where('zoneId', '=', zoneId);
  const pins = await db
    .selectFrom('pins')
    .select(['photoId', 'x', 'y'])
    .where('photoId', 'in', photoIds)
    .execute();
  const regions = await db
    .selectFrom('regions')
    .selectAll()
    .where('photoId', 'in', photoIds)
    .execute();
  const pinsByPhotoId = groupByKey(pins, pin => pin.photoId);
  const regionsByPhotoId = groupByKey(regions, region => region.photoId);
  return photos.map(photo => ({
    ...photo,
    pins: pinsByPhotoId.get(photo.id) ?? [],
    regions: regionsByPhotoId.get(photo.id) ?? [],
  }));
}

async function listObjectsWithPinCounts(
  db: Database,
  zoneId: string,
): Promise<ListedObject[]> {
  const pinCount = sql<number>`(SELECT count(*) FROM pins WHERE objectId = objects.id)`;
  const objects = await db
    .selectFrom('objects')
    .select(['id', 'name', 'physicalLabel', 'kind', 'emergency'])
    .select(pinCount.as('pinCount'))
    .where('zoneId', '=', zoneId)
    .execute();
  return sortObjects(objects);
}

/** Reads only the rows of `zoneId` and its ancestors, so its cost is independent of the home's size. */
export async function findZoneOverview(
  db: Database,
  zoneId: string,
): Promise<ZoneOverview | null> {
  const breadcrumb = await findBreadcrumb(db, zoneId);
  const zone = breadcrumb?.zones.at(-1);
  if (!breadcrumb || !zone) {
    return null;
  }
  return {
    zone,
    breadcrumb,
    photos: await listMarkedPhotos(db, zoneId),
    childZones: await listZonesWithCovers(db, 'parentZoneId', zoneId),
    objects: await listObjectsWithPinCounts(db, zoneId),
  };
}
