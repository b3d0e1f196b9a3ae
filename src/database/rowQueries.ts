import {type Kysely, sql} from 'kysely';

import {
  HOME_TABLE_NAMES,
  type HomeRecord,
  type HomeTableName,
} from '@/models/homeRecord';

import type {Database, Tables} from './schema';

type RowTableName = HomeTableName | 'homes';
type SortedTableName = 'zones' | 'photos' | 'checklistItems';

/** Keeps the widest table below SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Kysely cannot resolve columns of a generic table name; the exported signatures supply the types. */
function eraseTableTypes(db: Database) {
  return db as unknown as Kysely<Record<string, Record<string, unknown>>>;
}

export async function findRow<Name extends RowTableName>(
  db: Database,
  table: Name,
  id: string,
): Promise<Tables[Name] | null> {
  const {rows} = await sql<
    Tables[Name]
  >`SELECT * FROM ${sql.table(table)} WHERE id = ${id}`.execute(db);
  return rows[0] ?? null;
}

export async function insertRows<Name extends keyof Tables>(
  db: Database,
  table: Name,
  rows: readonly Tables[Name][],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch: object[] = rows.slice(offset, offset + INSERT_BATCH_SIZE);
    await eraseTableTypes(db).insertInto<string>(table).values(batch).execute();
  }
}

export async function updateRow<Name extends RowTableName>(
  db: Database,
  table: Name,
  id: string,
  changes: Partial<Tables[Name]>,
): Promise<void> {
  await eraseTableTypes(db)
    .updateTable<string>(table)
    .set(changes)
    .where('id', '=', id)
    .execute();
}

/** Foreign keys delete or unlink dependent rows, and triggers release their files. */
export async function deleteRow(
  db: Database,
  table: RowTableName,
  id: string,
): Promise<void> {
  await db.deleteFrom(table).where('id', '=', id).execute();
}

/** Sets each row's `sortIndex` to its index in `orderedIds`, in one statement. */
export async function saveSortOrder(
  db: Database,
  table: SortedTableName,
  orderedIds: readonly string[],
): Promise<void> {
  await sql`
    UPDATE ${sql.table(table)} AS target SET sortIndex = ordered.key
    FROM json_each(${JSON.stringify(orderedIds)}) AS ordered
    WHERE target.id = ordered.value`.execute(db);
}

/** Requires a transaction: a child zone may precede its parent in `record`. */
export async function insertHomeRecord(
  transaction: Database,
  record: HomeRecord,
): Promise<void> {
  await insertRows(transaction, 'homes', [record.home]);
  for (const table of HOME_TABLE_NAMES) {
    await insertRows(transaction, table, record[table]);
  }
}
