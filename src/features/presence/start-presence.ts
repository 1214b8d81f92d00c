import type { TimerService, TimerState } from '@/features/timer';
import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import type { PresenceUpdate } from '@/shared/api';
import { toEpochSec, toTimestamp } from '@/shared/time';

const HEARTBEAT_INTERVAL_MS = 60_000;

/** Whether the server has turned `update` idle by itself, at the end of a background phase. */
function hasExpired({ isBackground, phaseEndsAt }: PresenceUpdate, nowMs: number): boolean {
  return Boolean(isBackground && phaseEndsAt && Date.parse(phaseEndsAt) <= nowMs);
}

/**
 * Reports the timer's state to the server, with no storage write. Idle is sent only to end this
 * device's own running presence, so an idle device never overwrites another device's state.
 */
export function startPresence(scope: AccountScope, timer: TimerService): Unsubscribe {
  const { clock, lifecycle } = scope.adapters;
  /** The last update, or null once the server needs nothing more from this device. */
  let lastUpdate: PresenceUpdate | null = null;
  let lastSentAtMs = 0;
  let heartbeatTimeout: ReturnType<typeof setTimeout> | undefined;

  function getNextUpdate(state: TimerState): PresenceUpdate | null {
    const nowMs = clock.getTimeMs();
    // The server ignores an older `sentAt`, so it must rise even when the clock jumps back.
    lastSentAtMs = Math.max(nowMs, lastSentAtMs + 1);
    const sentAt = toTimestamp(lastSentAtMs);
    if (state.status === 'running') {
      // The server reads the other times relative to `sentAt`, so they take the same offset.
      const offsetSec = toEpochSec(lastSentAtMs - nowMs);
      return {
        state: state.phase.kind === 'work' ? 'working' : 'break',
        since: toTimestamp((state.resumedAtSec + offsetSec) * 1000),
        phaseEndsAt: toTimestamp((state.phaseEndsAtSec + offsetSec) * 1000),
        isBackground: !lifecycle.isForeground(),
        sentAt,
      };
    }
    if (!lastUpdate || hasExpired(lastUpdate, lastSentAtMs)) return null;
    // A retry keeps its `sentAt`, so it loses to anything that another device has sent since.
    return lastUpdate.state === 'idle' ? lastUpdate : { state: 'idle', since: sentAt, sentAt };
  }

  function reportPresence(): void {
    clearTimeout(heartbeatTimeout);
    const update = getNextUpdate(timer.store.getState().state);
    lastUpdate = update;
    if (!update) return;
    if (lifecycle.isForeground()) {
      heartbeatTimeout = setTimeout(reportPresence, HEARTBEAT_INTERVAL_MS);
    }
    scope.api.updatePresence(update).then(
      () => {
        if (update.state === 'idle' && lastUpdate === update) lastUpdate = null;
      },
      // The next heartbeat, foreground or reconnection is the retry.
      () => undefined,
    );
  }

  const subscriptions = [
    timer.onTransition(reportPresence),
    lifecycle.subscribe(reportPresence),
    scope.connectivity.subscribe(({ isOffline }) => {
      if (!isOffline) reportPresence();
    }),
  ];
  reportPresence();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(heartbeatTimeout);
  };
}
