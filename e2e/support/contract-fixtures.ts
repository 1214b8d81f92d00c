import type { AxiosResponse } from 'axios';

import { createMemoryApi, MEMORY_API_URL } from '../../dev/api';
import { Backend } from './backend';
import { test as base } from './server-fixtures';

export interface ContractOptions {
  backendName: 'memory' | 'server';
}

function createMemoryBackend(startTimeMs: number): Backend {
  const api = createMemoryApi();
  api.clock.setTimeMs(startTimeMs);
  const controls: Backend['controls'] = {
    setClock: async (timeMs) => api.clock.setTimeMs(timeMs),
    async receiveCode(email, requestCode) {
      await requestCode();
      return api.getLastCode(email);
    },
  };
  return new Backend(MEMORY_API_URL, controls, api.adapter);
}

/** Each contract project sets `backendName`, so that one set of tests covers both backends. */
export const test = base.extend<ContractOptions & { backend: Backend }>({
  backendName: ['server', { option: true }],
  backend: ({ backendName, server, startTime }, provide) =>
    provide(backendName === 'server' ? server : createMemoryBackend(Date.parse(startTime))),
});

/** The status, followed by the error code of a refusal: `201` or `409 username_taken`. */
export async function getOutcome(request: Promise<AxiosResponse>): Promise<string> {
  const { status, data } = await request;
  return status >= 400 ? `${status} ${data.error.code}` : String(status);
}
