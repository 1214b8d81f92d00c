import type { DailyTotal, ProfileUpdate, Session, User } from '@/shared/api/types';

import { DEFAULT_TIME_ZONE } from '../fakes/device-state';
import { createFakeUuid } from '../fakes/uuid';
import { getAccount, insertAccount, type Database } from './database';
import { issueToken } from './resources/auth';
import { listDailyTotals, listSessions } from './resources/daily-totals';
import { handleRequest } from './router';
import { buildSession, type SessionFields, type SessionUpload } from './session-builder';

export interface TestUser extends User {
  token: string;
}

/** Synchronous shortcuts for tests. They bypass the device's transport, but not the rules. */
export interface SetupHelpers {
  /** Sends `route`, such as `GET /friends`, as `user`. It throws on a refusal. */
  send<Body = unknown>(user: { token: string }, route: string, body?: unknown): Body;
  /** Creates a signed-in account with a profile. Its email defaults to `USERNAME@example.com`. */
  createUser(fields?: ProfileUpdate & { email?: string }): TestUser;
  /** Creates a signed-in account that has no profile yet. */
  createAccount(email: string): { id: string; token: string };
  /** Signs the same account in on another device. */
  issueToken(user: { id: string }): string;
  addSessions(user: TestUser, sessions: SessionFields[]): SessionUpload[];
  /** Returns the friendship's id. */
  sendFriendRequest(requester: TestUser, addressee: TestUser): string;
  /** Returns the friendship's id. The addressee and the requester each get a notice. */
  makeFriends(requester: TestUser, addressee: TestUser): string;
  getLastCode(email: string): string;
  listSessions(user: { id: string }): Session[];
  listDailyTotals(user: { id: string }): DailyTotal[];
}

export function createSetupHelpers(database: Database): SetupHelpers {
  const helpers: SetupHelpers = {
    send<Body>({ token }: { token: string }, route: string, body?: unknown) {
      const [method = '', path = '', search] = route.split(/[ ?]/);
      const query = search ? Object.fromEntries(new URLSearchParams(search)) : {};
      const request = { method, path, query, body, token, ifNoneMatch: null };
      const response = handleRequest(database, request);
      if (response.status >= 400) {
        throw new Error(`${route} gave ${response.status}: ${JSON.stringify(response.body)}`);
      }
      return response.body as Body;
    },
    createAccount(email) {
      const { id } = insertAccount(database, createFakeUuid(), email);
      return { id, token: issueToken(database, id) };
    },
    createUser({ email, ...fields } = {}) {
      const { username = `user${database.accounts.size + 1}` } = fields;
      const account = helpers.createAccount(email ?? `${username}@example.com`);
      const profile = { username, displayName: username, timeZone: DEFAULT_TIME_ZONE, ...fields };
      return { ...helpers.send<User>(account, 'PUT /me', profile), token: account.token };
    },
    issueToken: ({ id }) => issueToken(database, id),
    addSessions(user, sessions) {
      const uploads = sessions.map((fields) =>
        buildSession({ timeZone: user.timeZone, ...fields }),
      );
      uploads.forEach((upload) => helpers.send(user, 'POST /sessions', upload));
      return uploads;
    },
    sendFriendRequest: (requester, { username }) =>
      helpers.send<{ id: string }>(requester, 'POST /friends/requests', { username }).id,
    makeFriends(requester, addressee) {
      const friendshipId = helpers.sendFriendRequest(requester, addressee);
      helpers.send(addressee, `POST /friends/${friendshipId}/accept`);
      return friendshipId;
    },
    getLastCode(email) {
      const stored = database.codesByEmail.get(email);
      if (!stored) throw new Error(`No unused sign-in code exists for ${email}.`);
      return stored.code;
    },
    listSessions: ({ id }) => listSessions(getAccount(database, id)),
    listDailyTotals: ({ id }) => listDailyTotals(getAccount(database, id)),
  };
  return helpers;
}
