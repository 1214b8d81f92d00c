import type { CommandOf, OutboxEntry } from '@/shared/outbox';
import type { LocalDate } from '@/shared/time';

/** Focused seconds by date. A date with no focus is absent. */
export type DailyTotals = Readonly<Record<LocalDate, number>>;

export type HistoryCommand = CommandOf<'createSession' | 'deleteSession'>;

/** The server's totals as last known, and the last outbox entry that they already include. */
export interface TotalsCopy {
  totals: DailyTotals;
  acknowledgedEntryId: string | null;
}

export function getCommandDate(command: HistoryCommand): LocalDate {
  return command.type === 'createSession' ? command.session.localDate : command.localDate;
}

/** The uploads and deletions that the copy does not include yet, in order. */
export function getOutstandingCommands(
  entries: OutboxEntry[],
  acknowledgedEntryId: string | null,
): HistoryCommand[] {
  const refusedSessionIds = new Set<string>();
  const commands: HistoryCommand[] = [];
  for (const { id, command, refusal } of entries) {
    if (id === acknowledgedEntryId) continue;
    if (command.type === 'createSession') {
      if (refusal) refusedSessionIds.add(command.session.id);
      else commands.push(command);
    } else if (command.type === 'deleteSession') {
      // A refused session is not counted, so its deletion has nothing to subtract.
      if (!refusal && !refusedSessionIds.has(command.sessionId)) commands.push(command);
    }
  }
  return commands;
}

/** Returns `totals` with each `[date, seconds]` of `changes` set, dropping dates that reach 0. */
export function setTotals(
  totals: DailyTotals,
  changes: Iterable<[LocalDate, number]>,
): DailyTotals {
  const changedTotals = { ...totals };
  for (const [localDate, focusSec] of changes) {
    if (focusSec !== 0) changedTotals[localDate] = focusSec;
    else Reflect.deleteProperty(changedTotals, localDate);
  }
  return changedTotals;
}

/**
 * A figure in the copy is negative when a deletion was acknowledged before the upload whose
 * `deltaSec` brought its session in. It stays so in the copy, and is never shown.
 */
export function dropNegativeTotals(totals: DailyTotals): DailyTotals {
  if (Object.values(totals).every((focusSec) => focusSec > 0)) return totals;
  return Object.fromEntries(Object.entries(totals).filter(([, focusSec]) => focusSec > 0));
}

export function addCommandDeltas(totals: DailyTotals, commands: HistoryCommand[]): DailyTotals {
  if (commands.length === 0) return totals;
  const changes = new Map<LocalDate, number>();
  for (const command of commands) {
    const localDate = getCommandDate(command);
    changes.set(localDate, (changes.get(localDate) ?? totals[localDate] ?? 0) + command.deltaSec);
  }
  return setTotals(totals, changes);
}
