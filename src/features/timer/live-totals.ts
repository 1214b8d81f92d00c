import type { DailyTotals } from '@/features/history';
import type { Session } from '@/shared/api';
import { measureUnionSec, parseInterval, splitByLocalDate, type LocalDate } from '@/shared/time';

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
 * Seconds that a session from `listSessions` already covers are not added again.
 */
export function getUnfinishedDayTotals(
  totals: DailyTotals,
  state: TimerState,
  nowSec: number,
  listSessions: (localDate: LocalDate) => Session[],
): Record<LocalDate, number> {
  const block = getUnfinishedBlock(state, nowSec);
  if (!block || measureBlockSec(block) < MIN_BLOCK_SEC) return {};
  return Object.fromEntries(
    [...splitByLocalDate(getBlockIntervals(block), block.timeZone)].map(
      ([localDate, intervals]) => {
        const logged = listSessions(localDate).flatMap((session) =>
          session.intervals.map(parseInterval),
        );
        const totalSec = totals[localDate] ?? 0;
        // The list can hold a session that the total does not include yet.
        const unlistedSec = Math.max(0, totalSec - measureUnionSec(logged));
        return [localDate, unlistedSec + measureUnionSec([...logged, ...intervals])];
      },
    ),
  );
}
