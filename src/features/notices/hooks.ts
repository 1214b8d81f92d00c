import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useOutboxEntries } from '@/shared/account';
import type { NoticeList } from '@/shared/api';
import { createRequiredContext } from '@/shared/create-required-context';
import { getPendingCommands } from '@/shared/outbox';
import { useScreenQuery } from '@/shared/query';

import { applyNoticeCommand, listUnreadIds } from './notice-list';
import type { NoticeService } from './notice-service';

const [NoticesContext, useNoticeService] = createRequiredContext<NoticeService>('NoticesContext');

export { NoticesContext };

interface Notices {
  /** With pending commands applied. Undefined until first loaded. */
  list: NoticeList | undefined;
  query: UseQueryResult;
}

/** Refreshes the notices while the calling screen is visible. */
export function useNotices(): Notices {
  const query = useScreenQuery(useNoticeService().query.options);
  const outboxEntries = useOutboxEntries();
  const list = useMemo(
    () => query.data && getPendingCommands(outboxEntries).reduce(applyNoticeCommand, query.data),
    [query.data, outboxEntries],
  );
  return { list, query };
}

/** Marks the notices of `list` as read, and returns the ids that were unread at any time since mount. */
export function useMarkAsRead(list: NoticeList | undefined): string[] {
  const service = useNoticeService();
  const [newIds, setNewIds] = useState<string[]>([]);
  const addedIds = list ? listUnreadIds(list).filter((id) => !newIds.includes(id)) : [];
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => service.markRead(newIds), [service, newIds]);
  return newIds;
}
