import type { QueryClient, QueryKey } from '@tanstack/react-query';
import * as v from 'valibot';

import type { RecordFormat, RecordStore } from '@/shared/storage';

export interface StoredQuery<Data> {
  /** Pass these to `useScreenQuery`, `useQuery` or a `QueryObserver`. */
  options: {
    queryKey: QueryKey;
    queryFn(context: { signal: AbortSignal }): Promise<Data>;
  };
  getData(): Data | undefined;
  /** Stores `data` and cancels a read in flight, whose response could predate it. */
  setData(data: Data): void;
  /** Refetches now if the query is observed, otherwise when it next is. */
  invalidate(): Promise<void>;
}

interface StoredQueryDefinition<Data> {
  queryKey: string[];
  format: RecordFormat<Data>;
  fetchData(): Promise<Data>;
}

/**
 * A server read whose last result is kept on the device. It is written through `records`, so it
 * is stored in order with the outbox, and only when it changes.
 */
export function createStoredQuery<Data>(
  { records, queryClient }: { records: RecordStore; queryClient: QueryClient },
  { queryKey, format, fetchData }: StoredQueryDefinition<Data>,
): StoredQuery<Data> {
  const recordName = ['query', ...queryKey].join('/');
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  queryClient.setQueryData(queryKey, records.read(recordName, format), { updatedAt: 0 });

  async function queryFn({ signal }: { signal: AbortSignal }): Promise<Data> {
    const data = v.parse(format.schema, await fetchData());
    if (!signal.aborted) records.write(recordName, format, data);
    return data;
  }

  return {
    options: { queryKey, queryFn },
    getData: () => queryClient.getQueryData<Data>(queryKey),
    setData(data) {
      void queryClient.cancelQueries({ queryKey, exact: true });
      records.write(recordName, format, data);
      queryClient.setQueryData(queryKey, data);
    },
    invalidate: () => queryClient.invalidateQueries({ queryKey, exact: true }),
  };
}
