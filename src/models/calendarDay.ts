import dayjs from 'dayjs';

/** Returns the local calendar day of `instant` as `YYYY-MM-DD`. */
export function getCalendarDay(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function formatCalendarDay(day: string): string {
  return dayjs(day).format('D MMM YYYY');
}
