import { addDays, type LocalDate } from '@/shared/time';

import type { SessionFields } from '../../dev/api';

/** One session a day from `firstDate`, each at 06:00 in Istanbul. */
export function listDailySessions(firstDate: LocalDate, dailyMinutes: number[]): SessionFields[] {
  return dailyMinutes.map((minutes, dayIndex) => ({
    startedAt: `${addDays(firstDate, dayIndex)}T06:00:00+03:00`,
    focusSec: minutes * 60,
  }));
}
