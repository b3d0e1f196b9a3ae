import {type RawBuilder, sql} from 'kysely';

import type {Database} from '../schema';

/** An SQL condition on a row of `searchTerms AS term` or of `searchEntries AS entry`. */
export type Condition = RawBuilder<unknown>;

const POSTINGS = sql`searchTerms AS term CROSS JOIN searchPostings ON termId = term.id`;

export function joinConditions(conditions: Condition[]): Condition {
  return conditions.length > 0 ? sql.join(conditions, sql` AND `) : sql`TRUE`;
}

/**
 * Lists the ids of the entries that meet `entryConditions`. Those that meet an
 * earlier one of `orderConditions` come first, and ties are in natural order.
 */
export async function queryEntries(
  db: Database,
  entryConditions: Condition[],
  limit: number,
  orderConditions: Condition[] = [],
): Promise<number[]> {
  const ordering = [
    ...orderConditions.map(condition => sql`(${condition}) DESC`),
    sql`sortKey, id`,
  ];
  const {rows} = await sql<{id: number}>`
    SELECT id FROM searchEntries AS entry WHERE ${joinConditions(entryConditions)}
    ORDER BY ${sql.join(ordering)} LIMIT ${sql.lit(limit)}`.execute(db);
  return rows.map(row => row.id);
}

/**
 * Lists, in natural order, the ids of the entries that have a matching term and
 * meet `entryConditions`. The entry is read in a subquery so that postings stay the
 * innermost join: SQLite then leaves each term at its first posting past `limit`.
 */
export async function queryPostings(
  db: Database,
  termCondition: Condition,
  entryConditions: Condition[],
  limit: number,
): Promise<number[]> {
  const {rows} = await sql<{entryId: number}>`
    SELECT DISTINCT entryId FROM ${POSTINGS}
    WHERE ${termCondition} AND (
      SELECT 1 FROM searchEntries AS entry
      WHERE entry.id = entryId AND ${joinConditions(entryConditions)}
    )
    ORDER BY sortKey, entryId LIMIT ${sql.lit(limit)}`.execute(db);
  return rows.map(row => row.entryId);
}

/** Counts the postings of matching terms, up to `maxCount`. */
export async function countPostings(
  db: Database,
  termCondition: Condition,
  maxCount: number,
): Promise<number> {
  const {rows} = await sql<{postingCount: number}>`
    SELECT count(*) AS postingCount FROM (
      SELECT 1 FROM ${POSTINGS} WHERE ${termCondition} LIMIT ${sql.lit(maxCount)}
    )`.execute(db);
  return rows[0]?.postingCount ?? 0;
}

/** Keeps the order of `entryIds`. */
export async function listObjectIds(
  db: Database,
  entryIds: readonly number[],
): Promise<string[]> {
  const {rows} = await sql<{objectId: string}>`
    SELECT objectId FROM json_each(${JSON.stringify(entryIds)}) AS ids
    CROSS JOIN searchEntries AS entry ON entry.id = ids.value
    ORDER BY ids.key`.execute(db);
  return rows.map(row => row.objectId);
}
