/** @jest-environment node */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocket, WebSocketServer } from 'ws';

import { createFakeAdapters } from '../../../../dev/fakes';
import type { PushChannel } from '../types';
import { createWebSocketPushChannel } from './push-channel';

jest.mock('@/shared/backoff', () => ({ getBackoffMs: (attemptCount: number) => attemptCount }));

/** Unlike a standard WebSocket, the `ws` client throws an error that has no listener. */
class ClientSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
}

const channels: PushChannel[] = [];
let server: WebSocketServer;

beforeEach(async () => {
  Object.assign(globalThis, { WebSocket: ClientSocket });
  server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/events' });
  await once(server, 'listening');
});

afterEach(async () => {
  await Promise.all(channels.splice(0).map((channel) => channel.unregister()));
  await new Promise((resolve) => server.close(resolve));
});

function createChannel(adapters = createFakeAdapters()) {
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const registerDevice = jest.fn().mockResolvedValue(undefined);
  const unregisterDevice = jest.fn().mockResolvedValue(undefined);
  const channel = createWebSocketPushChannel(
    { ...adapters, baseUrl },
    { authToken: 'auth-token', registerDevice, unregisterDevice },
  );
  channels.push(channel);
  return { adapters, channel, registerDevice, unregisterDevice };
}

async function acceptConnection() {
  const [socket] = (await once(server, 'connection')) as [WebSocket];
  const [message] = await once(socket, 'message');
  return { socket, credentials: JSON.parse(String(message)) };
}

async function connectChannel() {
  const created = createChannel();
  const [connection, deviceToken] = await Promise.all([
    acceptConnection(),
    created.channel.register(),
  ]);
  return { ...created, ...connection, deviceToken };
}

test('registers the device and authenticates in the first message', async () => {
  const { credentials, deviceToken, registerDevice } = await connectChannel();

  expect(registerDevice.mock.calls).toEqual([[deviceToken]]);
  expect(credentials).toEqual({ token: 'auth-token', deviceToken });
});

test('delivers an event, and ignores malformed and unknown messages', async () => {
  const { channel, socket } = await connectChannel();
  const received = new Promise((resolve) => channel.onReceive(resolve));

  socket.send('not JSON');
  socket.send('{"type":"added_in_a_later_version"}');
  socket.send('{"type":"friend_requested"}');

  expect(await received).toEqual({ type: 'friend_requested' });
});

test('reuses the device token after a restart', async () => {
  const { adapters, deviceToken } = await connectChannel();

  expect(await createChannel(adapters).channel.register()).toBe(deviceToken);
});

test('reconnects after a dropped connection without registering again', async () => {
  const { socket, registerDevice } = await connectChannel();

  socket.terminate();
  await acceptConnection();

  expect(registerDevice).toHaveBeenCalledTimes(1);
});

test('registers again after the server refuses the credentials', async () => {
  const { socket, registerDevice } = await connectChannel();

  socket.close(4401);
  await acceptConnection();

  expect(registerDevice).toHaveBeenCalledTimes(2);
});

test('retries a failed registration', async () => {
  const { channel, registerDevice } = createChannel();
  registerDevice.mockRejectedValueOnce(new Error('Network Error'));

  await Promise.all([acceptConnection(), channel.register()]);

  expect(registerDevice).toHaveBeenCalledTimes(2);
});

test('closes in the background and reconnects in the foreground', async () => {
  const { adapters, socket, deviceToken } = await connectChannel();

  adapters.lifecycle.setForeground(false);
  await once(socket, 'close');
  adapters.lifecycle.setForeground(true);

  expect((await acceptConnection()).credentials.deviceToken).toBe(deviceToken);
});

test('sends nothing until the device is online', async () => {
  const { adapters, channel, registerDevice } = createChannel();
  adapters.network.setConnected(false);

  await channel.register();
  expect(registerDevice).not.toHaveBeenCalled();
  adapters.network.setConnected(true);
  await acceptConnection();

  expect(registerDevice).toHaveBeenCalledTimes(1);
});

test('unregistering closes the socket, also when the request fails', async () => {
  const { channel, socket, deviceToken, unregisterDevice } = await connectChannel();
  unregisterDevice.mockRejectedValue(new Error('Network Error'));

  await Promise.all([channel.unregister(), once(socket, 'close')]);

  expect(unregisterDevice).toHaveBeenCalledWith(deviceToken);
});
