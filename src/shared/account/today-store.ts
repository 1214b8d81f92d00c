import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters, Unsubscribe } from '@/shared/adapters/types';
import { REFRESH_INTERVAL_MS } from '@/shared/query';
import { findNextDayStartSec, getLocalDate, toEpochSec, type LocalDate } from '@/shared/time';

export interface Today {
  localDate: LocalDate;
  timeZone: string;
}

function readToday({ clock, locale }: Adapters): Today {
  const timeZone = locale.getTimeZone();
  return { localDate: getLocalDate(clock.getTimeMs(), timeZone), timeZone };
}

export function createTodayStore(adapters: Adapters): StoreApi<Today> {
  return createStore(() => readToday(adapters));
}

/** Updates `store` at midnight, on foreground, and at each refresh in case the clock was set. */
export function trackToday(store: StoreApi<Today>, adapters: Adapters): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    clearTimeout(timeout);
    if (!adapters.lifecycle.isForeground()) return;
    const today = readToday(adapters);
    const { localDate, timeZone } = store.getState();
    if (today.localDate !== localDate || today.timeZone !== timeZone) store.setState(today);

    const nowMs = adapters.clock.getTimeMs();
    const isMidnightNear =
      getLocalDate(nowMs + REFRESH_INTERVAL_MS, today.timeZone) > today.localDate;
    const delayMs = isMidnightNear
      ? findNextDayStartSec(toEpochSec(nowMs), today.timeZone) * 1000 - nowMs
      : REFRESH_INTERVAL_MS;
    timeout = setTimeout(updateToday, delayMs);
  }

  updateToday();
  const unsubscribe = adapters.lifecycle.subscribe(updateToday);
  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}
