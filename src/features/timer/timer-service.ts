import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { measureSessionsSec, type HistoryService } from '@/features/history';
import type { SettingsService } from '@/features/settings';
import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import { sessionSchema, type Session } from '@/shared/api';
import { createEmitter } from '@/shared/emitter';
import type { RecordFormat } from '@/shared/storage';
import { splitByLocalDate, toEpochSec, type LocalDate } from '@/shared/time';

import {
  getBlockIntervals,
  getUnfinishedBlock,
  IDLE_STATE,
  reduceTimer,
  timerStateSchema,
  type TimerEvent,
  type TimerState,
  type TimerTransition,
} from './engine';

interface TimerRecord {
  state: TimerState;
  /** Sessions that ended in the transition to `state`, until they are in the outbox. */
  finishedSessions: Session[];
}

const RECORD_NAME = 'timer';
const RECORD_FORMAT: RecordFormat<TimerRecord> = {
  version: 1,
  schema: v.object({ state: timerStateSchema, finishedSessions: v.array(sessionSchema) }),
};

export type Recovery =
  { type: 'blockSaved'; focusSec: number } | { type: 'pauseRestored' } | { type: 'keptRunning' };

export interface TimerSnapshot {
  state: TimerState;
  /** The clock at the last event. Only this field changes on an ordinary tick. */
  nowSec: number;
  recovery: Recovery | null;
}

/** Runs the engine against the device's clock, and stores each transition. */
export class TimerService {
  readonly store;
  private readonly transitions = createEmitter<TimerTransition & { event: TimerEvent }>();
  private restoredBlockId: string | undefined;
  private tickTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly scope: AccountScope,
    private readonly history: HistoryService,
    private readonly settings: SettingsService,
  ) {
    this.store = createStore<TimerSnapshot>(() => ({
      state: IDLE_STATE,
      nowSec: 0,
      recovery: null,
    }));
  }

  /** Restores the stored timer synchronously, then follows the clock and the app's lifecycle. */
  start(): Unsubscribe {
    this.restore();
    const unsubscribe = this.scope.adapters.lifecycle.subscribe((isForeground) =>
      this.dispatch({ type: isForeground ? 'reopen' : 'tick' }),
    );
    return () => {
      unsubscribe();
      clearTimeout(this.tickTimeout);
    };
  }

  dispatch(event: TimerEvent): void {
    const { adapters, connectivity } = this.scope;
    const previous = this.store.getState();
    const nowMs = adapters.clock.getTimeMs();
    const nowSec = toEpochSec(nowMs);
    const transition = reduceTimer(previous.state, event, {
      nowSec,
      previousSec: previous.nowSec,
      timeZone: adapters.locale.getTimeZone(),
      isOffline: connectivity.getState().isOffline,
      shouldAutoStart: this.settings.store.getState().shouldAutoStart,
      createBlockId: adapters.createUuid,
    });
    const { state, sessions } = transition;
    const hasChanged = state !== previous.state;

    if (hasChanged) this.commit({ state, finishedSessions: sessions });
    const recovery = getNextRecovery(previous.recovery, event, transition);
    this.store.setState({ state, nowSec, recovery });
    if (hasChanged) this.transitions.emit({ ...transition, event });

    clearTimeout(this.tickTimeout);
    if (this.store.getState().state.status === 'running' && adapters.lifecycle.isForeground()) {
      this.tickTimeout = setTimeout(() => this.dispatch({ type: 'tick' }), 1000 - (nowMs % 1000));
    }
  }

  dismissRecovery(): void {
    this.store.setState({ recovery: null });
  }

  /** Calls `listener` after each event that changed the state. */
  onTransition(
    listener: (transition: TimerTransition & { event: TimerEvent }) => void,
  ): Unsubscribe {
    return this.transitions.subscribe(listener);
  }

  private restore(): void {
    const record = this.scope.records.read(RECORD_NAME, RECORD_FORMAT);
    if (record) {
      this.restoredBlockId = getUnfinishedBlock(record.state, Infinity)?.id;
      this.commit(record);
      this.store.setState({ state: record.state });
    }
    this.dispatch({ type: 'reopen' });

    const { state, recovery } = this.store.getState();
    if (recovery) return;
    if (state.status === 'paused') this.store.setState({ recovery: { type: 'pauseRestored' } });
    if (state.status === 'running') this.store.setState({ recovery: { type: 'keptRunning' } });
  }

  /** The first write is the atomic one. After a kill at a later write, `restore` repeats the rest. */
  private commit({ state, finishedSessions }: TimerRecord): void {
    this.scope.records.write(RECORD_NAME, RECORD_FORMAT, { state, finishedSessions });
    finishedSessions.forEach((session) => this.history.logSession(session));
    this.scope.records.write(RECORD_NAME, RECORD_FORMAT, { state, finishedSessions: [] });
    this.history.setItemizedDates(this.listRestoredBlockDates(state));
  }

  /** If a write failed before the kill, the server may already hold the restored block. */
  private listRestoredBlockDates(state: TimerState): LocalDate[] {
    const block = getUnfinishedBlock(state, Infinity);
    if (!block || block.id !== this.restoredBlockId) return [];
    return [...splitByLocalDate(getBlockIntervals(block), block.timeZone).keys()];
  }
}

/** A recovery notice lasts until the user dismisses it, gives a command, or a phase ends. */
function getNextRecovery(
  recovery: Recovery | null,
  event: TimerEvent,
  { sessions, hasPhaseEnded }: TimerTransition,
): Recovery | null {
  if (event.type === 'reopen' && sessions.length > 0) {
    return { type: 'blockSaved', focusSec: measureSessionsSec(sessions) };
  }
  const isCommand = !['tick', 'reopen', 'dismissSummary'].includes(event.type);
  return isCommand || hasPhaseEnded ? null : recovery;
}
