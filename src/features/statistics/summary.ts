import { isActiveDay, type DailyTotals } from '@/features/history';
import type { LocalDate } from '@/shared/time';

import { listDates, shiftRange, type PeriodRange } from './period';

export interface PeriodSummary {
  totalSec: number;
  previousTotalSec: number;
  /** A whole percent, or null when `previousTotalSec` is 0. */
  changePercent: number | null;
  averagePerDaySec: number;
  /** Includes today. A past period has its full length. */
  elapsedDayCount: number;
  activeDayCount: number;
  goalDayCount: number;
}

function sumTotals(totals: DailyTotals, dates: LocalDate[]): number {
  return dates.reduce((sumSec, localDate) => sumSec + (totals[localDate] ?? 0), 0);
}

function calculateChangePercent(totalSec: number, previousTotalSec: number): number | null {
  if (previousTotalSec === 0) return null;
  return Math.round(((totalSec - previousTotalSec) * 100) / previousTotalSec);
}

/** `range` must start on or before `today`. The cost depends on `range`, not on `totals`. */
export function summarizePeriod(
  totals: DailyTotals,
  range: PeriodRange,
  today: LocalDate,
  goalSec: number,
): PeriodSummary {
  const dates = listDates(range);
  const elapsedDayTotals = dates
    .filter((localDate) => localDate <= today)
    .map((localDate) => totals[localDate] ?? 0);
  const totalSec = sumTotals(totals, dates);
  const previousTotalSec = sumTotals(totals, listDates(shiftRange(range, -1)));

  return {
    totalSec,
    previousTotalSec,
    changePercent: calculateChangePercent(totalSec, previousTotalSec),
    averagePerDaySec: totalSec / elapsedDayTotals.length,
    elapsedDayCount: elapsedDayTotals.length,
    activeDayCount: elapsedDayTotals.filter(isActiveDay).length,
    goalDayCount: elapsedDayTotals.filter((focusSec) => focusSec >= goalSec).length,
  };
}

/** The first date with focus time, or undefined for an empty history. */
export function findEarliestDate(totals: DailyTotals): LocalDate | undefined {
  let earliestDate: LocalDate | undefined;
  for (const localDate of Object.keys(totals)) {
    if (earliestDate === undefined || localDate < earliestDate) earliestDate = localDate;
  }
  return earliestDate;
}
