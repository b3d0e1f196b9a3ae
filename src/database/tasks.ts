import {createId} from '@/models/ids';
import {createSortKey, sortByKey} from '@/models/naturalOrder';
import type {Task} from '@/models/rows';
import {getNextDueDate} from '@/models/tasks/recurrence';

import {findRow, insertRows, updateRow} from './rowQueries';
import type {Database} from './schema';

export interface TaskSummary extends Task {
  homeName: string;
  objectName: string | null;
}

function selectTaskSummaries(db: Database) {
  return db
    .selectFrom('tasks')
    .innerJoin('homes', 'homes.id', 'tasks.homeId')
    .leftJoin('objects', 'objects.id', 'tasks.objectId')
    .selectAll('tasks')
    .select(['homes.name as homeName', 'objects.name as objectName']);
}

/** Lists the tasks of every home by due date, then by title. */
export async function listTasks(db: Database): Promise<TaskSummary[]> {
  return sortByKey(
    await selectTaskSummaries(db).orderBy('tasks.id').execute(),
    task => task.dueDate + createSortKey(task.title),
  );
}

/**
 * Completes the occurrence of a task that is due on `occurrence.dueDate`, and
 * returns the updated task. Returns null if that occurrence is no longer open.
 */
export function completeTask(
  db: Database,
  occurrence: Pick<Task, 'id' | 'dueDate'>,
  today: string,
): Promise<Task | null> {
  return db.transaction().execute(async transaction => {
    const task = await findRow(transaction, 'tasks', occurrence.id);
    if (task?.status !== 'open' || task.dueDate !== occurrence.dueDate) {
      return null;
    }
    const nextDueDate = getNextDueDate(task, today);
    const changes: Partial<Task> =
      nextDueDate === null ? {status: 'done'} : {dueDate: nextDueDate};
    await updateRow(transaction, 'tasks', task.id, changes);
    if (task.objectId !== null) {
      await insertRows(transaction, 'serviceEntries', [
        {
          id: createId(),
          objectId: task.objectId,
          date: today,
          description: task.title,
          performedBy: null,
          cost: null,
        },
      ]);
    }
    return {...task, ...changes};
  });
}
