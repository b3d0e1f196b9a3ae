const HOUR_MS = 3_600_000;

/**
 * A time zone with a constant, whole-hour offset. The date picker exchanges
 * instants, and in such a zone JavaScript and UIKit read the same day from one,
 * even if the phone's zone changes while the app is running.
 */
export function createFixedTimeZone(utcOffsetMinutes: number) {
  const offsetHours = Math.round(utcOffsetMinutes / 60);
  const offsetMs = offsetHours * HOUR_MS;
  return {
    // IANA inverts the sign in these names: UTC-8 is Etc/GMT+8.
    name: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
    getNoonOfDay: (day: string) =>
      new Date(Date.parse(`${day}T12:00:00Z`) - offsetMs),
    getDayOfInstant: (instant: Date) =>
      new Date(instant.getTime() + offsetMs).toISOString().slice(0, 10),
  };
}
