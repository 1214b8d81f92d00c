import { act, screen } from '@testing-library/react-native';

import type { User } from '@/shared/api';

import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import {
  advanceTime,
  createSignedInDevice,
  renderApp,
  skipTime,
  type SignedInDevice,
} from '../../../dev/testing/render-app';

async function renderProfile(device = createSignedInDevice()) {
  const app = await renderApp(device, '/profile');
  await advanceTime(100);
  return { ...device, app };
}

/** Leaves a block running for ten minutes, with the Profile tab open. */
async function renderWithRunningBlock() {
  const device = createSignedInDevice();
  device.adapters.notifications.setPermission('granted');
  const app = await renderApp(device);
  await advanceTime(100);
  await pressAndSettle('Start');
  skipTime(10 * 60_000);
  await pressAndSettle('Profile', 'tab');
  return { ...device, app };
}

async function renderWithPendingSession() {
  const device = await renderWithRunningBlock();
  device.adapters.http.injectFault('POST /sessions', { status: 503 }, Infinity);
  await pressAndSettle('Home', 'tab');
  await pressAndSettle('Stop');
  await pressAndSettle('Profile', 'tab');
  return device;
}

function listAccountKeys({ adapters, user }: SignedInDevice) {
  return [...adapters.storage.items.keys()].filter((key) => key.includes(user.id));
}

test('shows the account and its lifetime figures', async () => {
  const device = createSignedInDevice({ dailyGoalMin: 90 });
  device.api.addSessions(device.user, [
    { startedAt: '2024-05-01T10:00:00+03:00', focusSec: 7200 },
    { startedAt: '2024-05-02T10:00:00+03:00', focusSec: 1500 },
    { startedAt: '2027-01-12T10:00:00+03:00', focusSec: 1500 },
  ]);

  await renderProfile(device);

  expect(screen.getByText('defne@example.com')).toBeOnTheScreen();
  expect(screen.getByText('90 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total focus: 2h 50m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best day: 2h 00m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Active days: 3')).toBeOnTheScreen();
});

test('switches language at once while offline, and syncs it later', async () => {
  const { adapters, api, user } = await renderProfile();
  act(() => adapters.network.setConnected(false));

  await pressAndSettle('Türkçe', 'tab');
  expect(screen.getByText('Katılım: 13 Ocak 2027')).toBeOnTheScreen();

  act(() => adapters.network.setConnected(true));
  await advanceTime(100);
  expect(api.send<User>(user, 'GET /me').language).toBe('tr');
});

test('follows the device’s time zone on foreground', async () => {
  const { adapters, api, user } = await renderProfile();

  act(() => adapters.lifecycle.setForeground(false));
  adapters.locale.setTimeZone('Europe/Berlin');
  act(() => adapters.lifecycle.setForeground(true));
  await advanceTime(100);

  expect(api.send<User>(user, 'GET /me').timeZone).toBe('Europe/Berlin');
});

describe('export', () => {
  test('uploads pending sessions before sharing the file', async () => {
    const { adapters } = await renderWithPendingSession();
    adapters.http.clearFaults();

    await pressAndSettle(/Export sessions/);

    expect(adapters.sharing.sharedFiles).toEqual([
      { fileName: 'salkim-sessions.csv', text: expect.stringContaining('\r\n2027-01-13,') },
    ]);
  });

  test('says how many sessions the file lacks', async () => {
    await renderWithPendingSession();

    await pressAndSettle(/Export sessions/);

    expect(screen.getByText(/1 session was still pending, so it isn’t in/)).toBeOnTheScreen();
  });

  test('says so for as long as the phone is offline', async () => {
    const { adapters } = await renderProfile();
    act(() => adapters.network.setConnected(false));

    await pressAndSettle(/Export sessions/);

    expect(screen.getByText(/Connect to export your sessions/)).toBeOnTheScreen();
    expect(adapters.sharing.sharedFiles).toEqual([]);

    act(() => adapters.network.setConnected(true));
    await advanceTime(100);
    expect(screen.queryByText(/Connect to export your sessions/)).toBeNull();
  });
});

describe('sign-out', () => {
  test('logs and uploads the running block first', async () => {
    const { api, app, user } = await renderWithRunningBlock();

    await pressAndSettle('Sign out');
    await pressAndSettle('Sign out');

    expect(api.listSessions(user)).toMatchObject([{ focusSec: expect.closeTo(601, -1) }]);
    expect(app.getPathname()).toBe('/sign-in');
  });

  test('leaves the timer running when it is cancelled', async () => {
    await renderWithRunningBlock();

    await pressAndSettle('Sign out');
    await pressAndSettle('Cancel');
    await pressAndSettle('Home', 'tab');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('warns about a pending session, which uploads at the next sign-in', async () => {
    const device = await renderWithPendingSession();
    await pressAndSettle('Sign out');
    await pressAndSettle('Sign out');
    expect(screen.getByText('1 session is still pending')).toBeOnTheScreen();
    await pressAndSettle('Sign out anyway');
    device.app.kill();

    device.adapters.http.clearFaults();
    await device.adapters.tokenStorage.setToken(device.api.issueToken(device.user));
    await renderProfile(device);

    expect(device.api.listSessions(device.user)).toHaveLength(1);
  });
});

describe('account deletion', () => {
  test('clears the account from the server and the device', async () => {
    const device = await renderWithPendingSession();
    expect(listAccountKeys(device)).not.toEqual([]);

    await pressAndSettle('Delete account');
    await pressAndSettle('Delete my account');

    expect(device.api.database.accounts.has(device.user.id)).toBe(false);
    expect(listAccountKeys(device)).toEqual([]);
    expect(device.adapters.fileCache.isCleared()).toBe(true);
    expect(await device.adapters.tokenStorage.getToken()).toBeNull();
    expect(device.app.getPathname()).toBe('/sign-in');
  });

  test('cancels the alerts of a running block', async () => {
    const { adapters } = await renderWithRunningBlock();
    expect(adapters.notifications.getScheduled()).not.toEqual([]);

    await pressAndSettle('Delete account');
    await pressAndSettle('Delete my account');

    expect(adapters.notifications.getScheduled()).toEqual([]);
  });

  test('clears the device after a lost response, at the next request', async () => {
    const device = await renderProfile();
    device.adapters.http.injectFault('DELETE /me', 'lostResponse');

    await pressAndSettle('Delete account');
    await pressAndSettle('Delete my account');
    await advanceTime(15_000);

    expect(listAccountKeys(device)).toEqual([]);
  });

  test('keeps the device’s data and names the cause when it fails', async () => {
    const device = await renderProfile();
    act(() => device.adapters.network.setConnected(false));

    await pressAndSettle('Delete account');
    await pressAndSettle('Delete my account');

    expect(screen.getByText(/Can’t reach Salkım/)).toBeOnTheScreen();
    expect(listAccountKeys(device)).not.toEqual([]);
  });
});
