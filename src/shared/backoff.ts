const BASE_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** The delay after `attemptCount` consecutive failures: exponential, with up to 50% jitter. */
export function getBackoffMs(attemptCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** Math.max(0, attemptCount - 1));
  return Math.round(ceilingMs * (0.5 + Math.random() / 2));
}
