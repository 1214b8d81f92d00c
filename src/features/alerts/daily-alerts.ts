import type { TimeOfDay } from '@/shared/adapters';
import type { MessageKey, Translate } from '@/shared/i18n';
import { countDaysBetween, getLocalDate, getWallClock } from '@/shared/time';

import { createDateTrigger, type AlertContent } from './alert-content';

const DAY_SEC = 86_400;
const MOTIVATION_HOUR = 14;
/** The messages stop when the app has not been opened for this many days. */
const MOTIVATION_DAY_COUNT = 7;
const MOTIVATION_KEYS = ([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14] as const).map(
  (textNumber): MessageKey => `alerts.motivation${textNumber}`,
);

export function createReminderAlert({ hour, minute }: TimeOfDay, t: Translate): AlertContent {
  return {
    id: 'reminder',
    kind: 'reminder',
    title: t('alerts.reminderTitle'),
    body: t('alerts.reminderBody'),
    trigger: { type: 'daily', hour, minute },
    hasStartAction: true,
  };
}

/** Moves `timeSec` to `MOTIVATION_HOUR` of its date; an hour off across a daylight-saving change. */
function moveToMotivationHour(timeSec: number, timeZone: string): number {
  const { hour, minute, second } = getWallClock(timeSec * 1000, timeZone);
  return timeSec + (MOTIVATION_HOUR - hour) * 3600 - minute * 60 - second;
}

/** One message for each afternoon from today on. The date chooses the text, in rotation. */
export function listMotivationAlerts(
  nowSec: number,
  timeZone: string,
  t: Translate,
): AlertContent[] {
  const todaySec = moveToMotivationHour(nowSec, timeZone);
  return Array.from({ length: MOTIVATION_DAY_COUNT }, (_, dayIndex) => {
    const timeSec = moveToMotivationHour(todaySec + dayIndex * DAY_SEC, timeZone);
    const localDate = getLocalDate(timeSec * 1000, timeZone);
    const textIndex = countDaysBetween('1970-01-01', localDate) % MOTIVATION_KEYS.length;
    return {
      id: `motivation/${localDate}`,
      kind: 'motivation',
      title: t('alerts.motivationTitle'),
      body: t(MOTIVATION_KEYS[textIndex] ?? 'alerts.motivation1'),
      trigger: createDateTrigger(timeSec),
      hasStartAction: false,
    };
  });
}
