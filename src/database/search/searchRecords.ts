import {sql} from 'kysely';

import {foldText} from '@/models/foldText';
import type {SearchResponse} from '@/models/search/results';
import {listWords} from '@/models/search/searchText';

import type {Database} from '../schema';
import {
  type Condition,
  joinConditions,
  listObjectIds,
  queryEntries,
} from './indexQueries';
import {rankEntries} from './rankEntries';
import {listObjectResults, listZoneResults} from './resultRows';
import {updateSearchIndex} from './updateSearchIndex';

export const SEARCH_PAGE_SIZE = 50;

export interface ObjectScope {
  homeId: string;
  excludedIds?: readonly string[];
}

export interface SearchRequest {
  query: string;
  limit?: number;
  /** With a scope no zones are listed, and an empty query lists all of its objects. */
  scope?: ObjectScope;
}

function createScopeConditions({
  homeId,
  excludedIds = [],
}: ObjectScope): Condition[] {
  return [
    sql`EXISTS (
      SELECT 1 FROM objects CROSS JOIN zones ON zones.id = zoneId
      WHERE objects.id = entry.objectId AND homeId = ${homeId})`,
    sql`entry.objectId NOT IN (SELECT value FROM json_each(${JSON.stringify(excludedIds)}))`,
  ];
}

async function findObjectIds(
  db: Database,
  foldedQuery: string,
  scope: ObjectScope | undefined,
  limit: number,
): Promise<string[]> {
  const scopeConditions = scope ? createScopeConditions(scope) : [];
  const entryIds =
    foldedQuery === ''
      ? await queryEntries(db, scopeConditions, limit)
      : await rankEntries(db, {foldedQuery, scopeConditions, limit});
  return listObjectIds(db, entryIds);
}

async function findZoneIds(
  db: Database,
  foldedQuery: string,
  limit: number,
): Promise<string[]> {
  const conditions = listWords(foldedQuery).map(
    word => sql`instr(name, ${word})`,
  );
  const {rows} = await sql<{zoneId: string}>`
    SELECT zoneId FROM searchZones WHERE ${joinConditions(conditions)}
    ORDER BY sortKey, zoneId LIMIT ${sql.lit(limit)}`.execute(db);
  return rows.map(row => row.zoneId);
}

export async function searchRecords(
  db: Database,
  {query, limit = SEARCH_PAGE_SIZE, scope}: SearchRequest,
): Promise<SearchResponse> {
  const foldedQuery = foldText(query);
  if (foldedQuery === '' && !scope) {
    return {foldedQuery, results: [], hasMore: false, isIndexCurrent: true};
  }
  // Rows are still queued only if the app was killed or the disk filled after a write.
  const isIndexCurrent = await updateSearchIndex(db);
  // One extra result shows whether more follow.
  const fetchCount = limit + 1;
  const results = await db.transaction().execute(async transaction => {
    const objectIds = await findObjectIds(
      transaction,
      foldedQuery,
      scope,
      fetchCount,
    );
    const zoneCount = scope ? 0 : fetchCount - objectIds.length;
    const zoneIds =
      zoneCount > 0
        ? await findZoneIds(transaction, foldedQuery, zoneCount)
        : [];
    return [
      ...(await listObjectResults(transaction, objectIds)),
      ...(await listZoneResults(transaction, zoneIds)),
    ];
  });
  return {
    foldedQuery,
    results: results.slice(0, limit),
    hasMore: results.length > limit,
    isIndexCurrent,
  };
}
