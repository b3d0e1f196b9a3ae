import dayjs from 'dayjs';

import {addInterval, getCalendarDay} from '../calendarDay';
import type {Task} from '../rows';

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_REMINDER_COUNT = 60;
const REMINDER_TIME = '09:00';

export interface ReminderTask extends Pick<Task, 'id' | 'title' | 'dueDate'> {
  homeName: string;
  objectName: string | null;
}

/** Returns 09:00 on `day` in the current time zone, as epoch milliseconds. */
export function getReminderTime(day: string): number {
  return dayjs(`${day} ${REMINDER_TIME}`).valueOf();
}

/** Returns the first day whose reminder time is after `now`. */
export function getFirstReminderDay(now: Date): string {
  const today = getCalendarDay(now);
  return getReminderTime(today) > now.getTime()
    ? today
    : addInterval(today, 1, 'day');
}

export function formatReminderBody({
  homeName,
  objectName,
}: ReminderTask): string {
  return ['Due today', objectName, homeName].filter(Boolean).join(' · ');
}
