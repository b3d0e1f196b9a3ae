import {type RawBuilder, sql} from 'kysely';

import {type AnyRow, createRecord} from '@/models/handoff/references';
import {
  HOME_TABLE_NAMES,
  type HomeRecord,
  type HomeRows,
  type HomeTableName,
} from '@/models/homeRecord';
import type {Home} from '@/models/rows';

import {listHomes} from './homes';
import type {Database} from './schema';

/** The foreign key through which each table's rows belong to a home. */
const OWNERS: {
  [Name in HomeTableName]: [keyof HomeRows[Name], HomeTableName | 'homes'];
} = {
  zones: ['homeId', 'homes'],
  photos: ['zoneId', 'zones'],
  regions: ['childZoneId', 'zones'],
  objects: ['zoneId', 'zones'],
  pins: ['objectId', 'objects'],
  arAnchors: ['zoneId', 'zones'],
  readings: ['objectId', 'objects'],
  connections: ['fromObjectId', 'objects'],
  documents: ['objectId', 'objects'],
  serviceEntries: ['objectId', 'objects'],
  tasks: ['homeId', 'homes'],
  checklists: ['homeId', 'homes'],
  checklistItems: ['checklistId', 'checklists'],
  checklistRuns: ['checklistId', 'checklists'],
};

function createHomeFilter(
  table: HomeTableName,
  homeId: string,
): RawBuilder<unknown> {
  const [column, ownerTable] = OWNERS[table];
  return ownerTable === 'homes'
    ? sql`${sql.ref(column)} = ${homeId}`
    : sql`${sql.ref(column)} IN (
        SELECT id FROM ${sql.table(ownerTable)} WHERE ${createHomeFilter(ownerTable, homeId)})`;
}

async function readHomeRecord(
  transaction: Database,
  home: Home,
): Promise<HomeRecord> {
  const rowsByTable = new Map<HomeTableName, AnyRow[]>();
  for (const table of HOME_TABLE_NAMES) {
    // Insertion order breaks ties in lists, so an export preserves it.
    const {rows} = await sql<AnyRow>`
      SELECT * FROM ${sql.table(table)}
      WHERE ${createHomeFilter(table, home.id)} ORDER BY rowid`.execute(
      transaction,
    );
    rowsByTable.set(table, rows);
  }
  return createRecord(home, table => rowsByTable.get(table) ?? []);
}

/** Reads the home with `homeId`, or every home without it, as one consistent snapshot. */
export function readHomeRecords(
  db: Database,
  homeId?: string,
): Promise<HomeRecord[]> {
  return db.transaction().execute(async transaction => {
    const records = [];
    for (const home of await listHomes(transaction)) {
      if (homeId === undefined || home.id === homeId) {
        records.push(await readHomeRecord(transaction, home));
      }
    }
    return records;
  });
}
