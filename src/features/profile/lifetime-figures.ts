import { countBestStreak, isActiveDay, type DailyTotals } from '@/features/history';

export interface LifetimeFigures {
  totalSec: number;
  bestDaySec: number;
  activeDayCount: number;
  bestStreakDayCount: number;
}

export function computeLifetimeFigures(totals: DailyTotals): LifetimeFigures {
  const daySecs = Object.values(totals);
  return {
    totalSec: daySecs.reduce((sum, focusSec) => sum + focusSec, 0),
    bestDaySec: Math.max(0, ...daySecs),
    activeDayCount: daySecs.filter(isActiveDay).length,
    bestStreakDayCount: countBestStreak(totals),
  };
}
