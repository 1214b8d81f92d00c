import type { ModelSession } from './session';

export type Totals = Readonly<Record<string, number>>;

/** What one device has done, as far as its current process knows. */
export interface DeviceHistory {
  sessions: ModelSession[];
  deletedKeys: string[];
}

export interface DisplayBounds {
  minSec: number;
  maxSec: number;
  /** How far the total may fall below its peak. */
  maxDipSec: number;
}

function sumSessionsSec(sessions: ModelSession[]): number {
  return sessions.reduce((sum, { seconds }) => sum + seconds.length, 0);
}

/** The account's history: every session that either timer model produced, and its fate. */
export class HistoryModel {
  private readonly sessionsByKey = new Map<string, ModelSession>();
  private readonly secondsByDate = new Map<string, Set<number>>();
  private readonly uploadedKeys = new Set<string>();
  private readonly requestedDeletionKeys = new Set<string>();
  private readonly serverDeletionKeys = new Set<string>();

  listDates(): string[] {
    return [...this.secondsByDate.keys()];
  }

  recordSession(session: ModelSession): void {
    if (this.sessionsByKey.has(session.key)) return;
    this.sessionsByKey.set(session.key, session);
    addSeconds(this.secondsByDate, session);
  }

  recordUpload(key: string): void {
    this.uploadedKeys.add(key);
  }

  recordDeletionRequest(key: string): void {
    this.requestedDeletionKeys.add(key);
  }

  recordServerDeletion(key: string): void {
    this.serverDeletionKeys.add(key);
  }

  /** A session or a deletion counts if its device still knows of it, or if it reached the server. */
  listExpectedSessions(devices: DeviceHistory[]): ModelSession[] {
    const loggedKeys = new Set(devices.flatMap(({ sessions }) => sessions.map(({ key }) => key)));
    const deletedKeys = new Set(devices.flatMap((device) => device.deletedKeys));
    return [...this.sessionsByKey.values()]
      .filter(({ key }) => loggedKeys.has(key) || this.uploadedKeys.has(key))
      .filter(({ key }) => !deletedKeys.has(key) && !this.serverDeletionKeys.has(key));
  }

  /** The range in which `device` must show the total of `localDate`, whatever it has pulled. */
  getDisplayBounds(device: DeviceHistory, localDate: string): DisplayBounds {
    const sessions = [...this.sessionsByKey.values()].filter(
      (session) => session.localDate === localDate,
    );
    const isOwn = ({ key }: ModelSession): boolean =>
      device.sessions.some((session) => session.key === key);
    const isDeleted = ({ key }: ModelSession): boolean => this.requestedDeletionKeys.has(key);
    const isKnowable = (session: ModelSession): boolean =>
      (isOwn(session) || this.uploadedKeys.has(session.key)) &&
      !device.deletedKeys.includes(session.key);

    const overlapSec = sumSessionsSec(sessions) - (this.secondsByDate.get(localDate)?.size ?? 0);
    const keptOwnSessions = sessions.filter((session) => isOwn(session) && !isDeleted(session));
    return {
      minSec: sumSessionsSec(keptOwnSessions) - overlapSec,
      maxSec: sumSessionsSec(sessions.filter(isKnowable)),
      maxDipSec: sumSessionsSec(sessions.filter(isDeleted)) + overlapSec,
    };
  }
}

/** A date's total is the number of distinct seconds in its sessions. */
export function countTotals(sessions: ModelSession[]): Totals {
  const secondsByDate = new Map<string, Set<number>>();
  sessions.forEach((session) => addSeconds(secondsByDate, session));
  return Object.fromEntries([...secondsByDate].map(([date, seconds]) => [date, seconds.size]));
}

function addSeconds(secondsByDate: Map<string, Set<number>>, session: ModelSession): void {
  const seconds = secondsByDate.get(session.localDate) ?? new Set();
  session.seconds.forEach((second) => seconds.add(second));
  secondsByDate.set(session.localDate, seconds);
}
