import { fireEvent, screen } from '@testing-library/react-native';

import { REFRESH_INTERVAL_MS } from '@/shared/query';

import {
  addFriend,
  countRequests,
  createPerson,
  getServerLists,
  reportPhase,
  renderLoadedApp,
} from '../../../dev/testing/friend-helpers';
import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import { advanceTime, createSignedInDevice, skipTime } from '../../../dev/testing/render-app';

const MINUTE_MS = 60_000;
const SHEET_TRANSITION_MS = 300;

async function chooseOption(name: string, option: string) {
  await pressAndSettle(`Options for ${name}`);
  await pressAndSettle(option);
  await advanceTime(SHEET_TRANSITION_MS);
}

async function openWithRequest() {
  const device = createSignedInDevice();
  const can = createPerson(device, 'Can');
  const friendshipId = device.api.sendFriendRequest(can, device.user);
  const app = await renderLoadedApp(device, '/friends');
  return { device, app, can, friendshipId };
}

describe('the list', () => {
  test('with no friends, it leads to the search', async () => {
    const app = await renderLoadedApp(createSignedInDevice(), '/friends');

    expect(screen.getByText('Add a friend to compete')).toBeVisible();
    await pressAndSettle('Add friend');

    expect(app.getPathname()).toBe('/add-friend');
  });

  test('working friends come first, then those on a break, then by name', async () => {
    const device = createSignedInDevice();
    addFriend(device, 'Omar');
    addFriend(device, 'Ada');
    reportPhase(device, addFriend(device, 'Lena'), { state: 'break', minutes: 5 });
    reportPhase(device, addFriend(device, 'Mert'), { minutes: 38 });

    await renderLoadedApp(device, '/friends');

    const names = screen.getAllByText(/^(Omar|Ada|Lena|Mert)$/).map(({ children }) => children[0]);
    expect(names).toEqual(['Mert', 'Lena', 'Ada', 'Omar']);
  });

  test('a failed first load offers Retry', async () => {
    const device = createSignedInDevice();
    addFriend(device, 'Ece');
    device.adapters.http.injectFault('GET /friends', { status: 503 });
    await renderLoadedApp(device, '/friends');

    await pressAndSettle('Retry');

    expect(screen.getByText('1 friend')).toBeVisible();
  });

  test.each([
    ['/', 'Couldn’t load your friends'],
    ['/friends', 'Salkım is unavailable right now. Try again shortly.'],
  ])(
    'at %s, a periodic retry does not replace the error with a skeleton',
    async (path, message) => {
      const device = createSignedInDevice();
      device.adapters.http.injectFault('GET /friends', { status: 503 }, Infinity);
      await renderLoadedApp(device, path);
      device.adapters.http.setLatencyMs(5000);

      await advanceTime(REFRESH_INTERVAL_MS + 1000);

      expect(screen.getByText(message)).toBeVisible();
    },
  );

  test('a cold start offline shows the stored friends', async () => {
    const device = createSignedInDevice();
    addFriend(device, 'Ece');
    (await renderLoadedApp(device, '/friends')).kill();
    device.adapters.http.setMode('offline');

    await renderLoadedApp(device, '/friends');

    expect(screen.getByText('Ece')).toBeVisible();
  });
});

describe('status with no response from the server', () => {
  async function openWithWorkingFriend(isBackground: boolean) {
    const device = createSignedInDevice();
    reportPhase(device, addFriend(device, 'Ece'), { minutes: 50, isBackground });
    await renderLoadedApp(device, '/friends');
    device.adapters.http.setMode('offline');
  }

  test('a friend with a locked phone is working for the whole block, then idle', async () => {
    await openWithWorkingFriend(true);
    expect(screen.getByText('Working · 50 min left')).toBeVisible();

    skipTime(48 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Working · 1 min left')).toBeVisible();
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Idle')).toBeVisible();
  });

  test('any other presence is idle after 3 minutes', async () => {
    await openWithWorkingFriend(false);

    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('Working · 48 min left')).toBeVisible();
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Idle')).toBeVisible();
  });
});

