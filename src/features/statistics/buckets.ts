import type { DailyTotals } from '@/features/history';
import type { Session, StatsPeriod } from '@/shared/api';
import { getWallClock, parseInterval, type LocalDate } from '@/shared/time';

import { listDates, type PeriodRange } from './period';

export const BUCKET_UNITS = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
  fiveYears: 'year',
} as const satisfies Record<StatsPeriod, string>;

/** The length of the `YYYY-MM-DD` prefix that the dates of one bucket share. */
const DATE_PREFIX_LENGTHS = { day: 10, week: 10, month: 10, year: 7, fiveYears: 4 };

const HOURS_PER_DAY = 24;

/** Every UTC offset and clock change is a multiple of it, so no slice spans two clock hours. */
const SLICE_SEC = 15 * 60;

export interface Bucket {
  /** The bucket's first date. The hour of an hourly bucket is its index. */
  localDate: LocalDate;
  focusSec: number;
}

/** One bucket per day, month or year of `range`. */
export function createDateBuckets(totals: DailyTotals, range: PeriodRange): Bucket[] {
  const bucketsByPrefix = new Map<string, Bucket>();
  for (const localDate of listDates(range)) {
    const prefix = localDate.slice(0, DATE_PREFIX_LENGTHS[range.period]);
    const bucket = bucketsByPrefix.get(prefix) ?? { localDate, focusSec: 0 };
    bucket.focusSec += totals[localDate] ?? 0;
    bucketsByPrefix.set(prefix, bucket);
  }
  return [...bucketsByPrefix.values()];
}

/**
 * 24 wall-clock hours, with each session read in its own zone. Overlap counts once, for the
 * interval that started first. An hour that the clocks repeat holds both of its occurrences.
 */
export function createHourBuckets(
  localDate: LocalDate,
  sessions: Pick<Session, 'intervals' | 'timeZone'>[],
): Bucket[] {
  const intervals = sessions
    .flatMap(({ intervals, timeZone }) =>
      intervals.map((interval) => ({ ...parseInterval(interval), timeZone })),
    )
    .sort((a, b) => a.startSec - b.startSec);

  const focusSecByHour = new Map<number, number>();
  let cursorSec = -Infinity;
  for (const { startSec, endSec, timeZone } of intervals) {
    cursorSec = Math.max(cursorSec, startSec);
    while (cursorSec < endSec) {
      const sliceEndSec = Math.min(endSec, cursorSec - (cursorSec % SLICE_SEC) + SLICE_SEC);
      const { hour } = getWallClock(cursorSec * 1000, timeZone);
      focusSecByHour.set(hour, (focusSecByHour.get(hour) ?? 0) + sliceEndSec - cursorSec);
      cursorSec = sliceEndSec;
    }
  }
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
    localDate,
    focusSec: focusSecByHour.get(hour) ?? 0,
  }));
}

export function getMaxFocusSec(buckets: Bucket[]): number {
  return Math.max(0, ...buckets.map((bucket) => bucket.focusSec));
}

/** The index of the first largest bucket, or null when all are empty. */
export function findBestIndex(buckets: Bucket[]): number | null {
  const maxFocusSec = getMaxFocusSec(buckets);
  return maxFocusSec > 0 ? buckets.findIndex((bucket) => bucket.focusSec === maxFocusSec) : null;
}
