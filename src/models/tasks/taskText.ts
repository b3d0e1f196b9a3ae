import {countDaysBetween, formatCalendarDay} from '../calendarDay';
import {formatCount} from '../displayText';
import type {Task} from '../rows';
import {getInterval, type TaskSchedule} from './recurrence';
import {getLastDayOfWeek} from './taskGroups';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

type DueState = Pick<Task, 'status' | 'dueDate'>;

export function formatRelativeStatus(
  {status, dueDate}: DueState,
  today: string,
): string {
  if (status === 'done') {
    return 'Done';
  }
  const dayCount = countDaysBetween(today, dueDate);
  const dayName = RELATIVE_DAY_NAMES.get(dayCount);
  if (dayName) {
    return `Due ${dayName}`;
  }
  return dayCount < 0 ? `${-dayCount} days overdue` : `Due in ${dayCount} days`;
}

/** Like `formatRelativeStatus`, but gives the date of a task that is due after this week. */
export function formatDueStatus(task: DueState, today: string): string {
  return task.status === 'open' && task.dueDate > getLastDayOfWeek(today)
    ? `Due ${formatCalendarDay(task.dueDate)}`
    : formatRelativeStatus(task, today);
}

/** Returns null for a one-time task. */
export function formatRecurrence(task: TaskSchedule): string | null {
  const interval = getInterval(task);
  if (!interval) {
    return null;
  }
  const {count, unit} = interval;
  return `Every ${count === 1 ? unit : formatCount(count, unit)}`;
}

/** Describes `task` as it stands after a completion. */
export function formatCompletion(
  task: Pick<Task, 'status' | 'dueDate' | 'objectId'>,
): string {
  const summary =
    task.objectId === null
      ? 'Completed.'
      : 'Completed and added to the service log.';
  return task.status === 'open'
    ? `${summary} Next due ${formatCalendarDay(task.dueDate)}.`
    : summary;
}
