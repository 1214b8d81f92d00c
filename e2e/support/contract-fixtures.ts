import type { AxiosResponse } from 'axios';

import type { Backend } from './backend';
import { createMemoryBackend } from './memory-backend';
import { test as base } from './server-fixtures';

export interface ContractOptions {
  backendName: 'memory' | 'server';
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
