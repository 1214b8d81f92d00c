export * from './engine';
export * from './hooks';
export { getUnfinishedDayTotals } from './live-totals';
export { PHASE_TONES, type PhaseTone } from './phase-tones';
export { TimerService } from './timer-service';
