import type { LocalAlert } from '@/shared/adapters';

/** An alert before the sound and vibration settings are applied. */
export type AlertContent = Omit<LocalAlert, 'hasSound' | 'hasVibration'>;

export function createDateTrigger(timeSec: number): LocalAlert['trigger'] {
  return { type: 'date', timeMs: timeSec * 1000 };
}

export function isAlertDue({ trigger }: AlertContent, nowMs: number): boolean {
  return trigger.type === 'date' && trigger.timeMs <= nowMs;
}

/** These alerts have their local date in their id, and each id is delivered at most once. */
export function isOncePerDate({ kind }: AlertContent): boolean {
  return kind === 'goalNear' || kind === 'motivation';
}
