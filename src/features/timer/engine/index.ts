export { getBlockIntervals, measureBlockSec, MIN_BLOCK_SEC } from './block';
export * from './plan';
export { reduceTimer, type TimerEvent, type TimerTransition } from './reduce-timer';
export {
  getRemainingSec,
  getUnfinishedBlock,
  IDLE_STATE,
  isInPhase,
  timerStateSchema,
  type RunningState,
  type TimerState,
} from './state';
