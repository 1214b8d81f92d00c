import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getCommandDate, useHistory } from '@/features/history';
import { useOutboxEntries, useToday } from '@/shared/account';
import type { LeaderboardEntry, LeaderboardPeriod } from '@/shared/api';
import { createRequiredContext } from '@/shared/create-required-context';
import { getPendingCommands } from '@/shared/outbox';
import { useScreenQuery } from '@/shared/query';
import { getPeriodStart } from '@/shared/time';

import type { LeaderboardService } from './leaderboard-service';
import { dropRemovedFriend } from './standings';

const [LeaderboardContext, useLeaderboardService] =
  createRequiredContext<LeaderboardService>('LeaderboardContext');

export { LeaderboardContext };

interface CurrentLeaderboard {
  /** Undefined until a response for the current day, week or month has reached this device. */
  entries: LeaderboardEntry[] | undefined;
  query: UseQueryResult;
}

export function useLeaderboard(period: LeaderboardPeriod): CurrentLeaderboard {
  const query = useScreenQuery(useLeaderboardService().queries[period].options);
  const periodStart = getPeriodStart(period, useToday().localDate);
  const outboxEntries = useOutboxEntries();
  const stored = query.data?.periodStart === periodStart ? query.data.entries : undefined;
  const entries = useMemo(
    () => stored && getPendingCommands(outboxEntries).reduce(dropRemovedFriend, stored),
    [stored, outboxEntries],
  );
  return { entries, query };
}

/** The change to the user's total for `period` that the outbox still holds. It can be negative. */
export function usePendingSec(period: LeaderboardPeriod): number {
  const periodStart = getPeriodStart(period, useToday().localDate);
  return useStore(useHistory().store, ({ outstandingCommands }) =>
    outstandingCommands
      .filter((command) => getCommandDate(command) >= periodStart)
      .reduce((sumSec, { deltaSec }) => sumSec + deltaSec, 0),
  );
}
