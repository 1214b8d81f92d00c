import type { DailyTotals } from '@/features/history';
import { measureUnionSec, splitByLocalDate, type LocalDate } from '@/shared/time';

import {
  getBlockIntervals,
  getUnfinishedBlock,
  measureBlockSec,
  MIN_BLOCK_SEC,
  type TimerState,
} from './engine';

/**
 * The totals of the dates that the unfinished block touches, with the block added. It is empty
 * until the block reaches the minimum length. Spread it over `totals` for the live figures.
 */
export function getUnfinishedDayTotals(
  totals: DailyTotals,
  state: TimerState,
  nowSec: number,
): Record<LocalDate, number> {
  const block = getUnfinishedBlock(state, nowSec);
  if (!block || measureBlockSec(block) < MIN_BLOCK_SEC) return {};
  return Object.fromEntries(
    [...splitByLocalDate(getBlockIntervals(block), block.timeZone)].map(
      ([localDate, intervals]) => [
        localDate,
        (totals[localDate] ?? 0) + measureUnionSec(intervals),
      ],
    ),
  );
}
