export * from './engine';
export * from './hooks';
export { getUnfinishedDayTotals } from './live-totals';
export { TimerService } from './timer-service';
