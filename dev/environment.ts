import { getAdapter } from 'axios';

import type { Adapters } from '@/shared/adapters/types';
import type { PushEvent } from '@/shared/api/types';
import { createEmitter } from '@/shared/emitter';

import { createMemoryApi, MEMORY_API_URL } from './api';
import { seedMemoryApi } from './api/seed';
import * as fakes from './fakes';
import { createServerControls } from './server-controls';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export type BackendName = 'server' | 'memory';

/** The adapters for one backend, with the controls that the dev panel needs. */
export interface Environment {
  adapters: Adapters;
  http: fakes.FakeHttpTransport;
  /** Whether `setClock` and `signIn` work. The Go server serves them only on loopback. */
  hasControls: boolean;
  emitPushEvent(event: PushEvent): void;
  setClock(timeMs: number): Promise<void>;
  /** Resolves with a token for a test login. */
  signIn(email: string): Promise<string>;
}

export function createServerEnvironment(device: Adapters): Environment {
  const { baseUrl, adapter } = device.http;
  const controls = createServerControls(baseUrl);
  const http = fakes.createFakeHttpTransport({ baseUrl, adapter: getAdapter(adapter) });
  const scriptedEvents = createEmitter<PushEvent>();

  const createPushChannel: Adapters['createPushChannel'] = (options) => {
    const channel = device.createPushChannel(options);
    return {
      ...channel,
      onReceive(handler) {
        const subscriptions = [channel.onReceive(handler), scriptedEvents.subscribe(handler)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    };
  };

  return {
    adapters: { ...device, http, createPushChannel },
    http,
    hasControls: LOOPBACK_HOSTNAMES.includes(new URL(baseUrl).hostname),
    emitPushEvent: scriptedEvents.emit,
    setClock: controls.setClock,
    signIn: async (email) => (await controls.signIn(email)).token,
  };
}

/** Its storage and token are in memory too, so they never mix with the Go server's accounts. */
export function createMemoryEnvironment(device: Adapters): Environment {
  const api = createMemoryApi();
  const http = fakes.createFakeHttpTransport({ baseUrl: MEMORY_API_URL, adapter: api.adapter });
  const push = fakes.createFakePush(api.subscribeToEvents);
  seedMemoryApi(api);

  return {
    adapters: {
      ...device,
      http,
      storage: fakes.createFakeStorage(),
      tokenStorage: fakes.createFakeTokenStorage(),
      createPushChannel: push.createChannel,
    },
    http,
    hasControls: true,
    emitPushEvent: push.emit,
    setClock: async (timeMs) => api.clock.setTimeMs(timeMs),
    async signIn(email) {
      const anonymous = { token: '' };
      api.send(anonymous, 'POST /auth/code', { email });
      const code = api.getLastCode(email);
      return api.send<{ token: string }>(anonymous, 'POST /auth/verify', { email, code }).token;
    },
  };
}
