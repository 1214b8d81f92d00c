import * as v from 'valibot';

import type { Notice } from '@/shared/api/types';

import { getAccount } from '../database';
import { NO_CONTENT, parseInput } from '../http';
import type { Routes } from '../route';
import { uuidSchema } from '../schemas';
import { toPublicUser } from './profile';

const PAGE_SIZE = 100;

const selectionSchema = v.object({
  ids: v.optional(v.pipe(v.array(uuidSchema), v.maxLength(PAGE_SIZE))),
});

export const noticeRoutes: Routes = {
  'GET /notices'({ database, account }) {
    const notices = account.notices
      .slice(0, PAGE_SIZE)
      .map(({ fromUserId, ...notice }): Notice => ({
        ...notice,
        fromUser: toPublicUser(getAccount(database, fromUserId)),
        isRequestOpen:
          notice.type === 'request' &&
          database.friendships.get(notice.friendshipId)?.status === 'pending',
      }));
    const unreadCount = account.notices.filter(({ read }) => !read).length;
    return { status: 200, body: { notices, unreadCount } };
  },

  'POST /notices/read'({ account, body }) {
    const { ids } = parseInput(selectionSchema, body ?? {});
    for (const notice of account.notices) {
      if (!ids || ids.includes(notice.id)) notice.read = true;
    }
    return NO_CONTENT;
  },
};
