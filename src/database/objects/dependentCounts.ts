import {sql} from 'kysely';

import type {ObjectDependentCounts} from '@/models/objects';

import type {Database} from '../schema';

/** Counts the rows that deleting `objectId` removes or unlinks. */
export function countObjectDependents(
  db: Database,
  objectId: string,
): Promise<ObjectDependentCounts> {
  const selectCount = <Name extends keyof ObjectDependentCounts>(
    table: Name,
    condition = sql`objectId = ${objectId}`,
  ) =>
    sql<number>`(SELECT count(*) FROM ${sql.table(table)} WHERE ${condition})`.as(
      table,
    );
  return db
    .selectNoFrom([
      selectCount('pins'),
      selectCount('arAnchors'),
      selectCount('readings'),
      selectCount(
        'connections',
        sql`fromObjectId = ${objectId} OR toObjectId = ${objectId}`,
      ),
      selectCount('documents'),
      selectCount('serviceEntries'),
      selectCount('tasks'),
      selectCount('checklistItems'),
    ])
    .executeTakeFirstOrThrow();
}
