import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useDailyTotals, useHistory, type DailyTotals } from '@/features/history';
import { createRequiredContext } from '@/shared/create-required-context';

import type { TimerState } from './engine';
import { getUnfinishedDayTotals } from './live-totals';
import type { TimerService } from './timer-service';

export const [TimerContext, useTimer] = createRequiredContext<TimerService>('TimerContext');

/** Changes on transitions, not on ticks. */
export function useTimerState(): TimerState {
  return useStore(useTimer().store, (snapshot) => snapshot.state);
}

/** Daily totals with the unfinished block, for Today and the streak. It changes once a minute. */
export function useLiveTotals(): DailyTotals {
  const totals = useDailyTotals();
  const history = useHistory();
  const unfinishedDayTotals = useStore(
    useTimer().store,
    useShallow(({ state, nowSec }) =>
      Object.fromEntries(
        Object.entries(
          getUnfinishedDayTotals(totals, state, nowSec, (date) => history.listSessions(date)),
        ).map(([date, focusSec]) => [date, focusSec - (focusSec % 60)]),
      ),
    ),
  );
  return useMemo(() => ({ ...totals, ...unfinishedDayTotals }), [totals, unfinishedDayTotals]);
}
