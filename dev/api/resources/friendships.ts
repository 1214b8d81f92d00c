import type { ApiSchemas, PushEvent } from '@/shared/api/types';

import { createFakeUuid } from '../../fakes/uuid';
import { getAccount, getTimestamp } from '../database';
import type { Account, Database, Friendship } from '../database';
import { Refusal } from '../http';

const MAX_FRIEND_COUNT = 200;

const EVENT_BY_NOTICE_TYPE: Record<ApiSchemas['NoticeType'], PushEvent['type']> = {
  request: 'friend_requested',
  accepted: 'friend_accepted',
  removed: 'friend_removed',
};

export function listFriendships(database: Database, { id }: Account): Friendship[] {
  return [...database.friendships.values()].filter(
    ({ requesterId, addresseeId }) => requesterId === id || addresseeId === id,
  );
}

export function getOtherAccount(
  database: Database,
  { requesterId, addresseeId }: Friendship,
  account: Account,
): Account {
  return getAccount(database, requesterId === account.id ? addresseeId : requesterId);
}

export function findActiveFriendship(
  database: Database,
  account: Account,
  other: Account,
): Friendship | undefined {
  return listFriendships(database, account).find(
    (friendship) =>
      (friendship.status === 'pending' || friendship.status === 'accepted') &&
      getOtherAccount(database, friendship, account) === other,
  );
}

export function listFriendAccounts(database: Database, account: Account): Account[] {
  return listFriendships(database, account)
    .filter(({ status }) => status === 'accepted')
    .map((friendship) => getOtherAccount(database, friendship, account));
}

export function checkFriendLimit(database: Database, account: Account): void {
  if (listFriendAccounts(database, account).length >= MAX_FRIEND_COUNT) {
    throw new Refusal('friend_limit');
  }
}

export function setStatus(
  database: Database,
  friendship: Friendship,
  status: Friendship['status'],
): void {
  friendship.status = status;
  friendship.updatedAt = getTimestamp(database);
}

/** Notifies the other user of `friendship`. */
export function sendNotice(
  database: Database,
  friendship: Friendship,
  sender: Account,
  type: ApiSchemas['NoticeType'],
): void {
  const recipient = getOtherAccount(database, friendship, sender);
  recipient.notices.unshift({
    id: createFakeUuid(),
    type,
    fromUserId: sender.id,
    friendshipId: friendship.id,
    read: false,
    createdAt: getTimestamp(database),
  });
  recipient.events.emit({ type: EVENT_BY_NOTICE_TYPE[type] });
}

export function acceptRequest(database: Database, friendship: Friendship): void {
  const addressee = getAccount(database, friendship.addresseeId);
  checkFriendLimit(database, addressee);
  checkFriendLimit(database, getAccount(database, friendship.requesterId));
  setStatus(database, friendship, 'accepted');
  sendNotice(database, friendship, addressee, 'accepted');
}
