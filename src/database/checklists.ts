import {sql} from 'kysely';

import type {ChecklistFields} from '@/models/checklists/checklistForm';
import {sortNaturally} from '@/models/naturalOrder';
import type {Checklist, ChecklistItem, HomeObject} from '@/models/rows';

import {findRow, insertRows} from './rowQueries';
import type {Database} from './schema';

export interface ChecklistSummary extends Checklist {
  itemCount: number;
  unfinishedRunCount: number;
  lastFinishedAt: string | null;
}

export interface LinkedItem extends ChecklistItem {
  object: HomeObject | null;
}

export interface ChecklistContents {
  checklist: Checklist;
  items: LinkedItem[];
}

export async function listChecklists(
  db: Database,
): Promise<ChecklistSummary[]> {
  const {rows} = await sql<ChecklistSummary>`
    SELECT
      checklists.*,
      (SELECT count(*) FROM checklistItems WHERE checklistId = checklists.id) AS itemCount,
      count(runs.id) - count(runs.finishedAt) AS unfinishedRunCount,
      max(runs.finishedAt) AS lastFinishedAt
    FROM checklists LEFT JOIN checklistRuns AS runs ON runs.checklistId = checklists.id
    GROUP BY checklists.id`.execute(db);
  return sortNaturally(rows, checklist => checklist.title);
}

export function listChecklistItems(
  db: Database,
  checklistId: string,
): Promise<ChecklistItem[]> {
  return db
    .selectFrom('checklistItems')
    .selectAll()
    .where('checklistId', '=', checklistId)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

export async function findChecklistContents(
  db: Database,
  checklistId: string,
): Promise<ChecklistContents | null> {
  const [checklist, items, objects] = await Promise.all([
    findRow(db, 'checklists', checklistId),
    listChecklistItems(db, checklistId),
    db
      .selectFrom('checklistItems')
      .innerJoin('objects', 'objects.id', 'checklistItems.objectId')
      .selectAll('objects')
      .where('checklistId', '=', checklistId)
      .execute(),
  ]);
  const objectsById = new Map<string | null, HomeObject>(
    objects.map(object => [object.id, object]),
  );
  return (
    checklist && {
      checklist,
      items: items.map(item => ({
        ...item,
        object: objectsById.get(item.objectId) ?? null,
      })),
    }
  );
}

/** Creates or replaces a checklist. Items keep their ids, so an unfinished run keeps its ticks. */
export function saveChecklist(
  db: Database,
  checklistId: string,
  {items, ...fields}: ChecklistFields,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    await transaction
      .insertInto('checklists')
      .values({id: checklistId, ...fields})
      .onConflict(conflict => conflict.column('id').doUpdateSet(fields))
      .execute();
    await transaction
      .deleteFrom('checklistItems')
      .where('checklistId', '=', checklistId)
      .execute();
    await insertRows(
      transaction,
      'checklistItems',
      items.map((item, sortIndex) => ({...item, checklistId, sortIndex})),
    );
  });
}
