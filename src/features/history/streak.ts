import { addDays, countDaysBetween, type LocalDate } from '@/shared/time';

import type { DailyTotals } from './daily-totals';

const MIN_ACTIVE_DAY_SEC = 60;

export function isActiveDay(focusSec: number | undefined): boolean {
  return (focusSec ?? 0) >= MIN_ACTIVE_DAY_SEC;
}

/** Consecutive active days up to today, or up to yesterday while today is still empty. */
export function countCurrentStreak(totals: DailyTotals, today: LocalDate): number {
  const lastDate = isActiveDay(totals[today]) ? today : addDays(today, -1);
  let dayCount = 0;
  while (isActiveDay(totals[addDays(lastDate, -dayCount)])) dayCount += 1;
  return dayCount;
}

export function countBestStreak(totals: DailyTotals): number {
  const activeDates = Object.keys(totals).filter((localDate) => isActiveDay(totals[localDate]));
  let bestDayCount = 0;
  let dayCount = 0;
  let previousDate: LocalDate | undefined;
  for (const localDate of activeDates.sort()) {
    const isConsecutive = previousDate && countDaysBetween(previousDate, localDate) === 1;
    dayCount = isConsecutive ? dayCount + 1 : 1;
    bestDayCount = Math.max(bestDayCount, dayCount);
    previousDate = localDate;
  }
  return bestDayCount;
}
