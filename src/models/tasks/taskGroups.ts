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

/** Returns the non-empty groups in display order. "This week" is `today` and the next six days. */
export function groupOpenTasks<Item extends Pick<Task, 'status' | 'dueDate'>>(
  openTasks: readonly Item[],
  today: string,
): {group: TaskGroup; tasks: Item[]}[] {
  const lastDayOfWeek = addInterval(today, 6, 'day');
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
