import type { StatsPeriod } from '@/shared/api/types';

import { addDays, getMonthStart, getWeekdayIndex, type LocalDate } from './local-date';

/** The first date of the `period` that contains `localDate`. Weeks start on Monday. */
export function getPeriodStart(period: StatsPeriod, localDate: LocalDate): LocalDate {
  const year = Number(localDate.slice(0, 4));
  switch (period) {
    case 'day':
      return localDate;
    case 'week':
      return addDays(localDate, -getWeekdayIndex(localDate));
    case 'month':
      return getMonthStart(localDate);
    case 'year':
      return `${year}-01-01`;
    case 'fiveYears':
      return `${year - 4}-01-01`;
  }
}
