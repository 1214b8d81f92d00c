import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import type { NoticeList } from '@/shared/api';
import { getPendingCommands } from '@/shared/outbox';
import { createStoredQuery, type StoredQuery } from '@/shared/query';

import { applyNoticeCommand, listUnreadIds, noticeListSchema } from './notice-list';

/** Keeps the server's newest notices on the device, and marks them as read through the outbox. */
export class NoticeService {
  readonly query: StoredQuery<NoticeList>;

  constructor(private readonly scope: AccountScope) {
    this.query = createStoredQuery(scope, {
      queryKey: ['notices'],
      format: { version: 1, schema: noticeListSchema },
      fetchData: () => scope.api.listNotices(),
    });
  }

  start(): Unsubscribe {
    return this.scope.outbox.onAcknowledged(
      ['markNoticesRead', 'createFriendRequest', 'applyFriendAction'],
      ({ command }) => {
        const stored = this.query.getData();
        if (stored) this.query.setData(applyNoticeCommand(stored, command));
        void this.refresh();
      },
    );
  }

  refresh(): Promise<void> {
    return this.query.invalidate();
  }

  /** Queues those of `shownIds` that are neither read nor queued already. */
  markRead(shownIds: string[]): void {
    const { outbox } = this.scope;
    const stored = this.query.getData();
    if (!stored) return;
    const list = getPendingCommands(outbox.getEntries()).reduce(applyNoticeCommand, stored);
    const noticeIds = listUnreadIds(list).filter((id) => shownIds.includes(id));
    if (noticeIds.length > 0) outbox.enqueue({ type: 'markNoticesRead', noticeIds });
  }
}
