import * as v from 'valibot';

import type { FriendEntry, FriendLists } from '@/shared/api/types';

import { createFakeUuid } from '../../fakes/uuid';
import { getAccount, getTimestamp } from '../database';
import type { Account, Database, Friendship } from '../database';
import { parseInput, Refusal } from '../http';
import type { Routes } from '../route';
import { normalizeUsername } from '../schemas';
import * as friendships from './friendships';
import { getPresence } from './presence';
import { findAccountByUsername, getProfile, toPublicUser } from './profile';

const DAY_MS = 86_400_000;
const MAX_DAILY_REQUEST_COUNT = 50;

const usernameSchema = v.object({ username: v.pipe(v.string(), v.transform(normalizeUsername)) });

function findVisibleAccount(database: Database, viewer: Account, input: unknown): Account {
  const account = findAccountByUsername(database, parseInput(usernameSchema, input).username);
  if (!account || account.blocks.has(viewer.id)) throw new Refusal('user_not_found');
  return account;
}

function listFriends(database: Database, account: Account): FriendLists {
  const lists: FriendLists = { friends: [], incoming: [], outgoing: [], blocked: [] };
  for (const friendship of friendships.listFriendships(database, account)) {
    const { id, status, requesterId, updatedAt } = friendship;
    const other = friendships.getOtherAccount(database, friendship, account);
    const entry: FriendEntry = { id, user: toPublicUser(other), updatedAt };
    if (status === 'accepted') {
      lists.friends.push({ ...entry, presence: getPresence(database, other) });
    } else if (status === 'pending') {
      lists[requesterId === account.id ? 'outgoing' : 'incoming'].push(entry);
    }
  }
  lists.blocked = [...account.blocks].map(([userId, { friendshipId, createdAt }]) => ({
    id: friendshipId,
    user: toPublicUser(getAccount(database, userId)),
    updatedAt: createdAt,
  }));
  return lists;
}

function insertRequest(database: Database, requester: Account, addressee: Account): Friendship {
  const nowMs = database.getTimeMs();
  const recentRequests = friendships
    .listFriendships(database, requester)
    .filter(
      ({ requesterId, createdAtMs }) =>
        requesterId === requester.id && createdAtMs > nowMs - DAY_MS,
    );
  if (recentRequests.length >= MAX_DAILY_REQUEST_COUNT) throw new Refusal('friend_request_limit');
  friendships.checkFriendLimit(database, requester);

  const friendship: Friendship = {
    id: createFakeUuid(),
    requesterId: requester.id,
    addresseeId: addressee.id,
    status: 'pending',
    createdAtMs: nowMs,
    updatedAt: getTimestamp(database),
  };
  database.friendships.set(friendship.id, friendship);
  friendships.sendNotice(database, friendship, requester, 'request');
  return friendship;
}

export const friendRoutes: Routes = {
  'GET /users': ({ database, account, query }) => ({
    status: 200,
    body: { user: toPublicUser(findVisibleAccount(database, account, query)) },
  }),

  'GET /friends': ({ database, account }) => ({
    status: 200,
    body: listFriends(database, account),
  }),

  'POST /friends/requests'({ database, account, body }) {
    getProfile(account);
    const addressee = findVisibleAccount(database, account, body);
    if (addressee === account) throw new Refusal('cannot_add_self');
    if (account.blocks.has(addressee.id)) throw new Refusal('user_blocked');

    const existing = friendships.findActiveFriendship(database, account, addressee);
    if (existing?.status === 'accepted') throw new Refusal('already_friends');
    if (existing?.requesterId === account.id) throw new Refusal('request_already_sent');
    if (existing) friendships.acceptRequest(database, existing);

    const { id, status } = existing ?? insertRequest(database, account, addressee);
    return { status: 201, body: { id, status } };
  },
};
