import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { PushEvent } from '@/shared/api/types';
import type { Language } from '@/shared/i18n/language';

export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time in epoch milliseconds. It can jump in either direction. */
  getTimeMs(): number;
}

export interface DeviceLocale {
  /** The IANA zone that the device is in now. */
  getTimeZone(): string;
  getLanguage(): Language;
}

export interface AppLifecycle {
  /** The iOS `inactive` state counts as the foreground. */
  isForeground(): boolean;
  /** Calls `listener` only when the value changes. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkStatus {
  /** Whether a network interface is connected; true until the device reports otherwise. */
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** Each `setItem` is atomic. No two calls are atomic together. */
export interface KeyValueStorage {
  getItemsByPrefix(keyPrefix: string): Promise<[key: string, value: string][]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  /** Rejects when the store is unreadable, which is not a sign-out. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface HttpTransport {
  /** The server's origin, with no trailing slash. */
  baseUrl: string;
  adapter: AxiosRequestConfig['adapter'];
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type AlertKind = 'workEnd' | 'breakEnd' | 'goalNear' | 'reminder' | 'motivation';

export interface LocalAlert {
  /** Scheduling an id again replaces the earlier alert. */
  id: string;
  kind: AlertKind;
  title: string;
  body: string;
  trigger: { type: 'date'; timeMs: number } | { type: 'daily'; hour: number; minute: number };
  hasSound: boolean;
  hasVibration: boolean;
  hasStartAction: boolean;
}

export interface AlertResponse {
  kind: AlertKind;
  isStartAction: boolean;
}

/** Translated text that the system shows for Android channels and for the Start action. */
export interface NotificationLabels {
  startAction: string;
  channels: Record<'soundAndVibration' | 'soundOnly' | 'vibrationOnly' | 'silent', string>;
}

export interface NotificationScheduler {
  /** Creates or renames the channels and the Start action. Call it before `requestPermission`. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduled(): Promise<LocalAlert[]>;
  schedule(alert: LocalAlert): Promise<void>;
  cancel(alertId: string): Promise<void>;
  /** Also delivers, once, the response that launched the app. */
  onResponse(listener: (response: AlertResponse) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

/** Delivers server events while the app is in the foreground, and reconnects by itself. */
export interface PushChannel {
  /** Starts delivery and resolves with the device token. It does not wait for the network. */
  register(): Promise<string>;
  onReceive(handler: (event: PushEvent) => void): Unsubscribe;
  /** Stops delivery at once. It never rejects. */
  unregister(): Promise<void>;
}

export interface PushChannelOptions {
  authToken: string;
  registerDevice(deviceToken: string): Promise<void>;
  unregisterDevice(deviceToken: string): Promise<void>;
}

export interface SoundPlayer {
  /** Mixes with other audio and respects the silent switch. */
  playChime(): void;
}

export interface Haptics {
  trigger(kind: 'press' | 'selection' | 'success' | 'warning'): void;
}

export interface ScreenLock {
  setKeepAwake(isEnabled: boolean): void;
}

export interface PickedImage {
  /** The JPEG's local URI, for a preview. */
  uri: string;
  /** A `multipart/form-data` body with a resized, upright JPEG in the field `avatar`. */
  formData: FormData;
}

export interface ImagePicker {
  /** Resolves with null when the user cancels; rejects when the file cannot be decoded. */
  pickAvatar(): Promise<PickedImage | null>;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface TimePickerProps {
  isOpen: boolean;
  title: string;
  confirmLabel: string;
  value: TimeOfDay;
  onConfirm(value: TimeOfDay): void;
  onCancel(): void;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, content: ArrayBuffer): Promise<void>;
}

export interface FileCache {
  /** Deletes exported files, picked photos and downloaded avatars. */
  clear(): Promise<void>;
}

/** Everything that the app takes from the device. Each entry point supplies one set. */
export interface Adapters {
  clock: Clock;
  locale: DeviceLocale;
  lifecycle: AppLifecycle;
  network: NetworkStatus;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  http: HttpTransport;
  notifications: NotificationScheduler;
  sound: SoundPlayer;
  haptics: Haptics;
  screenLock: ScreenLock;
  imagePicker: ImagePicker;
  sharing: Sharing;
  fileCache: FileCache;
  TimePicker: ComponentType<TimePickerProps>;
  createPushChannel(options: PushChannelOptions): PushChannel;
  createUuid(): string;
}
