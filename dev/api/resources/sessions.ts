import * as v from 'valibot';

import type { HistoryReceipt } from '@/shared/api/types';
import { countDaysBetween } from '@/shared/time';

import type { Account, Database } from '../database';
import { parseInput, Refusal } from '../http';
import type { Routes } from '../route';
import { localDateSchema, uuidSchema } from '../schemas';
import { getDailyTotal, listSessions } from './daily-totals';
import { listFriendAccounts } from './friendships';
import { getTimeZone } from './profile';
import { parseSession, validateSession } from './session-validation';

const MAX_RANGE_DAY_COUNT = 366;

const rangeSchema = v.object({ from: localDateSchema, to: localDateSchema });

function createReceipt(account: Account, localDate: string | null): HistoryReceipt {
  const dailyTotal = localDate === null ? null : getDailyTotal(account, localDate);
  return { dailyTotal, historyVersion: account.historyVersion };
}

function recordHistoryChange(database: Database, account: Account): void {
  account.historyVersion += 1;
  for (const recipient of [account, ...listFriendAccounts(database, account)]) {
    recipient.events.emit({ type: 'sessions_changed' });
  }
}

export const sessionRoutes: Routes = {
  'GET /sessions'({ account, query }) {
    const { from, to } = parseInput(rangeSchema, query);
    if (to < from || countDaysBetween(from, to) >= MAX_RANGE_DAY_COUNT) {
      throw new Refusal('invalid_field', 'to');
    }
    const { historyVersion } = account;
    return { status: 200, body: { sessions: listSessions(account, from, to), historyVersion } };
  },

  'POST /sessions'({ database, account, body }) {
    const session = parseSession(body, getTimeZone(account));
    validateSession(session, database.getTimeMs());

    const existing = account.sessions.get(session.id);
    if (existing || account.sessionTombstones.has(session.id)) {
      return { status: 200, body: createReceipt(account, (existing ?? session).localDate) };
    }
    account.sessions.set(session.id, session);
    recordHistoryChange(database, account);
    return { status: 201, body: createReceipt(account, session.localDate) };
  },

  'DELETE /sessions/:id'({ database, account, pathParameters }) {
    const sessionId = parseInput(uuidSchema, pathParameters[0]);
    const localDate =
      account.sessions.get(sessionId)?.localDate ??
      account.sessionTombstones.get(sessionId) ??
      null;
    account.sessionTombstones.set(sessionId, localDate);
    if (account.sessions.delete(sessionId)) recordHistoryChange(database, account);
    return { status: 200, body: createReceipt(account, localDate) };
  },
};
