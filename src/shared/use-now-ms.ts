import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '@/shared/adapters';
import { toEpochSec } from '@/shared/time';

const TICK_INTERVAL_MS = 5000;

/**
 * The device's time, rounded down to a second, for ages and minute countdowns. While `isTicking`
 * and the calling screen is visible, it re-renders every 5 seconds and on foreground.
 */
export function useNowMs(isTicking = true): number {
  const { clock, lifecycle } = useAdapters();
  const isEnabled = useIsFocused() && isTicking;

  const subscribe = useCallback(
    (onTick: () => void) => {
      if (!isEnabled) return () => undefined;
      const interval = setInterval(onTick, TICK_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onTick);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [isEnabled, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => toEpochSec(clock.getTimeMs()) * 1000);
}
