import type { LocalDate } from './local-date';
import { findNextDayStartSec, getLocalDate } from './wall-clock';

/** A half-open range of epoch seconds. */
export interface Interval {
  startSec: number;
  endSec: number;
}

export function toEpochSec(timeMs: number): number {
  return Math.floor(timeMs / 1000);
}

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function parseInterval(range: { startedAt: string; endedAt: string }): Interval {
  return {
    startSec: toEpochSec(Date.parse(range.startedAt)),
    endSec: toEpochSec(Date.parse(range.endedAt)),
  };
}

/** Returns the union of `intervals` as ordered, disjoint, non-empty intervals. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startSec, endSec } of [...intervals].sort((a, b) => a.startSec - b.startSec)) {
    const previous = merged.at(-1);
    if (previous && startSec <= previous.endSec)
      previous.endSec = Math.max(previous.endSec, endSec);
    else if (endSec > startSec) merged.push({ startSec, endSec });
  }
  return merged;
}

/** The length of the union of `intervals`: a second that two of them cover counts once. */
export function measureUnionSec(intervals: Interval[]): number {
  return mergeIntervals(intervals).reduce(
    (sum, { startSec, endSec }) => sum + endSec - startSec,
    0,
  );
}

/** Cuts `intervals` at each midnight of `timeZone` and groups the pieces by date. */
export function splitByLocalDate(
  intervals: Interval[],
  timeZone: string,
): Map<LocalDate, Interval[]> {
  const intervalsByDate = new Map<LocalDate, Interval[]>();
  for (const interval of intervals) {
    const lastDate = getLocalDate((interval.endSec - 1) * 1000, timeZone);
    let { startSec } = interval;
    while (startSec < interval.endSec) {
      const localDate = getLocalDate(startSec * 1000, timeZone);
      const endSec =
        localDate < lastDate ? findNextDayStartSec(startSec, timeZone) : interval.endSec;
      const pieces = intervalsByDate.get(localDate) ?? [];
      pieces.push({ startSec, endSec });
      intervalsByDate.set(localDate, pieces);
      startSec = endSec;
    }
  }
  return intervalsByDate;
}
