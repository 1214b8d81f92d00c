import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters, Unsubscribe } from '@/shared/adapters/types';
import { Api, createHttpClient, type ApiFailure } from '@/shared/api';
import { Outbox } from '@/shared/outbox';
import { createQueryClient } from '@/shared/query';
import { openRecordStore, type RecordStore } from '@/shared/storage';

import { createTodayStore, trackToday, type Today } from './today-store';

export interface Credentials {
  userId: string;
  token: string;
}

/** The storage, network and cache of one signed-in account. Features build on it. */
export interface AccountScope extends Credentials {
  adapters: Adapters;
  records: RecordStore;
  api: Api;
  outbox: Outbox;
  queryClient: QueryClient;
  today: StoreApi<Today>;
  /** Offline from a lost interface or an unanswered request, until the next response. */
  connectivity: StoreApi<{ isOffline: boolean }>;
}

/** `loadedRecords` are the account's records from an earlier sign-in of this process, if any. */
export async function openAccountScope(
  adapters: Adapters,
  { userId, token }: Credentials,
  onUnauthorized: (failure: ApiFailure) => void,
  loadedRecords?: RecordStore,
): Promise<AccountScope> {
  const records = loadedRecords ?? (await openRecordStore(adapters, `account/${userId}/`));
  const connectivity = createStore(() => ({ isOffline: !adapters.network.isConnected() }));

  function onOutcome(failure: ApiFailure | null): void {
    const isOffline = failure?.kind === 'unreachable';
    if (isOffline !== connectivity.getState().isOffline) connectivity.setState({ isOffline });
    if (failure?.kind === 'unauthorized') onUnauthorized(failure);
  }

  const api = new Api(createHttpClient(adapters.http, { token, onOutcome }));
  return {
    userId,
    token,
    adapters,
    records,
    api,
    connectivity,
    outbox: new Outbox({ records, api, createUuid: adapters.createUuid }),
    queryClient: createQueryClient(),
    today: createTodayStore(adapters),
  };
}

/** Starts sending and refreshing. Call it after every feature has subscribed to the outbox. */
export function startAccountScope(scope: AccountScope): Unsubscribe {
  const { adapters, outbox, queryClient, connectivity } = scope;

  function syncNow(): void {
    outbox.sendPending();
    void queryClient.invalidateQueries();
  }

  const subscriptions = [
    trackToday(scope.today, adapters),
    adapters.lifecycle.subscribe((isForeground) => {
      if (isForeground) syncNow();
    }),
    adapters.network.subscribe((isConnected) => {
      if (isConnected) syncNow();
      else connectivity.setState({ isOffline: true });
    }),
    connectivity.subscribe(({ isOffline }) => {
      if (!isOffline) outbox.sendPending();
    }),
  ];
  outbox.start();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    outbox.stop();
    queryClient.clear();
  };
}
