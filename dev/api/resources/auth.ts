import * as v from 'valibot';

import { createFakeUuid } from '../../fakes/uuid';
import { insertAccount, type Account, type Database } from '../database';
import { NO_CONTENT, parseInput, Refusal } from '../http';
import type { PublicRoutes, Routes } from '../route';
import { languageSchema, normalizeIdentifier } from '../schemas';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_WRONG_ATTEMPT_COUNT = 5;

const codeRequestSchema = v.object({ email: v.string(), language: v.optional(languageSchema) });
const verificationSchema = v.object({ email: v.string(), code: v.string() });

function parseEmail(text: string): string {
  const email = normalizeIdentifier(text);
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) throw new Refusal('invalid_email', 'email');
  return email;
}

function encodeTokenSegment(claims: object): string {
  return btoa(JSON.stringify(claims)).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Returns an unsigned JWT. The app reads its user id from the `sub` claim. */
export function issueToken(database: Database, userId: string): string {
  const header = encodeTokenSegment({ alg: 'none', typ: 'JWT' });
  const token = `${header}.${encodeTokenSegment({ sub: userId, jti: createFakeUuid() })}.unsigned`;
  database.userIdsByToken.set(token, userId);
  return token;
}

export function authenticate(database: Database, token: string | null): Account {
  const userId = database.userIdsByToken.get(token ?? '');
  if (!userId) throw new Refusal('unauthorized');
  const account = database.accounts.get(userId);
  if (!account) throw new Refusal('account_deleted');
  return account;
}

function consumeCode(database: Database, email: string, code: string): void {
  const stored = database.codesByEmail.get(email);
  if (!stored || stored.expiresAtMs <= database.getTimeMs()) throw new Refusal('invalid_code');
  if (stored.wrongAttemptCount >= MAX_WRONG_ATTEMPT_COUNT) throw new Refusal('rate_limited');
  if (stored.code !== code.replace(/\s/g, '')) {
    stored.wrongAttemptCount += 1;
    throw new Refusal('invalid_code');
  }
  database.codesByEmail.delete(email);
}

export const signInRoutes: PublicRoutes = {
  'POST /auth/code'({ database, body }) {
    database.codesByEmail.set(parseEmail(parseInput(codeRequestSchema, body).email), {
      code: String(Math.floor(100_000 + Math.random() * 900_000)),
      expiresAtMs: database.getTimeMs() + CODE_LIFETIME_MS,
      wrongAttemptCount: 0,
    });
    return { status: 202 };
  },

  'POST /auth/verify'({ database, body }) {
    const verification = parseInput(verificationSchema, body);
    const email = parseEmail(verification.email);
    consumeCode(database, email, verification.code);
    const { id, profile } =
      [...database.accounts.values()].find((account) => account.email === email) ??
      insertAccount(database, createFakeUuid(), email);
    return { status: 200, body: { token: issueToken(database, id), isNew: !profile, userId: id } };
  },
};

export const signOutRoutes: Routes = {
  'POST /auth/signout'({ database, token }) {
    database.userIdsByToken.delete(token ?? '');
    return NO_CONTENT;
  },
};
