import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';
import { createObservableValue } from './observable-value';

export function createAppLifecycle(): AppLifecycle {
  const isForeground = createObservableValue(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => isForeground.setValue(state !== 'background'));
  return { isForeground: isForeground.getValue, subscribe: isForeground.subscribe };
}
