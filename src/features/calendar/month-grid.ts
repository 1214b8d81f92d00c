import type { DailyTotals } from '@/features/history';
import { listDates, type PeriodRange } from '@/features/statistics';
import { addDays, getWeekdayIndex, type LocalDate } from '@/shared/time';

export const DAYS_PER_WEEK = 7;

export type ShadeLevel = 0 | 1 | 2 | 3 | 4;

export const GOAL_LEVEL = 4;

/** 0 without focus time, 1 to 3 for the thirds of `goalSec`, and `GOAL_LEVEL` from it upward. */
export function getShadeLevel(focusSec: number, goalSec: number): ShadeLevel {
  if (focusSec === 0) return 0;
  if (focusSec >= goalSec) return GOAL_LEVEL;
  if (focusSec * 3 < goalSec) return 1;
  return focusSec * 3 < goalSec * 2 ? 2 : 3;
}

/** The rows of `month`, from Monday to Sunday. A cell outside the month is null. */
export function listWeeks(month: PeriodRange): (LocalDate | null)[][] {
  const dates = listDates(month);
  const leadingCellCount = getWeekdayIndex(month.start);
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, weekdayIndex) =>
        dates[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount] ?? null,
    ),
  );
}

/** The date to select when `month` opens: today, or else its last day with focus time. */
export function selectInitialDate(
  month: PeriodRange,
  totals: DailyTotals,
  today: LocalDate,
): LocalDate {
  if (today < month.end) return today;
  const datesWithFocus = listDates(month).filter((localDate) => localDate in totals);
  return datesWithFocus.at(-1) ?? addDays(month.end, -1);
}
