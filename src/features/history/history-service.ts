import { QueryObserver, type QueryObserverOptions } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import type { Session, StatsPeriod } from '@/shared/api';
import { getRetryInterval } from '@/shared/query';
import type { LocalDate } from '@/shared/time';

import {
  addCommandDeltas,
  dropNegativeTotals,
  getOutstandingCommands,
  type DailyTotals,
  type HistoryCommand,
} from './daily-totals';
import { listDaySessions, measureSessionsSec, type ListedSession } from './day-sessions';
import { HistoryCopy } from './history-copy';
import { HistorySync } from './history-sync';

const SCREEN_QUERY_KEY = 'history';

export interface HistoryState {
  /** The copy plus the outbox: the one source of every figure that the app shows. */
  totals: DailyTotals;
  outstandingCommands: HistoryCommand[];
}

/** Logs and deletes sessions through the outbox, and keeps the totals and day lists current. */
export class HistoryService {
  readonly copy: HistoryCopy;
  readonly store;
  private readonly sync: HistorySync;

  constructor(private readonly scope: AccountScope) {
    this.copy = new HistoryCopy(scope.records);
    this.sync = new HistorySync(scope, this.copy);
    // A kill can fall between storing an acknowledgement and removing its entry.
    const { acknowledgedEntryId } = this.copy.store.getState();
    if (acknowledgedEntryId) scope.outbox.discard(acknowledgedEntryId);
    this.store = createStore<HistoryState>(() => this.deriveState());
  }

  start(): Unsubscribe {
    const { outbox, queryClient } = this.scope;
    // Pulled at start, and again when every query is invalidated: on foreground and on reconnect.
    const fullHistoryObserver = new QueryObserver(queryClient, {
      queryKey: ['fullHistory'],
      queryFn: () => this.pullTotals('fiveYears'),
      refetchInterval: getRetryInterval,
    });
    const subscriptions = [
      this.copy.store.subscribe((state, previous) => {
        if (state.totals !== previous.totals) this.store.setState(this.deriveState());
      }),
      outbox.store.subscribe((state, previous) => {
        if (!shallow(this.listOutstandingCommands(), this.store.getState().outstandingCommands)) {
          this.store.setState(this.deriveState());
        }
        if (previous.isSending && !state.isSending && !state.failure) void this.refreshScreens();
      }),
      outbox.onAcknowledged(['createSession', 'deleteSession'], (acknowledgement) =>
        this.sync.applyAcknowledgement(acknowledgement),
      ),
      fullHistoryObserver.subscribe(() => undefined),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Logging a session that is already in the outbox changes nothing. */
  logSession(session: Session): void {
    const deltaSec = this.measureDeltaSec(session.localDate, (sessions) => [...sessions, session]);
    this.scope.outbox.enqueue({ type: 'createSession', session, deltaSec }, session.id);
  }

  deleteSession({ id, localDate }: Pick<Session, 'id' | 'localDate'>): void {
    const deltaSec = this.measureDeltaSec(localDate, (sessions) =>
      sessions.filter((session) => session.id !== id),
    );
    this.scope.outbox.enqueue({ type: 'deleteSession', sessionId: id, localDate, deltaSec });
  }

  /**
   * Names the dates on which the server may already hold a session that is still to be logged.
   * Their totals then never include a session that `logSession` could not see to overlap.
   */
  setItemizedDates(localDates: LocalDate[]): void {
    this.sync.itemizedDates = localDates;
  }

  /** The sessions of `localDate` that this device knows, pending ones included. */
  listSessions(localDate: LocalDate): ListedSession[] {
    const storedSessions = this.copy.getDaySessions(localDate);
    return listDaySessions(localDate, storedSessions, this.listOutstandingCommands());
  }

  /** Pulls again the periods and the day that are on screen. */
  refreshScreens(): Promise<void> {
    return this.scope.queryClient.invalidateQueries({ queryKey: [SCREEN_QUERY_KEY] });
  }

  getTotalsQuery(period: StatsPeriod): QueryObserverOptions<null> {
    return {
      queryKey: [SCREEN_QUERY_KEY, 'totals', period],
      queryFn: () => this.pullTotals(period),
    };
  }

  getDaySessionsQuery(localDate: LocalDate): QueryObserverOptions<null> {
    return {
      queryKey: [SCREEN_QUERY_KEY, 'sessions', localDate],
      queryFn: () => this.sync.pullDaySessions(localDate).then(() => null),
    };
  }

  /** Also pulls today's sessions when they do not add up to its total, so Day opens offline. */
  private async pullTotals(period: StatsPeriod): Promise<null> {
    await this.sync.pullTotals(period);
    const today = this.scope.today.getState().localDate;
    const totalSec = this.store.getState().totals[today] ?? 0;
    if (measureSessionsSec(this.listSessions(today)) !== totalSec) {
      await this.sync.pullDaySessions(today);
    }
    return null;
  }

  /**
   * The effect of `change` on the total of `localDate`. A day's list can hold a session that its
   * total does not include yet, so the total is never taken below the sum of the changed list.
   */
  private measureDeltaSec(
    localDate: LocalDate,
    change: (sessions: Session[]) => Session[],
  ): number {
    const sessions = this.listSessions(localDate);
    const totalSec = this.deriveState().totals[localDate] ?? 0;
    return measureSessionsSec(change(sessions)) - Math.min(measureSessionsSec(sessions), totalSec);
  }

  private listOutstandingCommands(): HistoryCommand[] {
    const { acknowledgedEntryId } = this.copy.store.getState();
    return getOutstandingCommands(this.scope.outbox.getEntries(), acknowledgedEntryId);
  }

  private deriveState(): HistoryState {
    const { totals } = this.copy.store.getState();
    const outstandingCommands = this.listOutstandingCommands();
    return {
      totals: dropNegativeTotals(addCommandDeltas(totals, outstandingCommands)),
      outstandingCommands,
    };
  }
}
