import {sql} from 'kysely';

import {UserFacingError} from '@/models/errors';
import {createId} from '@/models/ids';
import {sortObjects} from '@/models/naturalOrder';
import type {Connection, HomeObject} from '@/models/rows';

import {insertRows} from '../rowQueries';
import type {Database} from '../schema';

/** The object at the other end of a connection. */
export interface ConnectedObject extends HomeObject {
  zoneName: string;
  connectionId: string;
  connectionNote: string | null;
}

/** Lists the connections of `objectId` in both directions. */
export async function listConnections(
  db: Database,
  objectId: string,
): Promise<ConnectedObject[]> {
  const {rows} = await sql<ConnectedObject>`
    SELECT objects.*, zones.name AS zoneName,
      connections.id AS connectionId, connections.note AS connectionNote
    FROM connections
    JOIN objects ON objects.id = iif(fromObjectId = ${objectId}, toObjectId, fromObjectId)
    JOIN zones ON zones.id = objects.zoneId
    WHERE fromObjectId = ${objectId} OR toObjectId = ${objectId}`.execute(db);
  return sortObjects(rows);
}

export async function createConnection(
  db: Database,
  fields: Omit<Connection, 'id'>,
): Promise<void> {
  const [first, second] = await db
    .selectFrom('objects')
    .innerJoin('zones', 'zones.id', 'objects.zoneId')
    .select('zones.homeId')
    .where('objects.id', 'in', [fields.fromObjectId, fields.toObjectId])
    .execute();
  if (!first || first.homeId !== second?.homeId) {
    throw new UserFacingError('Choose another object in the same home.');
  }
  await insertRows(db, 'connections', [{id: createId(), ...fields}]);
}
