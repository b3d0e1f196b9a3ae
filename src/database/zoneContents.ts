import {sql} from 'kysely';

import type {Breadcrumb} from '@/models/breadcrumb';
import {sortObjects} from '@/models/naturalOrder';
import type {HomeObject, Photo, Zone} from '@/models/rows';

import {findRow} from './rowQueries';
import type {Database} from './schema';

/** Returns the home and zones down to `zoneId` inclusive, or null if the zone does not exist. */
export async function findBreadcrumb(
  db: Database,
  zoneId: string,
): Promise<Breadcrumb | null> {
  const {rows: zones} = await sql<Zone>`
    WITH RECURSIVE ancestors (id, distance) AS (
      SELECT ${zoneId}, 0
      UNION ALL
      SELECT parentZoneId, distance + 1 FROM ancestors JOIN zones USING (id)
    )
    SELECT zones.* FROM ancestors CROSS JOIN zones USING (id) ORDER BY distance DESC`.execute(
    db,
  );
  const home = zones[0] && (await findRow(db, 'homes', zones[0].homeId));
  return home ? {home, zones} : null;
}

export function listHomeZones(db: Database, homeId: string): Promise<Zone[]> {
  return db
    .selectFrom('zones')
    .selectAll()
    .where('homeId', '=', homeId)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

export function listChildZones(db: Database, zoneId: string): Promise<Zone[]> {
  return db
    .selectFrom('zones')
    .selectAll()
    .where('parentZoneId', '=', zoneId)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

export function listZonePhotos(db: Database, zoneId: string): Promise<Photo[]> {
  return db
    .selectFrom('photos')
    .selectAll()
    .where('zoneId', '=', zoneId)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

export async function listZoneObjects(
  db: Database,
  zoneId: string,
): Promise<HomeObject[]> {
  return sortObjects(
    await db
      .selectFrom('objects')
      .selectAll()
      .where('zoneId', '=', zoneId)
      .execute(),
  );
}
