import {countDaysBetween, formatCalendarDay} from '../calendarDay';
import {formatCount} from '../displayText';
import type {Task} from '../rows';
import {getInterval, type TaskSchedule} from './recurrence';

const MAX_RELATIVE_DAY_COUNT = 6;
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function formatDueStatus(
  {status, dueDate}: Pick<Task, 'status' | 'dueDate'>,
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
  if (dayCount < 0) {
    return `${-dayCount} days overdue`;
  }
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `Due in ${dayCount} days`
    : `Due ${formatCalendarDay(dueDate)}`;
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
