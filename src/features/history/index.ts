export { getCommandDate, type DailyTotals } from './daily-totals';
export { measureSessionsSec, type ListedSession } from './day-sessions';
export { HistoryService } from './history-service';
export * from './hooks';
export { countBestStreak, countCurrentStreak, isActiveDay } from './streak';
