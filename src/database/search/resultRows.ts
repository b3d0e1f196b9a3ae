import {sql} from 'kysely';

import {MAX_ZONE_DEPTH} from '@/models/breadcrumb';
import {sortObjects} from '@/models/naturalOrder';
import type {HomeObject} from '@/models/rows';
import type {ObjectResult, ZoneResult} from '@/models/search/results';

import type {Database} from '../schema';

const LEVELS = Array.from({length: MAX_ZONE_DEPTH}, (_, index) => index);

/** Joins the home and the ancestors of `zone0`. A recursive query for each row takes twice as long. */
const LOCATION_JOINS = sql.raw(
  [
    'CROSS JOIN homes ON homes.id = zone0.homeId',
    ...LEVELS.slice(1).map(
      level =>
        `LEFT JOIN zones AS zone${level} ON zone${level}.id = zone${level - 1}.parentZoneId`,
    ),
  ].join(' '),
);

/** The names from `zone0` up to the home, with null for each absent level. */
const LOCATION = sql.raw(
  `json_array(${LEVELS.map(level => `zone${level}.name`).join()}, homes.name) AS location`,
);

function parseLocation(location: string): string[] {
  const names = JSON.parse(location) as (string | null)[];
  return names.filter(name => name !== null).reverse();
}

/** Keeps the order of `objectIds`, and skips ids that no longer exist. */
export async function listObjectResults(
  db: Database,
  objectIds: readonly string[],
): Promise<ObjectResult[]> {
  if (objectIds.length === 0) {
    return [];
  }
  const {rows} = await sql<ObjectResult['object'] & {location: string}>`
    SELECT objects.id, objects.name, physicalLabel, kind, emergency, model,
      purpose, locationNote, ${LOCATION}
    FROM json_each(${JSON.stringify(objectIds)}) AS ids
    CROSS JOIN objects ON objects.id = ids.value
    CROSS JOIN zones AS zone0 ON zone0.id = zoneId ${LOCATION_JOINS}
    ORDER BY ids.key`.execute(db);
  return rows.map(object => ({
    object,
    locationNames: parseLocation(object.location),
  }));
}

/** Keeps the order of `zoneIds`. */
export async function listZoneResults(
  db: Database,
  zoneIds: readonly string[],
): Promise<ZoneResult[]> {
  if (zoneIds.length === 0) {
    return [];
  }
  const {rows} = await sql<ZoneResult['zone'] & {location: string}>`
    SELECT zone0.id, zone0.name, zone0.type, ${LOCATION}
    FROM json_each(${JSON.stringify(zoneIds)}) AS ids
    CROSS JOIN zones AS zone0 ON zone0.id = ids.value ${LOCATION_JOINS}
    ORDER BY ids.key`.execute(db);
  return rows.map(zone => ({
    zone,
    locationNames: parseLocation(zone.location).slice(0, -1),
  }));
}

/** Lists the emergency shutoffs of one home, or of all homes, in natural order. */
export async function listEmergencyShutoffs(
  db: Database,
  homeId?: string,
): Promise<ObjectResult[]> {
  const {rows} = await sql<Pick<HomeObject, 'id' | 'name' | 'physicalLabel'>>`
    SELECT objects.id, objects.name, physicalLabel
    FROM objects CROSS JOIN zones ON zones.id = zoneId
    WHERE emergency = 1 AND homeId = coalesce(${homeId ?? null}, homeId)`.execute(
    db,
  );
  return listObjectResults(
    db,
    sortObjects(rows).map(object => object.id),
  );
}
