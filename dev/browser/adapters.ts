import { Asset } from 'expo-asset';

import { ignoreRejection } from '@/shared/adapters/device/ignore-rejection';
import { pickAvatarUri } from '@/shared/adapters/device/image-picker';
import { createAppLifecycle } from '@/shared/adapters/device/lifecycle';
import { deviceLocale } from '@/shared/adapters/device/locale';
import { createWebSocketPushChannel } from '@/shared/adapters/device/push-channel';
import { CHIME_ASSET } from '@/shared/adapters/device/sound';
import { deviceStorage as storage } from '@/shared/adapters/device/storage';
import type * as types from '@/shared/adapters/types';

import { createFakeNetwork } from '../fakes/device-state';
import { createFakeFileCache, createFakeHaptics, createFakeScreenLock } from '../fakes/outputs';
import { createFakeUuid as createUuid } from '../fakes/uuid';
import { createBrowserNotifications } from './notifications';
import { TOKEN_STORAGE_KEY } from './page-contract';
import { BrowserTimePicker } from './time-picker';

const tokenStorage: types.TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

const imagePicker: types.ImagePicker = {
  async pickAvatar() {
    const uri = await pickAvatarUri();
    if (!uri) return null;
    const formData = new FormData();
    formData.append('avatar', await (await fetch(uri)).blob(), 'avatar.jpg');
    return { uri, formData };
  },
};

const sound: types.SoundPlayer = {
  playChime: () => ignoreRejection(new Audio(Asset.fromModule(CHIME_ASSET).uri).play()),
};

function createNetworkStatus(): types.NetworkStatus {
  const network = createFakeNetwork();
  network.setConnected(navigator.onLine);
  addEventListener('online', () => network.setConnected(true));
  addEventListener('offline', () => network.setConnected(false));
  return network;
}

/** Text goes to the clipboard, and a file is downloaded. */
function createSharing(sharedTexts: string[]): types.Sharing {
  return {
    async shareText(text) {
      sharedTexts.push(text);
      ignoreRejection(navigator.clipboard.writeText(text));
    },
    async shareCsv(fileName, content) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
      link.download = fileName;
      link.click();
    },
  };
}

/** The device's adapters where they work in a browser, and stand-ins for the others. */
export function createBrowserAdapters(baseUrl: string, clock: types.Clock): types.Adapters {
  // In a browser, `AppState` follows `visibilitychange`.
  const lifecycle = createAppLifecycle();
  const network = createNetworkStatus();
  const notifications = createBrowserNotifications(clock);
  const screenLock = createFakeScreenLock();
  const sharedTexts: string[] = [];
  globalThis.salkimDevice = { notifications, screenLock, sharedTexts };

  return {
    clock,
    locale: deviceLocale,
    lifecycle,
    network,
    storage,
    tokenStorage,
    http: { baseUrl, adapter: 'xhr' },
    notifications,
    sound,
    haptics: createFakeHaptics(),
    screenLock,
    imagePicker,
    sharing: createSharing(sharedTexts),
    fileCache: createFakeFileCache(),
    TimePicker: BrowserTimePicker,
    createPushChannel: (options) =>
      createWebSocketPushChannel({ baseUrl, lifecycle, network, storage, createUuid }, options),
    createUuid,
  };
}
