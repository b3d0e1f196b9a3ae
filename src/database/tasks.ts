import {createId} from '@/models/ids';
import {createSortKey, sortByKey} from '@/models/naturalOrder';
import type {HomeObject, Task} from '@/models/rows';
import {getNextDueDate} from '@/models/tasks/recurrence';
import {
  MAX_REMINDER_COUNT,
  type ReminderTask,
} from '@/models/tasks/reminderRules';
import type {TaskFields} from '@/models/tasks/taskForm';

import {findRow, insertRows, updateRow} from './rowQueries';
import type {Database} from './schema';

export interface TaskSummary extends Task {
  objectName: string | null;
}

export interface TaskDetails {
  task: Task;
  object: HomeObject | null;
}

function selectTaskSummaries(db: Database) {
  return db
    .selectFrom('tasks')
    .leftJoin('objects', 'objects.id', 'tasks.objectId')
    .selectAll('tasks')
    .select('objects.name as objectName');
}

/** Lists the tasks of every home by due date, then by title. */
export async function listTasks(db: Database): Promise<TaskSummary[]> {
  return sortByKey(
    await selectTaskSummaries(db).orderBy('tasks.id').execute(),
    task => task.dueDate + createSortKey(task.title),
  );
}

/** Lists the nearest open tasks that are due on or after `firstDay`, as many as can have a reminder. */
export function listReminderTasks(
  db: Database,
  firstDay: string,
): Promise<ReminderTask[]> {
  return selectTaskSummaries(db)
    .innerJoin('homes', 'homes.id', 'tasks.homeId')
    .select('homes.name as homeName')
    .where('status', '=', 'open')
    .where('dueDate', '>=', firstDay)
    .orderBy('dueDate')
    .orderBy('tasks.id')
    .limit(MAX_REMINDER_COUNT)
    .execute();
}

export async function findTaskDetails(
  db: Database,
  taskId: string,
): Promise<TaskDetails | null> {
  const task = await findRow(db, 'tasks', taskId);
  if (!task) {
    return null;
  }
  const object =
    task.objectId === null ? null : await findRow(db, 'objects', task.objectId);
  return {task, object};
}

/** Returns what the task form starts from: a stored task, an object and its home, or nothing. */
export async function findTaskDraft(
  db: Database,
  {taskId, objectId}: {taskId?: string; objectId?: string},
): Promise<{task: Partial<Task>; object: HomeObject | null} | null> {
  if (taskId !== undefined) {
    return findTaskDetails(db, taskId);
  }
  if (objectId === undefined) {
    return {task: {}, object: null};
  }
  const object = await findRow(db, 'objects', objectId);
  const zone = object && (await findRow(db, 'zones', object.zoneId));
  return zone && {task: {homeId: zone.homeId}, object};
}

export async function createTask(
  db: Database,
  fields: TaskFields,
): Promise<void> {
  await insertRows(db, 'tasks', [
    {...fields, id: createId(), status: 'open', notifyId: null},
  ]);
}

/** A recurring task is always open, so making a done task recur reopens it. */
export function updateTask(
  db: Database,
  taskId: string,
  fields: TaskFields,
): Promise<void> {
  return updateRow(
    db,
    'tasks',
    taskId,
    fields.type === 'recurring' ? {...fields, status: 'open'} : fields,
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
