import type { Session } from '@/shared/api';
import { measureUnionSec, parseInterval, type LocalDate } from '@/shared/time';

import { getCommandDate, type HistoryCommand } from './daily-totals';

export interface ListedSession extends Session {
  isPending: boolean;
}

/** The focus time of `sessions`, with overlap counted once, as the server counts it. */
export function measureSessionsSec(sessions: Session[]): number {
  return measureUnionSec(sessions.flatMap((session) => session.intervals.map(parseInterval)));
}

/** Applies the commands of `localDate` to its stored sessions, and sorts by start time. */
export function listDaySessions(
  localDate: LocalDate,
  storedSessions: Session[],
  commands: HistoryCommand[],
): ListedSession[] {
  const sessionsById = new Map(
    storedSessions.map((session) => [session.id, { ...session, isPending: false }]),
  );
  for (const command of commands) {
    if (getCommandDate(command) !== localDate) continue;
    if (command.type === 'deleteSession') sessionsById.delete(command.sessionId);
    else sessionsById.set(command.session.id, { ...command.session, isPending: true });
  }
  return [...sessionsById.values()].sort(
    (a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt),
  );
}
