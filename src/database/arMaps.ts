import {sortObjects} from '@/models/naturalOrder';
import type {ArAnchor, HomeObject, Zone} from '@/models/rows';

import {findRow, insertRows, updateRow} from './rowQueries';
import type {Database} from './schema';

export interface ArZone {
  zone: Zone;
  /** The zone's objects, and any other that an imported package anchored in it. */
  objects: HomeObject[];
  anchors: ArAnchor[];
}

export async function findArZone(
  db: Database,
  zoneId: string,
): Promise<ArZone | null> {
  const zone = await findRow(db, 'zones', zoneId);
  if (!zone) {
    return null;
  }
  const zoneAnchors = db.selectFrom('arAnchors').where('zoneId', '=', zoneId);
  const objects = await db
    .selectFrom('objects')
    .selectAll()
    .where(eb =>
      eb('zoneId', '=', zoneId).or('id', 'in', zoneAnchors.select('objectId')),
    )
    .execute();
  const anchors = await zoneAnchors.selectAll().execute();
  return {zone, objects: sortObjects(objects), anchors};
}

/** Returns the id of a zone whose map has an anchor for `object`, or else of the object's own zone. */
export async function findArSearchZoneId(
  db: Database,
  object: Pick<HomeObject, 'id' | 'zoneId'>,
): Promise<string> {
  const anchor = await db
    .selectFrom('arAnchors')
    .innerJoin('zones', 'zones.id', 'arAnchors.zoneId')
    .select('zoneId')
    .where('objectId', '=', object.id)
    .where('arMapFile', 'is not', null)
    .executeTakeFirst();
  return anchor?.zoneId ?? object.zoneId;
}

/** Requires a transaction: an anchor is meaningful only in the map that it was placed in. */
export async function replaceArMapRows(
  transaction: Database,
  zoneId: string,
  arMapFile: string,
  anchors: readonly ArAnchor[],
): Promise<void> {
  await transaction
    .deleteFrom('arAnchors')
    .where('zoneId', '=', zoneId)
    .execute();
  await insertRows(transaction, 'arAnchors', anchors);
  await updateRow(transaction, 'zones', zoneId, {arMapFile});
}
