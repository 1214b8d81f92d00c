import type { AxiosAdapter } from 'axios';

import { createFakeClock, type FakeClock } from '../fakes/clock';
import type { ServerEventSource } from '../fakes/push';
import { parseRequest, settleResponse } from './axios-messages';
import { createDatabase, type Database } from './database';
import { handleRequest } from './router';
import { createSetupHelpers, type SetupHelpers } from './setup-helpers';

/** No request leaves the process; `.invalid` never resolves. */
export const MEMORY_API_URL = 'https://memory.invalid';

export interface MemoryApi extends SetupHelpers {
  /** The server's clock, which is independent of a device's. */
  clock: FakeClock;
  database: Database;
  /** Always answers at once. `createFakeHttpTransport` adds latency and faults around it. */
  adapter: AxiosAdapter;
  /** Stands for `GET /events`. Events arrive after the request that caused them is handled. */
  subscribeToEvents: ServerEventSource;
}

export function createMemoryApi(clock: FakeClock = createFakeClock()): MemoryApi {
  const database = createDatabase(clock.getTimeMs);
  return {
    ...createSetupHelpers(database),
    clock,
    database,
    adapter: async (config) =>
      settleResponse(config, handleRequest(database, parseRequest(config))),
    subscribeToEvents(authToken, listener) {
      const account = database.accounts.get(database.userIdsByToken.get(authToken) ?? '');
      const unsubscribe = account?.events.subscribe((event) => {
        if (database.userIdsByToken.has(authToken)) void Promise.resolve(event).then(listener);
      });
      return () => unsubscribe?.();
    },
  };
}
