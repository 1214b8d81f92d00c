import { createEmitter } from '@/shared/emitter';
import type { PushChannel, PushChannelOptions, Unsubscribe } from '@/shared/adapters/types';
import type { PushEvent } from '@/shared/api/types';

const DEVICE_TOKEN = 'fake-device';

export type ServerEventSource = (
  authToken: string,
  listener: (event: PushEvent) => void,
) => Unsubscribe;

export interface FakePush {
  createChannel(options: PushChannelOptions): PushChannel;
  /** Delivers a scripted event to every registered channel. */
  emit(event: PushEvent): void;
  /** While disconnected, the server's events are lost. Scripted events still arrive. */
  setConnected(isConnected: boolean): void;
  isRegistered(): boolean;
}

export function createFakePush(subscribeToServer?: ServerEventSource): FakePush {
  const scriptedEvents = createEmitter<PushEvent>();
  const registeredChannels = new Set<PushChannel>();
  let isServerConnected = true;

  function createChannel({ authToken }: PushChannelOptions): PushChannel {
    const receivedEvents = createEmitter<PushEvent>();
    let subscriptions: (Unsubscribe | undefined)[] = [];

    const channel: PushChannel = {
      async register() {
        if (registeredChannels.has(channel)) return DEVICE_TOKEN;
        registeredChannels.add(channel);
        subscriptions = [
          scriptedEvents.subscribe(receivedEvents.emit),
          subscribeToServer?.(authToken, (event) => {
            if (isServerConnected) receivedEvents.emit(event);
          }),
        ];
        return DEVICE_TOKEN;
      },
      onReceive: receivedEvents.subscribe,
      async unregister() {
        registeredChannels.delete(channel);
        subscriptions.forEach((unsubscribe) => unsubscribe?.());
      },
    };
    return channel;
  }

  return {
    createChannel,
    emit: scriptedEvents.emit,
    setConnected(isConnected) {
      isServerConnected = isConnected;
    },
    isRegistered: () => registeredChannels.size > 0,
  };
}
