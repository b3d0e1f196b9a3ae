import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type {IntervalUnit} from './rows';

dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
/** Later days have five-digit years, which neither validate nor sort as text. */
const MAX_DAY = '9999-12-31';

/** Returns the local calendar day of `instant` as `YYYY-MM-DD`. */
export function getCalendarDay(instant: Date | string): string {
  return dayjs(instant).format(DAY_FORMAT);
}

export function formatCalendarDay(day: string): string {
  return dayjs(day).format('D MMM YYYY');
}

/** Formats the local day and time of `instant`. */
export function formatInstant(instant: Date | string): string {
  return dayjs(instant).format('D MMM YYYY, HH:mm');
}

/** Month and year steps clamp to the month's last day. Uses UTC, where every day has 24 hours. */
export function addInterval(
  day: string,
  count: number,
  unit: IntervalUnit,
): string {
  const result = dayjs.utc(day).add(count, unit);
  return result.isAfter(dayjs.utc(MAX_DAY))
    ? MAX_DAY
    : result.format(DAY_FORMAT);
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return dayjs.utc(endDay).diff(dayjs.utc(startDay), 'day');
}
