import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import type { FriendLists, PublicUser } from '@/shared/api';
import type { OutboxEntry } from '@/shared/outbox';
import { createStoredQuery, type StoredQuery } from '@/shared/query';
import { toTimestamp } from '@/shared/time';

import {
  friendListsSchema,
  LIST_NAME_BY_ACTION,
  LIST_NAMES,
  type FriendCommand,
  type ListName,
} from './friend-lists';

/** Keeps the server's friend lists on the device, and sends friend actions through the outbox. */
export class FriendService {
  readonly query: StoredQuery<FriendLists>;

  constructor(private readonly scope: AccountScope) {
    this.query = createStoredQuery(scope, {
      queryKey: ['friends'],
      format: { version: 1, schema: friendListsSchema },
      fetchData: () => scope.api.listFriends(),
    });
  }

  start(): Unsubscribe {
    const { outbox } = this.scope;
    const subscriptions = [
      outbox.onAcknowledged(['createFriendRequest'], ({ command, response: { id, status } }) =>
        this.moveUser(command.user, id, status === 'accepted' ? 'friends' : 'outgoing'),
      ),
      outbox.onAcknowledged(['applyFriendAction'], ({ command: { user, friendshipId, action } }) =>
        this.moveUser(user, friendshipId, LIST_NAME_BY_ACTION[action]),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  refresh(): Promise<void> {
    return this.query.invalidate();
  }

  /** Resolves after the first attempt, with the entry unless the server has acknowledged it. */
  submitCommand(command: FriendCommand): Promise<OutboxEntry | undefined> {
    const { outbox } = this.scope;
    return outbox.waitForAttempt(outbox.enqueue(command));
  }

  /** If the request did reach the server, it returns to the list, where it can be cancelled. */
  discardUnsentRequest(user: PublicUser): void {
    const { outbox } = this.scope;
    for (const { id, command } of outbox.getEntries()) {
      if (command.type === 'createFriendRequest' && command.user.id === user.id) outbox.discard(id);
    }
  }

  /** Stores an acknowledged change, so that the lists stay right until the refetch arrives. */
  private moveUser(user: PublicUser, friendshipId: string, target: ListName | null): void {
    const stored = this.query.getData();
    if (stored) {
      const lists = { ...stored };
      const updatedAt = toTimestamp(this.scope.adapters.clock.getTimeMs());
      const existing = target && stored[target].find((entry) => entry.user.id === user.id);
      for (const name of LIST_NAMES) {
        lists[name] = stored[name].filter((entry) => entry.user.id !== user.id);
      }
      if (target) lists[target].push({ ...existing, id: friendshipId, user, updatedAt });
      this.query.setData(lists);
    }
    void this.refresh();
  }
}
