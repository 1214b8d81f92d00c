import type { Clock } from '@/shared/adapters/types';

export interface FakeClock extends Clock {
  /** Jumps to `timeMs`, in either direction, without running any timer. */
  setTimeMs(timeMs: number): void;
  /** Jumps by `durationMs` without running any timer. */
  advanceMs(durationMs: number): void;
}

/**
 * A clock at an adjustable offset from `getBaseTimeMs`. The default base follows Jest's fake
 * timers; a constant base gives a clock that moves only when it is set.
 */
export function createFakeClock(getBaseTimeMs: () => number = () => Date.now()): FakeClock {
  let offsetMs = 0;
  return {
    getTimeMs: () => getBaseTimeMs() + offsetMs,
    setTimeMs(timeMs) {
      offsetMs = timeMs - getBaseTimeMs();
    },
    advanceMs(durationMs) {
      offsetMs += durationMs;
    },
  };
}
