import { useMemo, useState } from 'react';

import { useDailyTotals, useDaySessions, type ListedSession } from '@/features/history';
import { useProfile } from '@/features/profile';
import { useToday } from '@/shared/account';
import type { StatsPeriod } from '@/shared/api';
import { isSupportedTimeZone, type LocalDate } from '@/shared/time';
import { useLoadStatus, type LoadStatus } from '@/shared/use-load-status';

import { getPeriodRange, shiftRange, type PeriodRange } from './period';
import { findEarliestDate, summarizePeriod, type PeriodSummary } from './summary';

export function useGoalSec(): number {
  return useProfile().dailyGoalMin * 60;
}

export function useEarliestDate(): LocalDate | undefined {
  const totals = useDailyTotals();
  return useMemo(() => findEarliestDate(totals), [totals]);
}

export function usePeriodSummary(range: PeriodRange): PeriodSummary {
  const totals = useDailyTotals();
  const today = useToday().localDate;
  const goalSec = useGoalSec();
  return useMemo(
    () => summarizePeriod(totals, range, today, goalSec),
    [totals, range, today, goalSec],
  );
}

export interface RangeNavigation {
  range: PeriodRange;
  isCurrent: boolean;
  hasPrevious: boolean;
  /** Shows the current range of `period`. */
  showPeriod(period: StatsPeriod): void;
  moveRange(offset: number): void;
}

/** The range on screen. The current one follows today; a past one stays on its dates. */
export function useRangeNavigation(): RangeNavigation {
  const today = useToday().localDate;
  const earliestDate = useEarliestDate();
  const [period, setPeriod] = useState<StatsPeriod>('week');
  const [pastRange, setPastRange] = useState<PeriodRange | null>(null);
  const currentRange = useMemo(() => getPeriodRange(period, today), [period, today]);
  const range = pastRange && pastRange.end <= today ? pastRange : currentRange;

  return {
    range,
    isCurrent: range === currentRange,
    hasPrevious: earliestDate !== undefined && earliestDate < range.start,
    showPeriod(nextPeriod) {
      setPeriod(nextPeriod);
      setPastRange(null);
    },
    moveRange(offset) {
      const nextRange = shiftRange(range, offset);
      setPastRange(nextRange.end <= today ? nextRange : null);
    },
  };
}

export interface DayDetail {
  /** Unless `status` is `ready`, these are only the sessions that the device already has. */
  sessions: ListedSession[];
  status: LoadStatus;
  retry(): void;
}

export function useDayDetail(localDate: LocalDate): DayDetail {
  const { sessions, isComplete, query } = useDaySessions(localDate);
  const { timeZone } = useToday();
  // The device that logged a session may have had newer zone data than this one.
  const readableSessions = useMemo(
    () =>
      sessions.map((session) =>
        isSupportedTimeZone(session.timeZone) ? session : { ...session, timeZone },
      ),
    [sessions, timeZone],
  );
  return {
    sessions: readableSessions,
    status: useLoadStatus(isComplete, query),
    retry: () => void query.refetch(),
  };
}
