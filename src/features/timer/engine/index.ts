export { getBlockIntervals, measureBlockSec, MIN_BLOCK_SEC, type Block } from './block';
export * from './plan';
export { reduceTimer, type TimerEvent, type TimerTransition } from './reduce-timer';
export {
  getRemainingSec,
  getUnfinishedBlock,
  IDLE_STATE,
  isInPhase,
  timerStateSchema,
  type Run,
  type RunningState,
  type TimerState,
} from './state';
