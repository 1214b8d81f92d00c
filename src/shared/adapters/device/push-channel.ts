import * as v from 'valibot';

import type { PushEvent } from '@/shared/api/types';
import { getBackoffMs } from '@/shared/backoff';
import { createEmitter } from '@/shared/emitter';

import type { Adapters, PushChannel, PushChannelOptions, Unsubscribe } from '../types';
import { ignoreRejection } from './ignore-rejection';

export type PushChannelDependencies = Pick<
  Adapters,
  'lifecycle' | 'network' | 'storage' | 'createUuid'
> & { baseUrl: string };

const DEVICE_TOKEN_KEY = 'adapters/device-token';
const CREDENTIALS_REFUSED_CLOSE_CODE = 4401;
/** The server does not acknowledge credentials, so a connection counts as good after this long. */
const STABLE_CONNECTION_MS = 10_000;

const messageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    type: v.picklist([
      'friend_requested',
      'friend_accepted',
      'friend_removed',
      'presence_changed',
      'sessions_changed',
    ]),
  }),
) satisfies v.GenericSchema<string, PushEvent>;

/** One token per installation, so that launches do not add rows on the server. */
async function loadDeviceToken({ storage, createUuid }: PushChannelDependencies): Promise<string> {
  const [storedItem] = await storage.getItemsByPrefix(DEVICE_TOKEN_KEY);
  if (storedItem) return storedItem[1];
  const deviceToken = createUuid();
  await storage.setItem(DEVICE_TOKEN_KEY, deviceToken);
  return deviceToken;
}

/** A `PushChannel` over `GET /events`, connected while the app is in the foreground and online. */
export function createWebSocketPushChannel(
  dependencies: PushChannelDependencies,
  options: PushChannelOptions,
): PushChannel {
  const { baseUrl, lifecycle, network } = dependencies;
  const events = createEmitter<PushEvent>();
  let deviceTokenPromise: Promise<string> | undefined;
  let subscriptions: Unsubscribe[] = [];
  let activeAttempt: AbortController | undefined;
  let isDeviceRegistered = false;
  let failureCount = 0;

  function getDeviceToken(): Promise<string> {
    return (deviceTokenPromise ??= loadDeviceToken(dependencies));
  }

  function scheduleReconnect(signal: AbortSignal): void {
    if (signal.aborted) return;
    failureCount += 1;
    const timeout = setTimeout(reconnect, getBackoffMs(failureCount));
    signal.addEventListener('abort', () => clearTimeout(timeout));
  }

  function openSocket(deviceToken: string, signal: AbortSignal): void {
    const socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
    let openedAtMs = Infinity;
    signal.addEventListener('abort', () => socket.close());

    socket.onopen = () => {
      // Android ignores `close` while the socket is still connecting.
      if (signal.aborted) return socket.close();
      openedAtMs = Date.now();
      socket.send(JSON.stringify({ token: options.authToken, deviceToken }));
    };
    socket.onmessage = ({ data }) => {
      // A newer server can send event types that this version does not know.
      const message = v.safeParse(messageSchema, data);
      if (message.success && !signal.aborted) events.emit(message.output);
    };
    socket.onclose = ({ code }) => {
      // Registering again restores a purged device, or gets the 401 that signs the user out.
      if (code === CREDENTIALS_REFUSED_CLOSE_CODE) isDeviceRegistered = false;
      if (Date.now() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
      scheduleReconnect(signal);
    };
  }

  async function connect(signal: AbortSignal): Promise<void> {
    const deviceToken = await getDeviceToken();
    if (!isDeviceRegistered && !signal.aborted) {
      await options.registerDevice(deviceToken);
      isDeviceRegistered = true;
    }
    if (!signal.aborted) openSocket(deviceToken, signal);
  }

  /** Closes at once in the background, where timers stop and a close event can be very late. */
  function reconnect(): void {
    activeAttempt?.abort();
    if (!lifecycle.isForeground() || !network.isConnected()) return;
    activeAttempt = new AbortController();
    const { signal } = activeAttempt;
    connect(signal).catch(() => scheduleReconnect(signal));
  }

  return {
    register() {
      if (subscriptions.length === 0) {
        subscriptions = [lifecycle.subscribe(reconnect), network.subscribe(reconnect)];
        reconnect();
      }
      return getDeviceToken();
    },
    onReceive: events.subscribe,
    async unregister() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      activeAttempt?.abort();
      if (!isDeviceRegistered) return;
      isDeviceRegistered = false;
      ignoreRejection(getDeviceToken().then((token) => options.unregisterDevice(token)));
    },
  };
}
