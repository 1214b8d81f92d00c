import * as v from 'valibot';

import type { StatsPeriod } from '@/shared/api/types';
import { addDays, getLocalDate, getMonthStart, getWeekdayIndex } from '@/shared/time';

import type { Account, Database } from '../database';
import { parseInput } from '../http';
import type { Routes } from '../route';
import { listDailyTotals } from './daily-totals';
import { getTimeZone } from './profile';

const querySchema = v.object({ period: v.picklist(['day', 'week', 'month', 'year', 'fiveYears']) });

export function getToday(database: Database, account: Account): string {
  return getLocalDate(database.getTimeMs(), getTimeZone(account));
}

export function getPeriodStart(period: StatsPeriod, today: string): string {
  const year = Number(today.slice(0, 4));
  switch (period) {
    case 'day':
      return today;
    case 'week':
      return addDays(today, -getWeekdayIndex(today));
    case 'month':
      return getMonthStart(today);
    case 'year':
      return `${year}-01-01`;
    case 'fiveYears':
      return `${year - 4}-01-01`;
  }
}

export const statsRoutes: Routes = {
  'GET /stats'({ database, account, query, ifNoneMatch }) {
    const { period } = parseInput(querySchema, query);
    const currentStart = getPeriodStart(period, getToday(database, account));
    const from = getPeriodStart(period, addDays(currentStart, -1));
    const { historyVersion } = account;
    const headers = { etag: `"${account.id}-${from}-${historyVersion}"` };
    if (ifNoneMatch === headers.etag) return { status: 304, headers };

    const dailyTotals = listDailyTotals(account, from);
    return { status: 200, headers, body: { from, historyVersion, dailyTotals } };
  },
};
