import { screen } from '@testing-library/react-native';

import type { NoticeList } from '@/shared/api';

import {
  countRequests,
  createPerson,
  getServerLists,
  renderLoadedApp,
} from '../../../dev/testing/friend-helpers';
import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import {
  advanceTime,
  createSignedInDevice,
  type SignedInDevice,
} from '../../../dev/testing/render-app';

function getServerUnreadCount({ api, user }: SignedInDevice) {
  return api.send<NoticeList>(user, 'GET /notices').unreadCount;
}

async function openHomeWithRequest() {
  const device = createSignedInDevice();
  const can = createPerson(device, 'Can');
  const friendshipId = device.api.sendFriendRequest(can, device.user);
  await renderLoadedApp(device);
  return { device, can, friendshipId };
}

const pressBell = () => pressAndSettle(/^Notifications/);

test('with no notices, the screen says so', async () => {
  await renderLoadedApp(createSignedInDevice(), '/notifications');

  expect(screen.getByText('No notifications yet')).toBeVisible();
});

test('opening the screen clears the badge', async () => {
  const { device } = await openHomeWithRequest();

  await pressAndSettle('Notifications, 1 unread');
  await pressAndSettle('Back');

  expect(screen.getByRole('button', { name: 'Notifications' })).toBeVisible();
  expect(getServerUnreadCount(device)).toBe(0);
});

test('a notice is marked New for the whole of its first visit only', async () => {
  await openHomeWithRequest();

  await pressBell();
  await advanceTime(16_000);
  expect(screen.getByText('New')).toBeVisible();

  await pressAndSettle('Back');
  await pressBell();
  expect(screen.queryByText('New')).toBeNull();
});

test('a notice that the screen never loaded stays unread', async () => {
  const { device } = await openHomeWithRequest();
  device.adapters.http.setMode('offline');
  device.api.sendFriendRequest(createPerson(device, 'Ece'), device.user);
  await pressBell();
  await pressAndSettle('Back');

  device.adapters.http.setMode('online');
  await advanceTime(16_000);

  expect(getServerUnreadCount(device)).toBe(1);
  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('a refused mark is not queued again in a loop', async () => {
  const { device } = await openHomeWithRequest();
  device.adapters.http.setMode('refusal');

  await pressBell();
  await advanceTime(16_000);

  expect(countRequests(device, 'POST /notices/read')).toBe(1);
});

test('accepting replaces the buttons with the outcome', async () => {
  const { device, can } = await openHomeWithRequest();
  await pressBell();

  await pressAndSettle('Accept Can’s request');

  expect(screen.getByText('Accepted')).toBeVisible();
  expect(screen.queryByText('Decline')).toBeNull();
  expect(getServerLists(device, can).friends).toHaveLength(1);
});

test('declining offline hides the buttons at once', async () => {
  const { device } = await openHomeWithRequest();
  await pressBell();
  device.adapters.http.setMode('offline');

  await pressAndSettle('Decline Can’s request');

  expect(screen.queryByText('Accept')).toBeNull();
});

test('a request that another device answers loses its buttons', async () => {
  const { device, friendshipId } = await openHomeWithRequest();
  await pressBell();

  device.api.send(device.user, `POST /friends/${friendshipId}/decline`);
  await advanceTime(16_000);

  expect(screen.getByText('Can sent you a friend request')).toBeVisible();
  expect(screen.queryByText('Accept')).toBeNull();
});

test('acceptances and removals are listed', async () => {
  const device = createSignedInDevice();
  const ece = createPerson(device, 'Ece');
  device.api.send(ece, `POST /friends/${device.api.makeFriends(device.user, ece)}/remove`);

  await renderLoadedApp(device, '/notifications');

  expect(screen.getByText('Ece accepted your friend request')).toBeVisible();
  expect(screen.getByText('Ece removed you from their friends')).toBeVisible();
});
