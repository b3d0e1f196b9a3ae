import {createSnapshot} from '@/models/checklists/runs';
import {createId} from '@/models/ids';
import type {ChecklistRun} from '@/models/rows';

import {
  type ChecklistContents,
  findChecklistContents,
  listChecklistItems,
} from './checklists';
import {findRow, insertRows, updateRow} from './rowQueries';
import type {Database} from './schema';

export interface RunDetails extends ChecklistContents {
  run: ChecklistRun;
}

export interface ChecklistDetails extends ChecklistContents {
  /** Newest first. */
  runs: ChecklistRun[];
}

function selectRuns(db: Database, checklistId: string) {
  return db
    .selectFrom('checklistRuns')
    .selectAll()
    .where('checklistId', '=', checklistId)
    .orderBy('finishedAt', 'desc')
    .orderBy('startedAt', 'desc')
    .orderBy('id');
}

export async function findChecklistDetails(
  db: Database,
  checklistId: string,
): Promise<ChecklistDetails | null> {
  const contents = await findChecklistContents(db, checklistId);
  return (
    contents && {...contents, runs: await selectRuns(db, checklistId).execute()}
  );
}

export async function findRunDetails(
  db: Database,
  runId: string,
): Promise<RunDetails | null> {
  const run = await findRow(db, 'checklistRuns', runId);
  const contents = run && (await findChecklistContents(db, run.checklistId));
  return run && contents && {...contents, run};
}

/** Returns the id of the checklist's unfinished run, which it creates if there is none. */
export function startOrResumeRun(
  db: Database,
  checklistId: string,
  now: Date,
): Promise<string> {
  return db.transaction().execute(async transaction => {
    const unfinishedRun = await selectRuns(transaction, checklistId)
      .where('finishedAt', 'is', null)
      .executeTakeFirst();
    if (unfinishedRun) {
      return unfinishedRun.id;
    }
    const id = createId();
    await insertRows(transaction, 'checklistRuns', [
      {
        id,
        checklistId,
        startedAt: now.toISOString(),
        finishedAt: null,
        checkedItemIds: [],
        items: null,
      },
    ]);
    return id;
  });
}

/** Does nothing once the run is finished. */
export function toggleRunItem(
  db: Database,
  runId: string,
  itemId: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const run = await findRow(transaction, 'checklistRuns', runId);
    if (run?.finishedAt === null) {
      const checkedItemIds = run.checkedItemIds.includes(itemId)
        ? run.checkedItemIds.filter(id => id !== itemId)
        : [...run.checkedItemIds, itemId];
      await updateRow(transaction, 'checklistRuns', runId, {checkedItemIds});
    }
  });
}

/** Stores a snapshot of the items, so that later edits leave history unchanged. */
export function finishRun(
  db: Database,
  runId: string,
  now: Date,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const run = await findRow(transaction, 'checklistRuns', runId);
    if (run?.finishedAt === null) {
      await updateRow(transaction, 'checklistRuns', runId, {
        finishedAt: now.toISOString(),
        items: createSnapshot(
          run.checkedItemIds,
          await listChecklistItems(transaction, run.checklistId),
        ),
      });
    }
  });
}
