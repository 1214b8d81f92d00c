import { createObservableValue } from '@/shared/adapters/device/observable-value';
import type { AppLifecycle, DeviceLocale, NetworkStatus } from '@/shared/adapters/types';
import type { Language } from '@/shared/i18n/language';

export const DEFAULT_TIME_ZONE = 'Europe/Istanbul';

export interface FakeLocale extends DeviceLocale {
  setTimeZone(timeZone: string): void;
  setLanguage(language: Language): void;
}

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export interface FakeNetwork extends NetworkStatus {
  setConnected(isConnected: boolean): void;
}

export function createFakeLocale(): FakeLocale {
  const timeZone = createObservableValue(DEFAULT_TIME_ZONE);
  const language = createObservableValue<Language>('en');
  return {
    getTimeZone: timeZone.getValue,
    setTimeZone: timeZone.setValue,
    getLanguage: language.getValue,
    setLanguage: language.setValue,
  };
}

export function createFakeLifecycle(): FakeLifecycle {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isForeground: getValue, setForeground: setValue, subscribe };
}

export function createFakeNetwork(): FakeNetwork {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isConnected: getValue, setConnected: setValue, subscribe };
}
