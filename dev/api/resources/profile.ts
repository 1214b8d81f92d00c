import * as v from 'valibot';

import type { PublicUser, User } from '@/shared/api/types';

import { createFakeUuid } from '../../fakes/uuid';
import type { Account, Database, Profile } from '../database';
import { NO_CONTENT, parseInput, Refusal } from '../http';
import type { PublicRoutes, Routes } from '../route';
import * as schemas from '../schemas';

const profileSchema = v.object({
  username: v.pipe(v.string(), v.transform(schemas.normalizeUsername)),
  displayName: schemas.createNameSchema(2, 30),
  dailyGoalMin: v.optional(schemas.createIntegerSchema(15, 960), 120),
  language: v.optional(schemas.languageSchema, 'en'),
  timeZone: schemas.timeZoneSchema,
});

export function getProfile({ profile }: Account): Profile {
  if (!profile) throw new Refusal('profile_required');
  return profile;
}

export function getTimeZone({ profile }: Account): string {
  return profile?.timeZone ?? 'UTC';
}

function toUser(account: Account): User {
  const { id, email, createdAt } = account;
  return { id, email, createdAt, ...getProfile(account) };
}

export function toPublicUser(account: Account): PublicUser {
  const { username, displayName, avatarUrl } = getProfile(account);
  return { id: account.id, username, displayName, avatarUrl };
}

export function findAccountByUsername(database: Database, username: string): Account | undefined {
  return [...database.accounts.values()].find(({ profile }) => profile?.username === username);
}

export const profileRoutes: Routes = {
  'GET /me': ({ account }) => ({ status: 200, body: toUser(account) }),

  'PUT /me'({ database, account, body }) {
    const changes = parseInput(v.looseObject({}), body);
    const fields = parseInput(profileSchema, { ...account.profile, ...changes });
    if (!/^[a-z0-9_]{3,20}$/.test(fields.username)) {
      throw new Refusal('invalid_username', 'username');
    }
    const owner = findAccountByUsername(database, fields.username);
    if (owner && owner !== account) throw new Refusal('username_taken', 'username');

    account.profile = { ...fields, avatarUrl: account.profile?.avatarUrl ?? null };
    return { status: 200, body: toUser(account) };
  },

  'DELETE /me'({ database, account }) {
    database.accounts.delete(account.id);
    for (const { id, requesterId, addresseeId } of database.friendships.values()) {
      if (requesterId === account.id || addresseeId === account.id) database.friendships.delete(id);
    }
    for (const other of database.accounts.values()) {
      other.notices = other.notices.filter(({ fromUserId }) => fromUserId !== account.id);
      other.blocks.delete(account.id);
    }
    return NO_CONTENT;
  },

  // The image is neither decoded nor kept.
  'POST /me/avatar'({ account, body }) {
    if (!(body instanceof FormData)) throw new Refusal('invalid_request');
    getProfile(account).avatarUrl = `/avatars/${createFakeUuid()}`;
    return { status: 200, body: toUser(account) };
  },

  'DELETE /me/avatar'({ account }) {
    getProfile(account).avatarUrl = null;
    return { status: 200, body: toUser(account) };
  },
};

export const avatarFileRoutes: PublicRoutes = {
  'GET /avatars/:key'({ database, path }) {
    if (![...database.accounts.values()].some(({ profile }) => profile?.avatarUrl === path)) {
      throw new Refusal('not_found');
    }
    return { status: 200, headers: { 'content-type': 'image/jpeg' } };
  },
};
