import type { SettingsService } from '@/features/settings';
import type { TimerService } from '@/features/timer';
import type { Adapters, Unsubscribe } from '@/shared/adapters';

/** Plays the chime and a haptic when a phase ends while the user has the app open. */
export function startPhaseChime(
  { lifecycle, sound, haptics }: Adapters,
  timer: TimerService,
  settings: SettingsService,
): Unsubscribe {
  return timer.onTransition(({ hasPhaseEnded, event }) => {
    if (!hasPhaseEnded || event.type === 'reopen' || !lifecycle.isForeground()) return;
    const { hasSound, hasVibration } = settings.store.getState();
    if (hasSound) sound.playChime();
    if (hasVibration) haptics.trigger('success');
  });
}

/** Keeps the screen on while the timer runs, if the setting asks for it. */
export function startKeepAwake(
  { screenLock }: Adapters,
  timer: TimerService,
  settings: SettingsService,
): Unsubscribe {
  function updateKeepAwake(): void {
    const isRunning = timer.store.getState().state.status === 'running';
    screenLock.setKeepAwake(isRunning && settings.store.getState().shouldKeepScreenOn);
  }

  updateKeepAwake();
  const subscriptions = [
    timer.onTransition(updateKeepAwake),
    settings.store.subscribe(updateKeepAwake),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    screenLock.setKeepAwake(false);
  };
}
