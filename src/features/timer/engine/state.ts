import * as v from 'valibot';

import { blockSchema, extendBlock, resumeBlock, type Block } from './block';
import { planSchema } from './plan';

const runSchema = v.object({
  /** Fixed at Start, so editing the preset does not affect the run. */
  plan: planSchema,
  completedBlockCount: v.number(),
  loggedSec: v.number(),
});

const phaseSchema = v.variant('kind', [
  v.object({ kind: v.literal('work'), block: blockSchema }),
  v.object({ kind: v.picklist(['short', 'long']) }),
]);

export const timerStateSchema = v.variant('status', [
  // No run. `finishedRun` is a preset's completed run, until its summary is dismissed.
  v.object({ status: v.literal('idle'), finishedRun: v.nullable(runSchema) }),
  // Between two blocks of a run, waiting for Start.
  v.object({ status: v.literal('waiting'), run: runSchema }),
  v.object({
    status: v.literal('running'),
    run: runSchema,
    phase: phaseSchema,
    resumedAtSec: v.number(),
    phaseEndsAtSec: v.number(),
  }),
  v.object({
    status: v.literal('paused'),
    run: runSchema,
    phase: phaseSchema,
    remainingSec: v.number(),
  }),
]);

export type Run = v.InferOutput<typeof runSchema>;
export type Phase = v.InferOutput<typeof phaseSchema>;
export type TimerState = v.InferOutput<typeof timerStateSchema>;
export type RunningState = Extract<TimerState, { status: 'running' }>;
export type PausedState = Extract<TimerState, { status: 'paused' }>;

export const IDLE_STATE: TimerState = { status: 'idle', finishedRun: null };

export function isInPhase(state: TimerState): state is RunningState | PausedState {
  return state.status === 'running' || state.status === 'paused';
}

/** Freezes the phase at `timeSec`, clamped between its last resume and its deadline. */
export function pausePhase(state: RunningState | PausedState, timeSec: number): PausedState {
  if (state.status === 'paused') return state;
  const { run, phase, resumedAtSec, phaseEndsAtSec } = state;
  const pausedAtSec = Math.min(Math.max(timeSec, resumedAtSec), phaseEndsAtSec);
  return {
    status: 'paused',
    run,
    phase:
      phase.kind === 'work'
        ? { kind: 'work', block: extendBlock(phase.block, pausedAtSec - resumedAtSec) }
        : phase,
    remainingSec: phaseEndsAtSec - pausedAtSec,
  };
}

export function resumePhase(
  { run, phase, remainingSec }: PausedState,
  nowSec: number,
): RunningState {
  return {
    status: 'running',
    run,
    phase:
      phase.kind === 'work' ? { kind: 'work', block: resumeBlock(phase.block, nowSec) } : phase,
    resumedAtSec: nowSec,
    phaseEndsAtSec: nowSec + remainingSec,
  };
}

export function getRemainingSec(state: RunningState | PausedState, nowSec: number): number {
  return pausePhase(state, nowSec).remainingSec;
}

/** The running or paused work block, as it stands at `nowSec`. */
export function getUnfinishedBlock(state: TimerState, nowSec: number): Block | null {
  if (!isInPhase(state)) return null;
  const { phase } = pausePhase(state, nowSec);
  return phase.kind === 'work' ? phase.block : null;
}
