import type { Session } from '@/shared/api';
import type { Localization } from '@/shared/i18n';

export interface SessionLabels {
  /** The start, on the clock of the zone where the session was worked. */
  time: string;
  mode: string;
  duration: string;
}

export function createSessionLabels(
  { startedAt, timeZone, mode, presetName, focusSec }: Session,
  { t, formatTime, formatDuration }: Localization,
): SessionLabels {
  return {
    time: formatTime(Date.parse(startedAt), timeZone),
    mode: mode === 'pomodoro' ? t('presets.pomodoro') : (presetName ?? t('calendar.customSession')),
    duration: formatDuration(focusSec),
  };
}
