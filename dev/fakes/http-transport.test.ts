import { createHttpClient } from '@/shared/api/http-client';

import { buildSession } from '../api';
import { createFakeAdapters } from './adapters';

function createClient() {
  const { api, http, network } = createFakeAdapters();
  const user = api.createUser();
  const client = createHttpClient(http, { token: user.token });
  const session = buildSession({ startedAt: '2026-01-05T10:00:00Z' });
  return {
    http,
    network,
    client,
    uploadSession: () => client.post('/sessions', session),
    countSessions: () => api.listSessions(user).length,
  };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['lostRequest', 0],
  ['lostResponse', 1],
] as const)('%s is a network error that leaves %i sessions', async (fault, expectedCount) => {
  const { http, uploadSession, countSessions } = createClient();
  http.injectFault('POST /sessions', fault);

  await expect(uploadSession()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(countSessions()).toBe(expectedCount);
});

test('a forced status applies to the given number of requests', async () => {
  const { http, uploadSession } = createClient();
  http.injectFault('POST /sessions', { status: 503 }, 2);

  await Promise.allSettled([uploadSession(), uploadSession(), uploadSession()]);

  expect(http.requestLog.map(({ status }) => status)).toEqual([503, 503, 201]);
});

test('refusal mode refuses writes and serves reads', async () => {
  const { http, client, uploadSession } = createClient();
  http.setMode('refusal');

  await expect(uploadSession()).rejects.toMatchObject({ response: { status: 422 } });
  await expect(client.get('/me')).resolves.toMatchObject({ status: 200 });
});

test('requests fail while the network is disconnected', async () => {
  const { network, uploadSession } = createClient();
  network.setConnected(false);

  await expect(uploadSession()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('a latency above the timeout makes the request time out', async () => {
  jest.useFakeTimers();
  const { http, uploadSession } = createClient();
  http.setLatencyMs(20_000);

  const outcome = uploadSession().catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe('ECONNABORTED');
});
