import {addInterval} from '../calendarDay';
import type {IntervalUnit, Task} from '../rows';

export type TaskSchedule = Pick<
  Task,
  'type' | 'dueDate' | 'intervalValue' | 'intervalUnit'
>;

export interface Interval {
  count: number;
  unit: IntervalUnit;
}

/** Returns null for a one-time task, even an imported one that carries interval fields. */
export function getInterval({
  type,
  intervalValue,
  intervalUnit,
}: TaskSchedule): Interval | null {
  return type === 'recurring' && intervalValue !== null && intervalUnit !== null
    ? {count: intervalValue, unit: intervalUnit}
    : null;
}

/** Returns the due date after `task` is completed on `today`, or null if it does not recur. */
export function getNextDueDate(
  task: TaskSchedule,
  today: string,
): string | null {
  const interval = getInterval(task);
  if (!interval) {
    return null;
  }
  const scheduledDate = addInterval(
    task.dueDate,
    interval.count,
    interval.unit,
  );
  return scheduledDate < today
    ? addInterval(today, interval.count, interval.unit)
    : scheduledDate;
}
