import type { DailyTotals } from '@/features/history';
import type { Settings } from '@/features/settings';
import type { TimerState } from '@/features/timer';
import type { LocalAlert } from '@/shared/adapters';
import { getLocalization } from '@/shared/i18n';
import { toEpochSec } from '@/shared/time';

import { isAlertDue } from './alert-content';
import { createReminderAlert, listMotivationAlerts } from './daily-alerts';
import { listGoalNearAlerts } from './goal-near-alerts';
import { listPhaseAlerts } from './phase-alerts';

export interface AlertInputs {
  timerState: TimerState;
  /** Logged seconds by date, without the unfinished block. */
  totals: DailyTotals;
  /** Undefined until the profile is loaded. */
  dailyGoalMin: number | undefined;
  settings: Settings;
  /** The once-per-date alerts that have already fired. */
  deliveredIds: string[];
  nowMs: number;
  timeZone: string;
}

/** Every alert that should be scheduled. Ordinary ticks do not change the result. */
export function planAlerts(inputs: AlertInputs): LocalAlert[] {
  const { timerState, totals, dailyGoalMin, settings, deliveredIds, nowMs, timeZone } = inputs;
  const { hasSound, hasVibration } = settings;
  const localization = getLocalization(settings.language);

  return [
    settings.hasBreakAlerts ? listPhaseAlerts(timerState, localization) : [],
    settings.hasGoalNearAlert && dailyGoalMin !== undefined
      ? listGoalNearAlerts(timerState, totals, dailyGoalMin, localization)
      : [],
    settings.hasReminder ? [createReminderAlert(settings.reminderTime, localization.t)] : [],
    settings.hasMotivationalMessages
      ? listMotivationAlerts(toEpochSec(nowMs), timeZone, localization.t)
      : [],
  ]
    .flat()
    .filter((alert) => !isAlertDue(alert, nowMs) && !deliveredIds.includes(alert.id))
    .map((alert) => ({ ...alert, hasSound, hasVibration }));
}
