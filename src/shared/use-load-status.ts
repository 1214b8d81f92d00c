import type { UseQueryResult } from '@tanstack/react-query';

import { useIsOffline } from '@/shared/account';

export type LoadStatus = 'ready' | 'loading' | 'offline' | 'failed';

/**
 * A refetch clears `query.error`. Here a failure holds until a request succeeds, so a periodic
 * retry never shows the skeleton again.
 */
export function useLoadStatus(hasData: boolean, query: UseQueryResult): LoadStatus {
  const isOffline = useIsOffline();
  if (hasData) return 'ready';
  if (isOffline) return 'offline';
  return query.errorUpdatedAt > query.dataUpdatedAt ? 'failed' : 'loading';
}
