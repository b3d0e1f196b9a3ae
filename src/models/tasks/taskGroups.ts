import {addInterval} from '../calendarDay';
import {groupByKey} from '../collections';
import type {Task} from '../rows';

const TASK_GROUPS = ['overdue', 'thisWeek', 'later'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

export function isTaskOverdue(
  task: Pick<Task, 'status' | 'dueDate'>,
  today: string,
): boolean {
  return task.status === 'open' && task.dueDate < today;
}

/** The week is a rolling seven days from `today`, not a calendar week. */
export function getLastDayOfWeek(today: string): string {
  return addInterval(today, 6, 'day');
}

/** Returns the non-empty groups in display order. */
export function groupOpenTasks<Item extends Pick<Task, 'status' | 'dueDate'>>(
  openTasks: readonly Item[],
  today: string,
): {group: TaskGroup; tasks: Item[]}[] {
  const lastDayOfWeek = getLastDayOfWeek(today);
  const tasksByGroup = groupByKey(openTasks, (task): TaskGroup => {
    if (isTaskOverdue(task, today)) {
      return 'overdue';
    }
    return task.dueDate <= lastDayOfWeek ? 'thisWeek' : 'later';
  });
  return TASK_GROUPS.flatMap(group => {
    const tasks = tasksByGroup.get(group);
    return tasks ? [{group, tasks}] : [];
  });
}
