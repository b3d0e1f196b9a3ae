import {sql} from 'kysely';

import {foldText} from '@/models/foldText';
import {createSortKey} from '@/models/naturalOrder';
import {
  createSearchEntry,
  listFieldTerms,
  type SearchableObject,
  type TermField,
} from '@/models/search/searchEntry';

import {insertRows} from '../rowQueries';
import type {Database, Tables} from '../schema';

const TERM_FIELDS: TermField[] = ['label', 'primaryText', 'secondaryText'];

/** Bounds the memory that a large import needs. */
const BATCH_SIZE = 2000;
const QUEUED_IDS = sql<string>`(SELECT id FROM searchQueue ORDER BY id LIMIT ${sql.lit(BATCH_SIZE)})`;

async function indexQueuedZones(db: Database) {
  const zones = await db
    .selectFrom('zones')
    .select(['id', 'name'])
    .where('id', 'in', QUEUED_IDS)
    .execute();
  await db
    .deleteFrom('searchZones')
    .where('zoneId', 'in', QUEUED_IDS)
    .execute();
  await insertRows(
    db,
    'searchZones',
    zones.map(({id, name}) => ({
      zoneId: id,
      sortKey: createSortKey(name),
      name: foldText(name),
    })),
  );
}

async function insertPostings(
  db: Database,
  entries: readonly Tables['searchEntries'][],
  field: TermField,
) {
  const entryIdsByTerm = new Map<string, number[]>();
  for (const entry of entries) {
    for (const term of listFieldTerms(entry, field)) {
      const entryIds = entryIdsByTerm.get(term) ?? [];
      entryIds.push(entry.id);
      entryIdsByTerm.set(term, entryIds);
    }
  }
  const pairs = sql`json_each(${JSON.stringify([...entryIdsByTerm])}) AS pair`;
  await sql`
    INSERT OR IGNORE INTO searchTerms (field, text)
    SELECT ${field}, pair.value ->> 0 FROM ${pairs}`.execute(db);
  await sql`
    INSERT INTO searchPostings (termId, sortKey, entryId)
    SELECT term.id, entry.sortKey, entry.id FROM ${pairs}
    CROSS JOIN searchTerms AS term ON term.field = ${field} AND term.text = pair.value ->> 0
    CROSS JOIN json_each(pair.value, '$[1]') AS entryId
    CROSS JOIN searchEntries AS entry ON entry.id = entryId.value`.execute(db);
}

async function indexQueuedObjects(db: Database) {
  const {rows: objects} = await sql<SearchableObject>`
    SELECT objects.id, objects.name, physicalLabel, model, purpose, locationNote, zones.name AS zoneName
    FROM objects CROSS JOIN zones ON zones.id = zoneId
    WHERE objects.id IN ${QUEUED_IDS}`.execute(db);
  await db
    .deleteFrom('searchEntries')
    .where('objectId', 'in', QUEUED_IDS)
    .execute();
  const {nextId} = await db
    .selectFrom('searchEntries')
    .select(sql<number>`coalesce(max(id), 0) + 1`.as('nextId'))
    .executeTakeFirstOrThrow();
  const entries = objects.map((object, index) => ({
    id: nextId + index,
    ...createSearchEntry(object),
  }));
  await insertRows(db, 'searchEntries', entries);
  for (const field of TERM_FIELDS) {
    await insertPostings(db, entries, field);
  }
}

async function hasQueuedRows(db: Database): Promise<boolean> {
  const {rows} = await sql`SELECT 1 FROM searchQueue LIMIT 1`.execute(db);
  return rows.length > 0;
}

/**
 * Indexes the rows that triggers have queued, and resolves with whether the
 * index is up to date. Never rejects: after a failure the rows stay queued.
 */
export async function updateSearchIndex(db: Database): Promise<boolean> {
  try {
    while (await hasQueuedRows(db)) {
      await db.transaction().execute(async transaction => {
        await indexQueuedZones(transaction);
        await indexQueuedObjects(transaction);
        await transaction
          .deleteFrom('searchQueue')
          .where('id', 'in', QUEUED_IDS)
          .execute();
      });
    }
    return true;
  } catch {
    return false;
  }
}
