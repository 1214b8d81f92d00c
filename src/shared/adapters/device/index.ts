import { randomUUID } from 'expo-crypto';

import type { Adapters } from '../types';
import { deviceFileCache } from './file-cache';
import { deviceHaptics } from './haptics';
import { deviceImagePicker } from './image-picker';
import { createAppLifecycle } from './lifecycle';
import { deviceLocale } from './locale';
import { createNetworkStatus } from './network';
import { createNotificationScheduler } from './notifications';
import { createWebSocketPushChannel } from './push-channel';
import { deviceScreenLock } from './screen-lock';
import { deviceSharing } from './sharing';
import { createSoundPlayer } from './sound';
import { deviceStorage as storage } from './storage';
import { TimePicker } from './time-picker';
import { createTokenStorage } from './token-storage';

/** Call it once, at startup: it installs the notification handler and the system listeners. */
export function createDeviceAdapters(baseUrl: string): Adapters {
  const lifecycle = createAppLifecycle();
  const network = createNetworkStatus(lifecycle);
  const pushDependencies = { baseUrl, lifecycle, network, storage, createUuid: randomUUID };

  return {
    clock: { getTimeMs: () => Date.now() },
    locale: deviceLocale,
    lifecycle,
    network,
    storage,
    tokenStorage: createTokenStorage(storage),
    // Expo's `fetch` rejects the `{uri, name, type}` part of an avatar upload.
    http: { baseUrl, adapter: 'xhr' },
    notifications: createNotificationScheduler(storage),
    sound: createSoundPlayer(),
    haptics: deviceHaptics,
    screenLock: deviceScreenLock,
    imagePicker: deviceImagePicker,
    sharing: deviceSharing,
    fileCache: deviceFileCache,
    TimePicker,
    createPushChannel: (options) => createWebSocketPushChannel(pushDependencies, options),
    createUuid: randomUUID,
  };
}
