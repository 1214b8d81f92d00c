import * as v from 'valibot';

import type { FriendAction } from '@/shared/api/types';

import { getTimestamp, type Account, type Database, type Friendship } from '../database';
import { NO_CONTENT, parseInput, Refusal } from '../http';
import type { Routes } from '../route';
import * as friendships from './friendships';

interface ActionContext {
  database: Database;
  friendship: Friendship;
  account: Account;
  other: Account;
}

const actionSchema = v.picklist(['accept', 'decline', 'cancel', 'remove', 'block', 'unblock']);

function deleteRequestNotices(recipient: Account, sender: Account): void {
  recipient.notices = recipient.notices.filter(
    ({ type, fromUserId }) => type !== 'request' || fromUserId !== sender.id,
  );
}

function removeFriend({ database, friendship, account }: ActionContext): void {
  if (friendship.status !== 'accepted') return;
  friendships.setStatus(database, friendship, 'removed');
  friendships.sendNotice(database, friendship, account, 'removed');
}

const actionHandlers: Record<FriendAction, (context: ActionContext) => void> = {
  accept({ database, friendship, account }) {
    if (friendship.addresseeId !== account.id) throw new Refusal('request_not_open');
    if (friendship.status === 'accepted') return;
    if (friendship.status !== 'pending') throw new Refusal('request_not_open');
    friendships.acceptRequest(database, friendship);
  },

  decline({ database, friendship, account }) {
    if (friendship.addresseeId !== account.id || friendship.status === 'accepted') {
      throw new Refusal('request_not_open');
    }
    if (friendship.status === 'pending') friendships.setStatus(database, friendship, 'declined');
  },

  cancel({ database, friendship, account, other }) {
    if (friendship.requesterId !== account.id || friendship.status === 'accepted') {
      throw new Refusal('request_not_open');
    }
    if (friendship.status !== 'pending') return;
    friendships.setStatus(database, friendship, 'cancelled');
    deleteRequestNotices(other, account);
  },

  remove: removeFriend,

  block(context) {
    const { database, friendship, account, other } = context;
    if (account.blocks.has(other.id)) return;
    const createdAt = getTimestamp(database);
    account.blocks.set(other.id, { friendshipId: friendship.id, createdAt });
    deleteRequestNotices(account, other);
    deleteRequestNotices(other, account);

    const active = friendships.findActiveFriendship(database, account, other);
    if (active?.status === 'pending') friendships.setStatus(database, active, 'removed');
    else if (active) removeFriend({ ...context, friendship: active });
  },

  unblock({ account, other }) {
    account.blocks.delete(other.id);
  },
};

export const friendActionRoutes: Routes = {
  'POST /friends/:id/:action'({ database, account, pathParameters }) {
    const [friendshipId, action] = pathParameters;
    const applyAction = actionHandlers[parseInput(actionSchema, action)];
    const friendship = friendships
      .listFriendships(database, account)
      .find(({ id }) => id === friendshipId);
    if (!friendship) throw new Refusal('not_found');

    const other = friendships.getOtherAccount(database, friendship, account);
    applyAction({ database, friendship, account, other });
    return NO_CONTENT;
  },
};
