import {sql} from 'kysely';

import {UserFacingError} from '@/models/errors';
import {createId} from '@/models/ids';
import type {ZoneContentCounts} from '@/models/removalText';
import {type Zone, zoneSchema} from '@/models/rows';
import {findChildZoneRefusal} from '@/models/zoneTree';

import {insertRows} from './rowQueries';
import type {Database} from './schema';
import {findBreadcrumb} from './zoneContents';

/** Returns the `sortIndex` that sorts a zone after its siblings. */
export async function getNextZoneSortIndex(
  db: Database,
  {homeId, parentZoneId}: Pick<Zone, 'homeId' | 'parentZoneId'>,
): Promise<number> {
  const {sortIndex} = await db
    .selectFrom('zones')
    .select(sql<number>`coalesce(max(sortIndex) + 1, 0)`.as('sortIndex'))
    .where('homeId', '=', homeId)
    .where('parentZoneId', 'is', parentZoneId)
    .executeTakeFirstOrThrow();
  return sortIndex;
}

/** Inserts a zone after its siblings. `db` may be a transaction. Rejects past the depth limit. */
export async function createZone(
  db: Database,
  fields: Pick<Zone, 'homeId' | 'parentZoneId' | 'name' | 'type'>,
): Promise<Zone> {
  if (fields.parentZoneId !== null) {
    const breadcrumb = await findBreadcrumb(db, fields.parentZoneId);
    if (breadcrumb?.home.id !== fields.homeId) {
      throw new Error(
        `parentZoneId ${fields.parentZoneId} is not a zone of home ${fields.homeId}`,
      );
    }
    const refusal = findChildZoneRefusal(breadcrumb.zones);
    if (refusal) {
      throw new UserFacingError(refusal);
    }
  }
  const zone = zoneSchema.parse({
    id: createId(),
    ...fields,
    sortIndex: await getNextZoneSortIndex(db, fields),
  });
  await insertRows(db, 'zones', [zone]);
  return zone;
}

/** Counts the rows in the subtree of `zoneId`, which are deleted with it. */
export async function countZoneContents(
  db: Database,
  zoneId: string,
): Promise<ZoneContentCounts> {
  const counts = sql<ZoneContentCounts>`(
    WITH RECURSIVE
      zoneIds (id) AS (
        SELECT ${zoneId}
        UNION ALL
        SELECT zones.id FROM zoneIds JOIN zones ON zones.parentZoneId = zoneIds.id
      ),
      objectIds AS (SELECT id FROM objects WHERE zoneId IN zoneIds)
    SELECT
      (SELECT count(*) - 1 FROM zoneIds) AS childZoneCount,
      (SELECT count(*) FROM photos WHERE zoneId IN zoneIds) AS photoCount,
      (SELECT count(*) FROM objectIds) AS objectCount,
      (SELECT count(*) FROM documents WHERE objectId IN objectIds) AS documentCount,
      (SELECT count(*) FROM serviceEntries WHERE objectId IN objectIds) AS serviceEntryCount
  )`;
  return db
    .selectFrom(counts.as('counts'))
    .selectAll()
    .executeTakeFirstOrThrow();
}
