import * as v from 'valibot';

import {
  publicUserSchema,
  timestampSchema,
  type FriendAction,
  type FriendLists,
  type Presence,
  type PublicUser,
  type Schema,
} from '@/shared/api';
import type { Command, CommandOf } from '@/shared/outbox';

const entrySchema = v.object({
  id: v.string(),
  user: publicUserSchema,
  updatedAt: timestampSchema,
  presence: v.optional(
    v.object({
      state: v.picklist(['working', 'break', 'idle']),
      since: v.nullable(timestampSchema),
      phaseEndsAt: v.nullable(timestampSchema),
      expiresAt: v.nullable(timestampSchema),
    }),
  ),
});

export const friendListsSchema = v.object({
  friends: v.array(entrySchema),
  incoming: v.array(entrySchema),
  outgoing: v.array(entrySchema),
  blocked: v.array(entrySchema),
}) satisfies Schema<FriendLists>;

export const LIST_NAMES = ['friends', 'incoming', 'outgoing', 'blocked'] as const;

export type ListName = (typeof LIST_NAMES)[number];
export type FriendCommand = CommandOf<'createFriendRequest' | 'applyFriendAction'>;

/** The user's standing with one other person. */
export interface Relation {
  user: PublicUser;
  listName: ListName;
  /** Null for a request that the server has not acknowledged. */
  friendshipId: string | null;
  /** Null while a command for this person is in the outbox. */
  updatedAt: string | null;
  presence?: Presence;
}

/** The list that holds the other person after each action, if any does. */
export const LIST_NAME_BY_ACTION: Record<FriendAction, ListName | null> = {
  accept: 'friends',
  block: 'blocked',
  decline: null,
  cancel: null,
  remove: null,
  unblock: null,
};

export function isFriendCommand(command: Command): command is FriendCommand {
  return command.type === 'createFriendRequest' || command.type === 'applyFriendAction';
}

/** Applying a command that the lists already reflect changes only the pending mark. */
function applyCommand(current: Relation | undefined, command: FriendCommand): Relation | null {
  const relation = { friendshipId: null, user: command.user, ...current, updatedAt: null };
  if (command.type === 'applyFriendAction') {
    const listName = LIST_NAME_BY_ACTION[command.action];
    return listName && { ...relation, listName, friendshipId: command.friendshipId };
  }
  // Two crossing requests become a friendship.
  const listName = current?.listName === 'incoming' ? 'friends' : (current?.listName ?? 'outgoing');
  return { ...relation, listName };
}

/** The server's `lists`, with `pendingCommands` applied on top. */
export function listRelations(lists: FriendLists, pendingCommands: FriendCommand[]): Relation[] {
  const relationsByUserId = new Map<string, Relation>();
  for (const listName of LIST_NAMES) {
    for (const { id, ...entry } of lists[listName]) {
      relationsByUserId.set(entry.user.id, { ...entry, listName, friendshipId: id });
    }
  }
  for (const command of pendingCommands) {
    const relation = applyCommand(relationsByUserId.get(command.user.id), command);
    if (relation) relationsByUserId.set(command.user.id, relation);
    else relationsByUserId.delete(command.user.id);
  }
  return [...relationsByUserId.values()];
}

export function isPending(relation: Relation): boolean {
  return relation.updatedAt === null;
}
