import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createDeviceAdapters } from '@/shared/adapters/device';

import { getApiUrl } from './api-url';
import { createBrowserAdapters } from './browser/adapters';
import { DevRoot } from './dev-root';
import { createFakeClock } from './fakes';
import { createDevStore } from './panel/dev-store';

const clock = createFakeClock();
const adapters =
  Platform.OS === 'web'
    ? createBrowserAdapters(getApiUrl(), clock)
    : { ...createDeviceAdapters(getApiUrl()), clock };
const store = createDevStore(adapters, clock);

store.getState().start().catch(console.warn);
registerRootComponent(() => createElement(DevRoot, { store }));
