/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import {
  addInterval,
  countDaysBetween,
  formatCalendarDay,
  getCalendarDay,
} from '../calendarDay';
import {calendarDaySchema} from '../fields';
import {INTERVAL_UNITS} from '../rows';
import {getNextDueDate} from './recurrence';
import {getFirstReminderDay, getReminderTime} from './reminderRules';
import {groupOpenTasks} from './taskGroups';
import {formatDueStatus} from './taskText';

declare function setTimeZone(timeZone: string): void;

function createRecurringTask(dueDate, intervalValue, intervalUnit) {
  return {type: 'recurring' as const, dueDate, intervalValue, intervalUnit};
}

function getUtcOffsetHours(instant) {
  return -new Date(instant).getTimezoneOffset() / 60;
}

const DAYS_OF_2027 = Array.from({length: 365}, (_, index) =>
  new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
);

// Santiago changes its clocks at midnight, so one of its days has no 00:00.
describe.each([
  ['Pacific/Kiritimati', 14, 14],
  ['Pacific/Pago_Pago', -11, -11],
  ['Pacific/Auckland', 13, 12],
  ['America/Los_Angeles', -8, -7],
  ['America/Santiago', -3, -4],
])('in %s', (timeZone, januaryOffset, julyOffset) => {
  beforeAll(() => setTimeZone(timeZone));

  test('the time zone is in effect', () => {
    expect(['2027-01-15', '2027-07-15'].map(getUtcOffsetHours)).toEqual([
      januaryOffset,
      julyOffset,
    ]);
  });

  test.each([
    [1, 'month', '2027-01-31', '2027-01-31', '2027-02-28'],
    [1, 'month', '2028-01-31', '2028-01-31', '2028-02-29'],
    [1, 'month', '2027-04-01', '2027-03-31', '2027-05-01'],
    [1, 'year', '2027-01-01', '2027-02-08', '2028-01-01'],
    [1, 'week', '2027-03-01', '2027-03-20', '2027-03-27'],
    [1, 'week', '2027-03-01', '2027-03-08', '2027-03-08'],
    [1, 'week', '2027-03-01', '2027-03-09', '2027-03-16'],
    [1, 'year', '2028-02-29', '2028-02-29', '2029-02-28'],
    [3, 'month', '2026-01-15', '2027-08-31', '2027-11-30'],
    [99, 'day', '2027-09-01', '2027-09-01', '2027-12-09'],
    [99, 'year', '9990-01-01', '2027-01-01', '9999-12-31'],
  ])(
    'every %i %s, due %s and done %s, is next due %s',
    (count, unit, dueDate, today, expected) => {
      expect(
        getNextDueDate(createRecurringTask(dueDate, count, unit), today),
      ).toBe(expected);
    },
  );

  test('adding days reaches each day of the year once', () => {
    expect(
      DAYS_OF_2027.map((_, index) => addInterval('2027-01-01', index, 'day')),
    ).toEqual(DAYS_OF_2027);
  });

  test('day counts are exact all year', () => {
    expect(
      DAYS_OF_2027.map(day => countDaysBetween('2027-01-01', day)),
    ).toEqual([...DAYS_OF_2027.keys()]);
  });

  test('a reminder is at 09:00 local time on each day of the year', () => {
    const localTimes = DAYS_OF_2027.map(day =>
      new Date(getReminderTime(day)).toLocaleString('sv-SE', {timeZone}),
    );
    expect(localTimes).toEqual(DAYS_OF_2027.map(day => `${day} 09:00:00`));
  });

  test.each(['00:00', '23:59'])('%s belongs to the local day', time => {
    expect(getCalendarDay(new Date(`2027-01-31T${time}`))).toBe('2027-01-31');
  });

  test('a stored day is shown unchanged', () => {
    expect(['2027-01-01', '2027-09-05'].map(formatCalendarDay)).toEqual([
      '1 Jan 2027',
      '5 Sep 2027',
    ]);
  });

  test.each([
    ['08:59:59', '2027-03-14'],
    ['09:00:00', '2027-03-15'],
  ])('at %s on 14 March the first reminder is on %s', (time, expected) => {
    expect(getFirstReminderDay(new Date(`2027-03-14T${time}`))).toBe(expected);
  });

  test('this week is today and the next six days', () => {
    const tasks = ['2027-03-09', '2027-03-10', '2027-03-16', '2027-03-17'].map(
      dueDate => ({
        dueDate,
        status: 'open' as const,
      }),
    );
    expect(groupOpenTasks(tasks, '2027-03-10')).toEqual([
      {group: 'overdue', tasks: [tasks[0]]},
      {group: 'thisWeek', tasks: [tasks[1], tasks[2]]},
      {group: 'later', tasks: [tasks[3]]},
    ]);
  });
});

test.each([
  ['2027-03-08', '2 days overdue'],
  ['2027-03-09', 'Due yesterday'],
  ['2027-03-10', 'Due today'],
  ['2027-03-11', 'Due tomorrow'],
  ['2027-03-16', 'Due in 6 days'],
  ['2027-03-17', 'Due 17 Mar 2027'],
])('on 10 March a task due %s reads "%s"', (dueDate, expected) => {
  expect(formatDueStatus({status: 'open', dueDate}, '2027-03-10')).toBe(
    expected,
  );
});

test('the next due date is a real day, after the old one and never overdue', () => {
  const anyDay = fc.constantFrom(...DAYS_OF_2027);
  fc.assert(
    fc.property(
      anyDay,
      anyDay,
      fc.integer({min: 1, max: 99}),
      fc.constantFrom(...INTERVAL_UNITS),
      (dueDate, today, count, unit) => {
        const nextDueDate = calendarDaySchema.parse(
          getNextDueDate(createRecurringTask(dueDate, count, unit), today),
        );
        return nextDueDate > dueDate && nextDueDate >= today;
      },
    ),
    {seed: 1},
  );
});
