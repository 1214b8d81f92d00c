import * as v from 'valibot';

import { isFriendCommand } from '@/features/friends';
import { publicUserSchema, timestampSchema, type NoticeList, type Schema } from '@/shared/api';
import type { Command } from '@/shared/outbox';

export const noticeListSchema = v.object({
  notices: v.array(
    v.object({
      id: v.string(),
      type: v.picklist(['request', 'accepted', 'removed']),
      fromUser: publicUserSchema,
      friendshipId: v.string(),
      isRequestOpen: v.boolean(),
      read: v.boolean(),
      createdAt: timestampSchema,
    }),
  ),
  unreadCount: v.number(),
}) satisfies Schema<NoticeList>;

export function listUnreadIds({ notices }: NoticeList): string[] {
  return notices.filter(({ read }) => !read).map(({ id }) => id);
}

function markRead(list: NoticeList, noticeIds: string[]): NoticeList {
  const changedIds = new Set(listUnreadIds(list).filter((id) => noticeIds.includes(id)));
  return {
    notices: list.notices.map((notice) =>
      changedIds.has(notice.id) ? { ...notice, read: true } : notice,
    ),
    unreadCount: list.unreadCount - changedIds.size,
  };
}

function closeRequestsFrom(list: NoticeList, userId: string): NoticeList {
  const notices = list.notices.map((notice) =>
    notice.fromUser.id === userId ? { ...notice, isRequestOpen: false } : notice,
  );
  return { ...list, notices };
}

/** Applying a command that `list` already reflects changes nothing. */
export function applyNoticeCommand(list: NoticeList, command: Command): NoticeList {
  if (command.type === 'markNoticesRead') return markRead(list, command.noticeIds);
  // An answer or a block closes the sender's request, and so does a crossing request.
  return isFriendCommand(command) ? closeRequestsFrom(list, command.user.id) : list;
}
