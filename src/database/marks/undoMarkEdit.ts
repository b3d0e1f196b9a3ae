import {sql} from 'kysely';

import type {Point} from '@/models/geometry';
import type {HomeTableName} from '@/models/homeRecord';
import type {Mark, MarkEdit} from '@/models/photoEditor/marks';

import {deleteRow, findRow} from '../rowQueries';
import type {Database} from '../schema';
import {insertMark, MARK_TABLES, moveMark, TARGET_TABLES} from './markWrites';

/**
 * `targetKept`: the mark is gone, but the object or zone created with it has
 * gained data. `obsolete`: a change on another screen left nothing to undo.
 */
export type UndoOutcome = 'undone' | 'targetKept' | 'obsolete';

/** Every table and column that refers to the target of a mark. */
export const TARGET_REFERENCES: Record<
  Mark['type'],
  [HomeTableName, string][]
> = {
  pin: [
    ['pins', 'objectId'],
    ['arAnchors', 'objectId'],
    ['readings', 'objectId'],
    ['connections', 'fromObjectId'],
    ['connections', 'toObjectId'],
    ['documents', 'objectId'],
    ['serviceEntries', 'objectId'],
    ['tasks', 'objectId'],
    ['checklistItems', 'objectId'],
  ],
  region: [
    ['zones', 'parentZoneId'],
    ['photos', 'zoneId'],
    ['regions', 'childZoneId'],
    ['objects', 'zoneId'],
    ['arAnchors', 'zoneId'],
  ],
};

async function isTargetReferenced(db: Database, {type, target}: Mark) {
  const selections = TARGET_REFERENCES[type].map(
    ([table, column]) =>
      sql`SELECT 1 FROM ${sql.table(table)} WHERE ${sql.ref(column)} = ${target.id}`,
  );
  const {rows} =
    await sql`${sql.join(selections, sql` UNION ALL `)} LIMIT 1`.execute(db);
  return rows.length > 0;
}

async function deleteUnusedTarget(
  db: Database,
  mark: Mark,
): Promise<UndoOutcome> {
  const table = TARGET_TABLES[mark.type];
  const storedTarget: Record<string, unknown> | null = await findRow(
    db,
    table,
    mark.target.id,
  );
  const isEdited = Object.entries(mark.target).some(
    ([column, value]) => storedTarget?.[column] !== value,
  );
  if (isEdited || (await isTargetReferenced(db, mark))) {
    return 'targetKept';
  }
  await deleteRow(db, table, mark.target.id);
  return 'undone';
}

/** Moving a target removes its marks, and an object has at most one pin on a photo. */
async function canRestoreMark(db: Database, mark: Mark): Promise<boolean> {
  if (!(await findRow(db, 'photos', mark.photoId))) {
    return false;
  }
  if (mark.type === 'region') {
    const zone = await findRow(db, 'zones', mark.target.id);
    return zone?.parentZoneId === mark.target.parentZoneId;
  }
  const object = await findRow(db, 'objects', mark.target.id);
  const otherPin = await db
    .selectFrom('pins')
    .select('id')
    .where('objectId', '=', mark.target.id)
    .where('photoId', '=', mark.photoId)
    .executeTakeFirst();
  return object?.zoneId === mark.target.zoneId && !otherPin;
}

/** Replace photo moves marks too, and their earlier bounds do not match the new picture. */
async function isStoredAt(db: Database, mark: Mark, {x, y}: Point) {
  const row = await findRow(db, MARK_TABLES[mark.type], mark.id);
  return row?.x === x && row.y === y;
}

async function canUndoEdit(db: Database, edit: MarkEdit): Promise<boolean> {
  const {mark} = edit;
  switch (edit.action) {
    case 'add':
      return (await findRow(db, MARK_TABLES[mark.type], mark.id)) !== null;
    case 'move':
      return isStoredAt(db, mark, edit.newBounds);
    case 'remove':
      return canRestoreMark(db, mark);
  }
}

/** Reverts `edit` without losing anything entered since. Requires a transaction. */
export async function undoMarkEdit(
  transaction: Database,
  edit: MarkEdit,
): Promise<UndoOutcome> {
  const {mark} = edit;
  if (!(await canUndoEdit(transaction, edit))) {
    return 'obsolete';
  }
  switch (edit.action) {
    case 'add':
      await deleteRow(transaction, MARK_TABLES[mark.type], mark.id);
      return edit.isTargetNew
        ? deleteUnusedTarget(transaction, mark)
        : 'undone';
    case 'move':
      await moveMark(transaction, mark, mark.bounds);
      return 'undone';
    case 'remove':
      await insertMark(transaction, mark);
      return 'undone';
  }
}
