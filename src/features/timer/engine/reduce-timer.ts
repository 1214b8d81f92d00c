import type { Session, SessionSource } from '@/shared/api';

import { createBlock, createSessions } from './block';
import { getBreakKind, getPhaseLengthSec, isLastBreak, type Plan } from './plan';
import {
  IDLE_STATE,
  isInPhase,
  pausePhase,
  resumePhase,
  type PausedState,
  type Phase,
  type Run,
  type RunningState,
  type TimerState,
} from './state';

const ABANDONED_RUN_SEC = 12 * 3600;

export type TimerEvent =
  /** A second passed in the foreground. */
  | { type: 'tick' }
  /** A cold start or a return to the foreground: the time since the last event was unattended. */
  | { type: 'reopen' }
  /** `plan` is used only when no run is in progress. */
  | { type: 'start'; plan: Plan }
  | { type: 'pause' | 'resume' | 'skip' | 'stop' | 'dismissSummary' };

export interface TimerContext {
  nowSec: number;
  /** The clock at the previous event of this process, which reveals a jump back. */
  previousSec: number;
  timeZone: string;
  isOffline: boolean;
  shouldAutoStart: boolean;
  createBlockId(): string;
}

export interface TimerTransition {
  /** The same object as the input when nothing changed. */
  state: TimerState;
  sessions: Session[];
  /** A phase reached its deadline. */
  hasPhaseEnded: boolean;
  /** A block ended under the minimum length, so it gave no session. */
  hasDiscardedBlock: boolean;
}

/** The whole timer. Every event first brings the state up to `nowSec`, then applies its command. */
export function reduceTimer(
  state: TimerState,
  event: TimerEvent,
  context: TimerContext,
): TimerTransition {
  const isAttended = event.type !== 'reopen';
  const advanced = advanceClock(state, isAttended, context);
  // The user meant to skip the phase that has just ended, not the one after it.
  if (event.type === 'skip' && advanced.hasPhaseEnded) return advanced;
  const commanded = applyCommand(advanced.state, event, context);
  return {
    state: commanded.state,
    sessions: [...advanced.sessions, ...commanded.sessions],
    hasPhaseEnded: advanced.hasPhaseEnded,
    hasDiscardedBlock: commanded.hasDiscardedBlock && !advanced.hasPhaseEnded,
  };
}

function moveTo(state: TimerState): TimerTransition {
  return { state, sessions: [], hasPhaseEnded: false, hasDiscardedBlock: false };
}

function advanceClock(
  state: TimerState,
  isAttended: boolean,
  context: TimerContext,
): TimerTransition {
  if (state.status !== 'running') return moveTo(state);
  const { nowSec } = context;

  // A jump back is a pause at the last known time and a resume at the new one.
  const lastKnownSec = Math.max(state.resumedAtSec, context.previousSec);
  if (nowSec < lastKnownSec) return moveTo(resumePhase(pausePhase(state, lastKnownSec), nowSec));
  if (nowSec < state.phaseEndsAtSec) return moveTo(state);

  const ending: PhaseEnding = {
    endSec: state.phaseEndsAtSec,
    source: isAttended ? getAttendedSource(context) : 'recovered',
    isSkipped: false,
    shouldStartBlock: isAttended && context.shouldAutoStart,
  };
  const ended = endPhase(state, ending, context);
  // The break after a block can be over too. A block that follows starts now, so this stops there.
  const next = advanceClock(ended.state, isAttended, context).state;
  const isAbandoned = next.status !== 'idle' && nowSec - state.resumedAtSec > ABANDONED_RUN_SEC;
  return { ...ended, state: isAbandoned ? IDLE_STATE : next, hasPhaseEnded: true };
}

function applyCommand(
  state: TimerState,
  event: TimerEvent,
  context: TimerContext,
): TimerTransition {
  const { nowSec } = context;
  switch (event.type) {
    case 'tick':
    case 'reopen':
      return moveTo(state);
    case 'start':
      if (isInPhase(state)) return moveTo(state);
      return moveTo(
        startBlock(state.status === 'idle' ? createRun(event.plan) : state.run, context),
      );
    case 'pause':
      return moveTo(state.status === 'running' ? pausePhase(state, nowSec) : state);
    case 'resume':
      return moveTo(state.status === 'paused' ? resumePhase(state, nowSec) : state);
    case 'skip':
      return skipPhase(state, context);
    case 'stop':
      return state.status === 'idle'
        ? moveTo(state)
        : { ...skipPhase(state, context), state: IDLE_STATE };
    case 'dismissSummary':
      return moveTo(state.status === 'idle' ? IDLE_STATE : state);
  }
}

function skipPhase(state: TimerState, context: TimerContext): TimerTransition {
  if (!isInPhase(state)) return moveTo(state);
  const source = getAttendedSource(context);
  const ending = { endSec: context.nowSec, source, isSkipped: true, shouldStartBlock: true };
  return endPhase(state, ending, context);
}

interface PhaseEnding {
  endSec: number;
  source: SessionSource;
  isSkipped: boolean;
  /** Whether a block that is due starts by itself, or waits for Start. */
  shouldStartBlock: boolean;
}

function endPhase(
  state: RunningState | PausedState,
  ending: PhaseEnding,
  context: TimerContext,
): TimerTransition {
  const { run, phase } = pausePhase(state, ending.endSec);
  const { plan } = run;

  function enterNextBlock(nextRun: Run): TimerState {
    return ending.shouldStartBlock
      ? startBlock(nextRun, context)
      : { status: 'waiting', run: nextRun };
  }

  if (phase.kind !== 'work') {
    if (!isLastBreak(plan, phase.kind)) return moveTo(enterNextBlock(run));
    return moveTo(ending.isSkipped ? startBlock(createRun(plan), context) : IDLE_STATE);
  }

  const sessions = createSessions(phase.block, plan, ending.source);
  const nextRun: Run = {
    plan,
    completedBlockCount: run.completedBlockCount + 1,
    loggedSec: sessions.reduce((sum, session) => sum + session.focusSec, run.loggedSec),
  };
  const breakKind = getBreakKind(plan, nextRun.completedBlockCount);
  let nextState: TimerState;
  if (breakKind === null) nextState = { status: 'idle', finishedRun: nextRun };
  else if (getPhaseLengthSec(plan, breakKind) === 0) nextState = enterNextBlock(nextRun);
  else nextState = startPhase(nextRun, { kind: breakKind }, ending.endSec);
  return { ...moveTo(nextState), sessions, hasDiscardedBlock: sessions.length === 0 };
}

function createRun(plan: Plan): Run {
  return { plan, completedBlockCount: 0, loggedSec: 0 };
}

function startBlock(run: Run, { createBlockId, timeZone, nowSec }: TimerContext): RunningState {
  const block = createBlock(createBlockId(), timeZone, nowSec);
  return startPhase(run, { kind: 'work', block }, nowSec);
}

function startPhase(run: Run, phase: Phase, startSec: number): RunningState {
  const phaseEndsAtSec = startSec + getPhaseLengthSec(run.plan, phase.kind);
  return { status: 'running', run, phase, resumedAtSec: startSec, phaseEndsAtSec };
}

function getAttendedSource({ isOffline }: TimerContext): SessionSource {
  return isOffline ? 'offline' : 'live';
}
