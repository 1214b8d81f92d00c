import type { AccountScope } from '@/shared/account';
import type { Stats, StatsPeriod } from '@/shared/api';
import type { Acknowledgement } from '@/shared/outbox';
import type { LocalDate } from '@/shared/time';

import {
  addCommandDeltas,
  getCommandDate,
  getOutstandingCommands,
  setTotals,
} from './daily-totals';
import { measureSessionsSec } from './day-sessions';
import type { HistoryCopy } from './history-copy';

interface DateReceipt {
  focusSec: number;
  historyVersion: number;
}

/**
 * Applies the server's responses to the copy so that a total never dips or doubles.
 *
 * While a date has an outstanding command, the server's total may or may not include it, so no
 * total from the server is taken for that date until its last command is acknowledged.
 *
 * Versions are kept in memory only: responses can arrive out of order only within one process.
 */
export class HistorySync {
  /** Dates whose total is taken from the server only together with their sessions. */
  itemizedDates: LocalDate[] = [];
  private readonly newestReceipts = new Map<LocalDate, DateReceipt>();
  private readonly pullVersionsByStartDate = new Map<LocalDate, number>();
  private readonly etags = new Map<StatsPeriod, string>();

  constructor(
    private readonly scope: AccountScope,
    private readonly copy: HistoryCopy,
  ) {}

  async pullTotals(period: StatsPeriod): Promise<void> {
    const response = await this.scope.api.getStats(period, this.etags.get(period));
    if (!response) return;
    const isComplete = this.applyStats(response.stats);
    // A 304 would hide the dates that this pull skipped.
    if (isComplete && response.etag) this.etags.set(period, response.etag);
    else this.etags.delete(period);
    if (isComplete) return;
    await Promise.all(this.itemizedDates.map((date) => this.pullDaySessions(date)));
  }

  async pullDaySessions(localDate: LocalDate): Promise<void> {
    const { sessions, historyVersion } = await this.scope.api.listSessions(localDate, localDate);
    if (historyVersion < (this.newestReceipts.get(localDate)?.historyVersion ?? 0)) return;
    this.copy.saveDaySessions(localDate, sessions, this.scope.today.getState().localDate);

    const { totals, acknowledgedEntryId } = this.copy.store.getState();
    if (!this.itemizedDates.includes(localDate)) return;
    if (this.getOutstandingDates(acknowledgedEntryId).has(localDate)) return;
    const focusSec = measureSessionsSec(sessions);
    this.newestReceipts.set(localDate, { focusSec, historyVersion });
    this.copy.saveTotals({
      totals: setTotals(totals, [[localDate, focusSec]]),
      acknowledgedEntryId,
    });
  }

  applyAcknowledgement({
    entryId,
    command,
    response: { dailyTotal, historyVersion },
  }: Acknowledgement<'createSession' | 'deleteSession'>): void {
    // A null total means that the server never stored the session, so no total changed.
    if (!dailyTotal) return;
    const localDate = getCommandDate(command);

    const sessionId = command.type === 'createSession' ? command.session.id : command.sessionId;
    const sessions = this.copy.getDaySessions(localDate).filter(({ id }) => id !== sessionId);
    if (command.type === 'createSession') sessions.push(command.session);
    this.copy.saveDaySessions(localDate, sessions, this.scope.today.getState().localDate);

    const previousReceipt = this.newestReceipts.get(localDate);
    const receipt =
      previousReceipt && previousReceipt.historyVersion > historyVersion
        ? previousReceipt
        : { focusSec: dailyTotal.focusSec, historyVersion };
    this.newestReceipts.set(localDate, receipt);

    const { totals } = this.copy.store.getState();
    this.copy.saveTotals({
      totals: this.getSkippedDates(entryId).has(localDate)
        ? addCommandDeltas(totals, [command])
        : setTotals(totals, [[localDate, receipt.focusSec]]),
      acknowledgedEntryId: entryId,
    });
  }

  /** Replaces the dates from `from` onward. Returns false when it had to skip one. */
  private applyStats({ from, historyVersion, dailyTotals }: Stats): boolean {
    const { totals, acknowledgedEntryId, hasTotals } = this.copy.store.getState();
    const skippedDates = this.getSkippedDates(acknowledgedEntryId);
    const pulledTotals = new Map(dailyTotals.map((total) => [total.localDate, total.focusSec]));
    for (const localDate of Object.keys(totals)) {
      if (localDate >= from && !pulledTotals.has(localDate)) pulledTotals.set(localDate, 0);
    }

    const differences = [...pulledTotals].filter(([date, sec]) => sec !== (totals[date] ?? 0));
    const changes = differences.filter(
      ([date]) => !skippedDates.has(date) && historyVersion >= this.getDateVersion(date),
    );
    if (changes.length > 0 || !hasTotals) {
      this.copy.saveTotals({ totals: setTotals(totals, changes), acknowledgedEntryId });
    }
    const previousVersion = this.pullVersionsByStartDate.get(from) ?? 0;
    this.pullVersionsByStartDate.set(from, Math.max(previousVersion, historyVersion));
    const hasOutstandingDates = this.getOutstandingDates(acknowledgedEntryId).size > 0;
    return !hasOutstandingDates && changes.length === differences.length;
  }

  /** The newest `historyVersion` that the copy has seen for `localDate`. */
  private getDateVersion(localDate: LocalDate): number {
    let version = this.newestReceipts.get(localDate)?.historyVersion ?? 0;
    for (const [from, pullVersion] of this.pullVersionsByStartDate) {
      if (from <= localDate) version = Math.max(version, pullVersion);
    }
    return version;
  }

  /** The dates for which a total from the server is not taken. */
  private getSkippedDates(acknowledgedEntryId: string | null): Set<LocalDate> {
    return new Set([...this.getOutstandingDates(acknowledgedEntryId), ...this.itemizedDates]);
  }

  private getOutstandingDates(acknowledgedEntryId: string | null): Set<LocalDate> {
    const commands = getOutstandingCommands(this.scope.outbox.getEntries(), acknowledgedEntryId);
    return new Set(commands.map(getCommandDate));
  }
}
