import type { StatsPeriod } from '@/shared/api';
import {
  addDays,
  countDaysBetween,
  getMonthStart,
  getPeriodStart,
  type LocalDate,
} from '@/shared/time';

/** In ascending order of length. */
export const PERIODS = ['day', 'week', 'month', 'year', 'fiveYears'] as const;

/** One occurrence of a period: the dates from `start` up to, but not including, `end`. */
export interface PeriodRange {
  period: StatsPeriod;
  start: LocalDate;
  end: LocalDate;
}

function addPeriods(period: StatsPeriod, start: LocalDate, periodCount: number): LocalDate {
  switch (period) {
    case 'day':
      return addDays(start, periodCount);
    case 'week':
      return addDays(start, 7 * periodCount);
    case 'month':
      return getMonthStart(start, periodCount);
    case 'year':
      return getMonthStart(start, 12 * periodCount);
    case 'fiveYears':
      return getMonthStart(start, 60 * periodCount);
  }
}

/** The range that contains `localDate`. For `fiveYears`, its year is the last of the five. */
export function getPeriodRange(period: StatsPeriod, localDate: LocalDate): PeriodRange {
  const start = getPeriodStart(period, localDate);
  return { period, start, end: addPeriods(period, start, 1) };
}

/** The range `offset` periods later; a negative `offset` gives an earlier one. */
export function shiftRange({ period, start }: PeriodRange, offset: number): PeriodRange {
  return {
    period,
    start: addPeriods(period, start, offset),
    end: addPeriods(period, start, offset + 1),
  };
}

export function listDates({ start, end }: PeriodRange): LocalDate[] {
  return Array.from({ length: countDaysBetween(start, end) }, (_, index) => addDays(start, index));
}

/**
 * The shortest period whose pull includes `earliestDate`. `GET /stats` returns the dates from the
 * start of the previous period onward.
 */
export function selectRefreshPeriod(earliestDate: LocalDate, today: LocalDate): StatsPeriod {
  const coveringPeriod = PERIODS.find(
    (period) => shiftRange(getPeriodRange(period, today), -1).start <= earliestDate,
  );
  return coveringPeriod ?? 'fiveYears';
}
