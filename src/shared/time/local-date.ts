/** A calendar date with no zone, `YYYY-MM-DD`. Strings of this form sort chronologically. */
export type LocalDate = string;

const DAY_MS = 86_400_000;

function toLocalDate(utcMidnightMs: number): LocalDate {
  return new Date(utcMidnightMs).toISOString().slice(0, 10);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(Date.parse(localDate) + dayCount * DAY_MS);
}

/** The number of days from `from` to `to`; 0 when they are equal. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(localDate: LocalDate): number {
  return (new Date(localDate).getUTCDay() + 6) % 7;
}

/** The first day of the month that is `monthOffset` months after the month of `localDate`. */
export function getMonthStart(localDate: LocalDate, monthOffset = 0): LocalDate {
  const date = new Date(localDate);
  return toLocalDate(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1));
}

/** Noon of `localDate` in the system zone, for date-fns. No zone transition skips noon. */
export function toCalendarDate(localDate: LocalDate): Date {
  const date = new Date(localDate);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}
