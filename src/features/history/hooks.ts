import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { StatsPeriod } from '@/shared/api';
import { createRequiredContext } from '@/shared/create-required-context';
import { useScreenQuery } from '@/shared/query';
import type { LocalDate } from '@/shared/time';

import type { DailyTotals } from './daily-totals';
import { listDaySessions, measureSessionsSec, type ListedSession } from './day-sessions';
import type { HistoryService } from './history-service';

export const [HistoryContext, useHistory] = createRequiredContext<HistoryService>('HistoryContext');

/** Logged focus time by date, pending sessions included. It needs no request. */
export function useDailyTotals(): DailyTotals {
  return useStore(useHistory().store, (state) => state.totals);
}

/** False until totals from the server first reach this device. */
export function useHasTotals(): boolean {
  return useStore(useHistory().copy.store, (state) => state.hasTotals);
}

/** Pulls `period` at each refresh while the calling screen is visible. */
export function useTotalsRefresh(period: StatsPeriod): UseQueryResult<null> {
  return useScreenQuery(useHistory().getTotalsQuery(period));
}

export interface DaySessions {
  sessions: ListedSession[];
  /** Whether `sessions` add up to the day's total. Otherwise some are only on the server. */
  isComplete: boolean;
  query: UseQueryResult<null>;
}

/** The sessions of `localDate`, pulled at each refresh while the calling screen is visible. */
export function useDaySessions(localDate: LocalDate): DaySessions {
  const history = useHistory();
  const query = useScreenQuery(history.getDaySessionsQuery(localDate));
  const stored = useStore(history.copy.store, (state) => state.sessionsByDate.get(localDate));
  const { totals, outstandingCommands } = useStore(history.store);
  const sessions = useMemo(
    () => listDaySessions(localDate, stored ?? [], outstandingCommands),
    [localDate, stored, outstandingCommands],
  );
  return { sessions, isComplete: measureSessionsSec(sessions) === (totals[localDate] ?? 0), query };
}
