export { DayDetailNotice } from './components/day-detail-notice';
export { StatisticsScreen } from './components/statistics-screen';
export { TodayButton } from './components/today-button';
export { TotalsBoundary } from './components/totals-boundary';
export { useDayDetail, useEarliestDate, useGoalSec } from './hooks';
export { formatDayTitle } from './labels';
export { getPeriodRange, listDates, shiftRange, type PeriodRange } from './period';
