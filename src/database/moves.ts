import {sql} from 'kysely';

import {UserFacingError} from '@/models/errors';
import type {ObjectPlacementCounts} from '@/models/removalText';
import type {Zone} from '@/models/rows';
import {findMoveRefusal} from '@/models/zoneTree';

import {updateRow} from './rowQueries';
import type {Database} from './schema';
import {listHomeZones} from './zoneContents';
import {getNextZoneSortIndex} from './zones';

function selectParentRegionIds(db: Database, zone: Zone) {
  return db
    .selectFrom('regions')
    .innerJoin('photos', 'photos.id', 'regions.photoId')
    .select('regions.id')
    .where('regions.childZoneId', '=', zone.id)
    .where('photos.zoneId', '=', zone.parentZoneId);
}

/** Counts the regions of `zone` on its parent's photos, which a move deletes. */
export async function countParentRegions(
  db: Database,
  zone: Zone,
): Promise<number> {
  return (await selectParentRegionIds(db, zone).execute()).length;
}

/** Makes `zoneId` the last child of `parentZoneId` (null: the top level). Rejects a cycle or excess depth. */
export function moveZone(
  db: Database,
  zoneId: string,
  parentZoneId: string | null,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const zone = await transaction
      .selectFrom('zones')
      .selectAll()
      .where('id', '=', zoneId)
      .executeTakeFirstOrThrow();
    if (zone.parentZoneId === parentZoneId) {
      return;
    }
    const {homeId} = zone;
    const homeZones = await listHomeZones(transaction, homeId);
    const refusal = findMoveRefusal(homeZones, zone, parentZoneId);
    if (refusal) {
      throw new UserFacingError(refusal);
    }
    await transaction
      .deleteFrom('regions')
      .where('id', 'in', selectParentRegionIds(transaction, zone))
      .execute();
    await updateRow(transaction, 'zones', zoneId, {
      parentZoneId,
      sortIndex: await getNextZoneSortIndex(transaction, {
        homeId,
        parentZoneId,
      }),
    });
  });
}

export function countObjectPlacements(
  db: Database,
  objectId: string,
): Promise<ObjectPlacementCounts> {
  return db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM pins WHERE objectId = ${objectId})`.as(
        'pinCount',
      ),
      sql<number>`(SELECT count(*) FROM arAnchors WHERE objectId = ${objectId})`.as(
        'anchorCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** Moves `objectId` to another zone of its home, and deletes its pins and AR anchors. */
export function moveObject(
  db: Database,
  objectId: string,
  zoneId: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const object = await transaction
      .selectFrom('objects')
      .innerJoin('zones as source', 'source.id', 'objects.zoneId')
      .innerJoin('zones as target', 'target.homeId', 'source.homeId')
      .select('objects.zoneId')
      .where('objects.id', '=', objectId)
      .where('target.id', '=', zoneId)
      .executeTakeFirst();
    if (!object) {
      throw new Error(
        `Zone ${zoneId} is not in the home of object ${objectId}`,
      );
    }
    if (object.zoneId === zoneId) {
      return;
    }
    for (const table of ['pins', 'arAnchors'] as const) {
      await transaction
        .deleteFrom(table)
        .where('objectId', '=', objectId)
        .execute();
    }
    await updateRow(transaction, 'objects', objectId, {zoneId});
  });
}
