import type { DailyTotal, Session } from '@/shared/api/types';

import type { Account } from '../database';

export function listSessions(account: Account, from = '0000', to = '9999'): Session[] {
  return [...account.sessions.values()]
    .filter(({ localDate }) => localDate >= from && localDate <= to)
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
}

/**
 * Sweeps over interval boundaries. It shares no code with the app's own union, so that tests can
 * check one against the other.
 */
function measureUnionSec(sessions: Session[]): number {
  const boundaries = sessions
    .flatMap(({ intervals }) => intervals)
    .flatMap(({ startedAt, endedAt }) => [
      { timeMs: Date.parse(startedAt), depthChange: 1 },
      { timeMs: Date.parse(endedAt), depthChange: -1 },
    ])
    .sort((first, second) => first.timeMs - second.timeMs);

  let depth = 0;
  let previousTimeMs = 0;
  let coveredMs = 0;
  for (const { timeMs, depthChange } of boundaries) {
    if (depth > 0) coveredMs += timeMs - previousTimeMs;
    depth += depthChange;
    previousTimeMs = timeMs;
  }
  return Math.round(coveredMs / 1000);
}

export function getDailyTotal(account: Account, localDate: string): DailyTotal {
  return { localDate, focusSec: measureUnionSec(listSessions(account, localDate, localDate)) };
}

/** The non-zero totals of the inclusive date range, by date. */
export function listDailyTotals(account: Account, from?: string, to?: string): DailyTotal[] {
  const sessionsByDate = new Map<string, Session[]>();
  for (const session of listSessions(account, from, to)) {
    const { localDate } = session;
    sessionsByDate.set(localDate, [...(sessionsByDate.get(localDate) ?? []), session]);
  }
  return [...sessionsByDate]
    .map(([localDate, sessions]) => ({ localDate, focusSec: measureUnionSec(sessions) }))
    .sort((first, second) => (first.localDate < second.localDate ? -1 : 1));
}