describe('requests', () => {
  test('an accepted request stays a friend until the refetch arrives', async () => {
    const { device } = await openWithRequest();
    device.adapters.http.setLatencyMs(1000);
    // This read starts before the answer, so its response still lists the request.
    device.adapters.push.emit({ type: 'presence_changed' });
    await advanceTime(500);

    fireEvent.press(screen.getByText('Accept'));

    for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 250) {
      expect(screen.getByText('1 friend')).toBeVisible();
      await advanceTime(250);
    }
    expect(screen.queryByText('Pending')).toBeNull();
  });

  test('an answer given offline is pending across a restart, then syncs', async () => {
    const { device, app, can } = await openWithRequest();
    device.adapters.http.setMode('offline');
    await pressAndSettle('Accept Can’s request');
    app.kill();
    await renderLoadedApp(device, '/friends');
    expect(screen.getByText('Pending')).toBeVisible();

    device.adapters.http.setMode('online');
    await pressAndSettle('Retry');

    expect(screen.queryByText('Pending')).toBeNull();
    expect(getServerLists(device, can).friends).toHaveLength(1);
  });

  test('declining removes the request on both sides', async () => {
    const { device, can } = await openWithRequest();

    await pressAndSettle('Decline Can’s request');

    expect(screen.queryByText('Can')).toBeNull();
    expect(getServerLists(device, can)).toMatchObject({ friends: [], outgoing: [] });
  });

  test('accepting a cancelled request says so once and leaves nothing to review', async () => {
    const { device, can, friendshipId } = await openWithRequest();
    device.api.send(can, `POST /friends/${friendshipId}/cancel`);

    await pressAndSettle('Accept Can’s request');

    expect(screen.getByText('That request is no longer open.')).toBeOnTheScreen();
    expect(screen.queryByText('Can')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
  });

  test('a sent request can be cancelled', async () => {
    const device = createSignedInDevice();
    const can = createPerson(device, 'Can');
    device.api.sendFriendRequest(device.user, can);
    await renderLoadedApp(device, '/friends');

    await pressAndSettle('Cancel your request to Can');

    expect(screen.queryByText('Sent requests')).toBeNull();
    expect(getServerLists(device, can).incoming).toEqual([]);
  });
});

describe('removing and blocking', () => {
  async function openWithFriend() {
    const device = createSignedInDevice();
    const ece = addFriend(device, 'Ece');
    await renderLoadedApp(device, '/friends');
    return { device, ece };
  }

  test('a confirmed removal ends the friendship', async () => {
    const { device, ece } = await openWithFriend();
    await chooseOption('Ece', 'Remove friend');
    expect(screen.getByText('Remove Ece?')).toBeOnTheScreen();

    await pressAndSettle('Remove friend');

    expect(getServerLists(device, ece).friends).toEqual([]);
    expect(screen.getByText('Add a friend to compete')).toBeOnTheScreen();
  });

  test('a cancelled confirmation sends nothing', async () => {
    const { device, ece } = await openWithFriend();
    await chooseOption('Ece', 'Remove friend');

    await pressAndSettle('Cancel');

    expect(countRequests(device, `POST /friends/${ece.friendshipId}/remove`)).toBe(0);
  });

  test('a blocked requester is listed until unblocked', async () => {
    const { device } = await openWithRequest();
    await chooseOption('Can', 'Block');
    await pressAndSettle('Block');
    await advanceTime(SHEET_TRANSITION_MS);
    expect(getServerLists(device, device.user).blocked).toHaveLength(1);

    await pressAndSettle('Unblock Can');

    expect(screen.queryByText('Blocked')).toBeNull();
    expect(getServerLists(device, device.user).blocked).toEqual([]);
  });
});
