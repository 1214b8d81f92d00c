import type { LiveStatus } from '@/features/presence';
import type { Localization } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';

export const STATUS_TONES: Record<LiveStatus['state'], Tone> = {
  working: 'work',
  break: 'shortBreak',
  idle: 'neutral',
};

/** `Working · 12 min left`, `On a break` or `Idle`. */
export function describeStatus(
  { state, minutesLeft }: LiveStatus,
  { t, formatMinutes }: Localization,
): string {
  if (minutesLeft === null) return t(`friends.${state}`);
  return t('friends.workingWithTimeLeft', { duration: formatMinutes(minutesLeft * 60) });
}

/** `12 min`, `Break` or `Idle`. */
export function describeStatusBriefly(
  { state, minutesLeft }: LiveStatus,
  { t, formatMinutes }: Localization,
): string {
  if (minutesLeft !== null) return formatMinutes(minutesLeft * 60);
  return t(state === 'break' ? 'friends.breakShort' : `friends.${state}`);
}
