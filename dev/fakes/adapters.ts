import type { Adapters } from '@/shared/adapters/types';

import { createMemoryApi, MEMORY_API_URL, type MemoryApi } from '../api';
import { createFakeClock, type FakeClock } from './clock';
import * as deviceState from './device-state';
import { createFakeHttpTransport, type FakeHttpTransport } from './http-transport';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import * as outputs from './outputs';
import * as pickers from './pickers';
import { createFakePush, type FakePush } from './push';
import * as storage from './storage';
import { createFakeUuid } from './uuid';

export interface FakeAdapters extends Adapters {
  clock: FakeClock;
  locale: deviceState.FakeLocale;
  lifecycle: deviceState.FakeLifecycle;
  network: deviceState.FakeNetwork;
  storage: storage.FakeStorage;
  tokenStorage: storage.FakeTokenStorage;
  http: FakeHttpTransport;
  notifications: FakeNotifications;
  sound: outputs.FakeSound;
  haptics: outputs.FakeHaptics;
  screenLock: outputs.FakeScreenLock;
  imagePicker: pickers.FakeImagePicker;
  sharing: outputs.FakeSharing;
  fileCache: outputs.FakeFileCache;
  timePicker: pickers.FakeTimePicker;
  push: FakePush;
  api: MemoryApi;
}

export interface FakeAdapterOptions {
  /** Two devices that share an `api` share a server. The default has its own clock. */
  api?: MemoryApi;
  clock?: FakeClock;
  storage?: storage.FakeStorage;
  /** The stored token, for a device that is already signed in. */
  token?: string;
}

/** One fake device. While `network` is disconnected, its requests fail and events are lost. */
export function createFakeAdapters(options: FakeAdapterOptions = {}): FakeAdapters {
  const { api = createMemoryApi(), clock = createFakeClock() } = options;
  const lifecycle = deviceState.createFakeLifecycle();
  const network = deviceState.createFakeNetwork();
  const timePicker = pickers.createFakeTimePicker();
  const push = createFakePush((authToken, listener) =>
    api.subscribeToEvents(authToken, (event) => {
      if (network.isConnected() && lifecycle.isForeground()) listener(event);
    }),
  );

  return {
    api,
    clock,
    lifecycle,
    network,
    push,
    timePicker,
    locale: deviceState.createFakeLocale(),
    storage: options.storage ?? storage.createFakeStorage(),
    tokenStorage: storage.createFakeTokenStorage(options.token),
    http: createFakeHttpTransport({
      baseUrl: MEMORY_API_URL,
      adapter: api.adapter,
      isConnected: network.isConnected,
    }),
    notifications: createFakeNotifications(clock.getTimeMs),
    sound: outputs.createFakeSound(),
    haptics: outputs.createFakeHaptics(),
    screenLock: outputs.createFakeScreenLock(),
    imagePicker: pickers.createFakeImagePicker(),
    sharing: outputs.createFakeSharing(),
    fileCache: outputs.createFakeFileCache(),
    TimePicker: timePicker.Component,
    createPushChannel: push.createChannel,
    createUuid: createFakeUuid,
  };
}
