import {createFixedTimeZone} from './fixedTimeZone';

const UTC_OFFSETS_MINUTES = [-720, -660, -480, -210, 0, 60, 330, 765, 840];

function formatDayInZone(instant: Date, timeZone: string) {
  // The Swedish short date format is YYYY-MM-DD.
  return instant.toLocaleDateString('sv-SE', {timeZone});
}

describe.each(UTC_OFFSETS_MINUTES)('at an offset of %i minutes', offset => {
  const timeZone = createFixedTimeZone(offset);

  test('the picker shows the day that it was given', () => {
    const instant = timeZone.getNoonOfDay('2028-02-29');
    expect(formatDayInZone(instant, timeZone.name)).toBe('2028-02-29');
  });

  test('every hour converts to the day that the picker shows', () => {
    for (let hour = 0; hour < 24; hour += 1) {
      const instant = new Date(Date.UTC(2027, 11, 31, hour));
      expect(timeZone.getDayOfInstant(instant)).toBe(
        formatDayInZone(instant, timeZone.name),
      );
    }
  });
});
