import { act, screen } from '@testing-library/react-native';

import {
  addFriend,
  countRequests,
  createPerson,
  reportPhase,
  renderLoadedApp,
} from '../../../dev/testing/friend-helpers';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/render-app';

test('a request shows on the bell at once', async () => {
  const device = createSignedInDevice();
  await renderLoadedApp(device);

  device.api.sendFriendRequest(createPerson(device, 'Can'), device.user);
  await advanceTime(10);

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('with the channel cut, a request shows on the bell at the next refresh', async () => {
  const device = createSignedInDevice();
  device.adapters.push.setConnected(false);
  await renderLoadedApp(device);
  device.api.sendFriendRequest(createPerson(device, 'Can'), device.user);

  await advanceTime(14_000);
  expect(screen.getByRole('button', { name: 'Notifications' })).toBeVisible();
  await advanceTime(1100);
  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a removal drops the friend from the strip at once', async () => {
  const device = createSignedInDevice();
  const ece = addFriend(device, 'Ece');
  await renderLoadedApp(device);
  expect(screen.getByRole('button', { name: 'Ece, Idle' })).toBeVisible();

  device.api.send(ece, `POST /friends/${ece.friendshipId}/remove`);
  await advanceTime(10);

  expect(screen.getByText('Add a friend to compete')).toBeVisible();
});

test('a session from another device refetches the totals at once', async () => {
  const device = createSignedInDevice();
  await renderLoadedApp(device);
  const initialCount = countRequests(device, 'GET /stats');

  device.api.addSessions(device.user, [{ startedAt: '2027-01-13T08:00:00+03:00' }]);
  await advanceTime(10);

  expect(countRequests(device, 'GET /stats')).toBe(initialCount + 1);
});

test('200 events on a slow network cause few requests, and the responses still arrive', async () => {
  const device = createSignedInDevice();
  const ece = addFriend(device, 'Ece');
  await renderLoadedApp(device);
  const initialCount = countRequests(device, 'GET /friends');
  device.adapters.http.setLatencyMs(4000);
  reportPhase(device, ece, { minutes: 25 });

  for (let eventCount = 0; eventCount < 200; eventCount += 1) {
    device.adapters.push.emit({ type: 'presence_changed' });
    await advanceTime(50);
  }

  expect(countRequests(device, 'GET /friends') - initialCount).toBe(2);
  expect(screen.getByRole('button', { name: 'Ece, Working · 25 min left' })).toBeVisible();
});

test('the last event of a burst is not lost', async () => {
  const device = createSignedInDevice();
  const ece = addFriend(device, 'Ece');
  await renderLoadedApp(device);
  reportPhase(device, ece, { minutes: 25 });
  await advanceTime(100);

  reportPhase(device, ece, { state: 'break', minutes: 5 });
  await advanceTime(3100);

  expect(screen.getByRole('button', { name: 'Ece, On a break' })).toBeVisible();
});

test('the refresh stops in the background and runs at once on foreground', async () => {
  const device = createSignedInDevice();
  const { lifecycle, http } = device.adapters;
  await renderLoadedApp(device);
  act(() => lifecycle.setForeground(false));
  http.requestLog.length = 0;

  await advanceTime(60_000);
  expect(http.requestLog).toEqual([]);

  act(() => lifecycle.setForeground(true));
  await advanceTime(0);
  expect(countRequests(device, 'GET /friends')).toBe(1);
  expect(countRequests(device, 'GET /notices')).toBe(1);
});

test('the channel is unregistered when the app stops', async () => {
  const device = createSignedInDevice();
  const app = await renderLoadedApp(device);
  expect(device.adapters.push.isRegistered()).toBe(true);

  app.kill();
  await advanceTime(0);

  expect(device.adapters.push.isRegistered()).toBe(false);
});
