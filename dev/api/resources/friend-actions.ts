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

/** The other side's action on a request is reported as if the request did not exist. */
function checkSide(userId: string, { id }: Account): void {
  if (userId !== id) throw new Refusal('not_found');
}

/** Succeeds, with no change, on a friendship that has already ended in any way. */
function endFriendship(
  { database, friendship, account, other }: ActionContext,
  finalStatus: 'declined' | 'canceled' | 'removed',
): void {
  if (friendship.status !== 'pending' && friendship.status !== 'accepted') return;
  const expectedStatus = finalStatus === 'removed' ? 'accepted' : 'pending';
  if (friendship.status !== expectedStatus) throw new Refusal('request_not_open');

  friendships.setStatus(database, friendship, finalStatus);
  if (finalStatus === 'removed') friendships.sendNotice(database, friendship, account, 'removed');
  if (finalStatus === 'canceled') other.events.emit({ type: 'friend_removed' });
}

const actionHandlers: Record<FriendAction, (context: ActionContext) => void> = {
  accept({ database, friendship, account }) {
    checkSide(friendship.addresseeId, account);
    // Only an accepted request reaches these two, so this is a replay.
    if (friendship.status === 'accepted' || friendship.status === 'removed') return;
    if (friendship.status !== 'pending') throw new Refusal('request_not_open');
    friendships.acceptRequest(database, friendship);
  },

  decline(context) {
    checkSide(context.friendship.addresseeId, context.account);
    endFriendship(context, 'declined');
  },

  cancel(context) {
    checkSide(context.friendship.requesterId, context.account);
    endFriendship(context, 'canceled');
  },

  remove: (context) => endFriendship(context, 'removed'),

  block(context) {
    const { database, friendship, account, other } = context;
    if (account.blocks.has(other.id)) return;
    const createdAt = getTimestamp(database);
    account.blocks.set(other.id, { friendshipId: friendship.id, createdAt });
    deleteRequestNotices(account, other);
    deleteRequestNotices(other, account);

    const active = friendships.findActiveFriendship(database, account, other);
    if (!active) return;
    const requestStatus = active.requesterId === account.id ? 'canceled' : 'declined';
    const finalStatus = active.status === 'accepted' ? 'removed' : requestStatus;
    endFriendship({ ...context, friendship: active }, finalStatus);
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
