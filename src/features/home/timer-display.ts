import {
  getPhaseLengthSec,
  getRemainingSec,
  isInPhase,
  type PhaseKind,
  type Plan,
  type TimerState,
} from '@/features/timer';
import { padTwoDigits } from '@/shared/i18n';

export interface CyclePosition {
  /** The current block from 1, or the last completed one during a break. */
  blockNumber: number;
  /** The preset's rounds, or the length of Pomodoro's cycle. */
  blockCount: number;
  dots: ('completed' | 'current' | 'upcoming')[];
}

export function getPhaseKind(state: TimerState): PhaseKind {
  return isInPhase(state) ? state.phase.kind : 'work';
}

function getPlan(state: TimerState, selectedPlan: Plan): Plan {
  return state.status === 'idle' ? selectedPlan : state.run.plan;
}

/** The countdown of the current phase, or of the block that Start would begin. */
export function getCountdown(
  state: TimerState,
  selectedPlan: Plan,
  nowSec: number,
): { remainingSec: number; lengthSec: number } {
  const lengthSec = getPhaseLengthSec(getPlan(state, selectedPlan), getPhaseKind(state));
  return { remainingSec: isInPhase(state) ? getRemainingSec(state, nowSec) : lengthSec, lengthSec };
}

export function formatCountdown(remainingSec: number): string {
  return `${padTwoDigits(Math.floor(remainingSec / 60))}:${padTwoDigits(remainingSec % 60)}`;
}

/** One dot for each block between two long breaks. */
export function getCyclePosition(state: TimerState, selectedPlan: Plan): CyclePosition {
  const { longEvery, rounds } = getPlan(state, selectedPlan);
  const completedCount = state.status === 'idle' ? 0 : state.run.completedBlockCount;
  const blockIndex = getPhaseKind(state) === 'work' ? completedCount : completedCount - 1;
  const blockCount = rounds ?? longEvery;
  const firstIndex = blockIndex - (blockIndex % longEvery);
  const dots = Array.from({ length: Math.min(longEvery, blockCount - firstIndex) }, (_, offset) => {
    if (firstIndex + offset < completedCount) return 'completed';
    return firstIndex + offset === blockIndex ? 'current' : 'upcoming';
  });
  return { blockNumber: blockIndex + 1, blockCount, dots };
}
