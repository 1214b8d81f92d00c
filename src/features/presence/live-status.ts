import type { Presence } from '@/shared/api';

export interface LiveStatus {
  state: Presence['state'];
  /** Null unless a work block has time left. */
  minutesLeft: number | null;
}

/** What a friend's last known `presence` means at `nowMs`, however old the response is. */
export function getLiveStatus(presence: Presence | undefined, nowMs: number): LiveStatus {
  if (!presence?.expiresAt || Date.parse(presence.expiresAt) <= nowMs) {
    return { state: 'idle', minutesLeft: null };
  }
  const { state, phaseEndsAt } = presence;
  const remainingMs = state === 'working' && phaseEndsAt ? Date.parse(phaseEndsAt) - nowMs : 0;
  // Rounding up would show 26 minutes for a new block when two clocks differ by a second.
  const minutesLeft = remainingMs > 0 ? Math.max(1, Math.round(remainingMs / 60_000)) : null;
  return { state, minutesLeft };
}
