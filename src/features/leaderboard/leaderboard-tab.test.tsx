import { screen } from '@testing-library/react-native';

import { addFriend, renderLoadedApp } from '../../../dev/testing/friend-helpers';
import { logPendingBlock } from '../../../dev/testing/history-helpers';
import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import {
  advanceTime,
  createSignedInDevice,
  skipTime,
  type SignedInDevice,
} from '../../../dev/testing/render-app';

const DAY_MS = 86_400_000;

/** Gives each name its minutes on Wednesday. Every name but Defne becomes a friend. */
function createRankedDevice(minutesByName: Record<string, number>, language: 'en' | 'tr' = 'en') {
  const device = createSignedInDevice({ language });
  for (const [name, minutes] of Object.entries(minutesByName)) {
    const user = name === 'Defne' ? device.user : addFriend(device, name);
    const session = { startedAt: '2027-01-13T06:00:00+03:00', focusSec: minutes * 60 };
    device.api.addSessions(user, minutes > 0 ? [session] : []);
  }
  return device;
}

async function openLeaderboard(device: SignedInDevice, tabName = 'Leaderboard') {
  const app = await renderLoadedApp(device, '/friends');
  await pressAndSettle(tabName, 'tab');
  return app;
}

function expectEntry(label: string) {
  expect(screen.getAllByLabelText(label)[0]).toBeVisible();
}

test('a user with no friends sees their own hours and an invitation', async () => {
  await openLeaderboard(createRankedDevice({ Defne: 90 }));

  expectEntry('Rank 1, Defne (you), 1.5 h');
  expect(screen.getByText('Add a friend to compete')).toBeVisible();
});

test.each([
  [{ Ece: 180, Defne: 120 }, 'Rank 2, Defne (you), 2.0 h', '1h 00m behind Ece'],
  [{ Ece: 100, Defne: 120 }, 'Rank 1, Defne (you), 2.0 h', '20 min ahead of Ece'],
  [{ Ada: 120, Defne: 120 }, 'Rank 2, Defne (you), 2.0 h', 'Tied with Ada'],
  [{ Ece: 90, Mert: 80, Lena: 54, Defne: 30 }, 'Rank 4, Defne (you), 0.5 h', '24 min behind Lena'],
])('with minutes %j, the user is "%s" and "%s"', async (minutesByName, label, gapText) => {
  await openLeaderboard(createRankedDevice(minutesByName));

  expectEntry(label);
  expect(screen.getAllByText(gapText)[0]).toBeVisible();
});

test('with everyone at zero, no one has a lead', async () => {
  await openLeaderboard(createRankedDevice({ Ada: 0, Ece: 0 }));

  expect(screen.getByText('No one has focused today')).toBeVisible();
  expectEntry('Rank 2, Defne (you), 0.0 h');
  expect(screen.queryByText(/behind|ahead|Tied/)).toBeNull();
});

describe('with a session that the server lacks', () => {
  async function openWithPendingBlock(minutesByName: Record<string, number>) {
    const device = createRankedDevice(minutesByName);
    (await openLeaderboard(device)).kill();
    await logPendingBlock(device);
    await openLeaderboard(device);
    return device;
  }

  test('the pending time replaces the gap until it syncs', async () => {
    const device = await openWithPendingBlock({ Ece: 40, Defne: 30 });
    expect(screen.getAllByText('+25 min after sync')[0]).toBeVisible();
    expect(screen.queryByText(/behind/)).toBeNull();

    device.adapters.http.setMode('online');
    await pressAndSettle('Retry');

    expect(screen.queryByText(/after sync/)).toBeNull();
    expect(screen.getAllByText('15 min ahead of Ece')[0]).toBeVisible();
  });

  test('it does not say that no one has focused', async () => {
    await openWithPendingBlock({ Ece: 0 });

    expectEntry('Rank 1, Defne (you), 0.0 h');
    expect(screen.queryByText('No one has focused today')).toBeNull();
  });

  test('a pending session of an earlier period is left out', async () => {
    const device = createRankedDevice({ Ece: 40 });
    await logPendingBlock(device);
    skipTime(DAY_MS);
    device.adapters.http.setMode('online');
    device.adapters.http.injectFault('POST /sessions', { status: 503 }, Infinity);

    await openLeaderboard(device);

    expect(screen.getByText('No one has focused today')).toBeVisible();
    expect(screen.queryByText(/after sync/)).toBeNull();
  });
});

test('Turkish uses a decimal comma', async () => {
  await openLeaderboard(createRankedDevice({ Ece: 150 }, 'tr'), 'Sıralama');

  expectEntry('1. sıra, Ece, 2,5 sa');
});

test('each period has its own hours', async () => {
  const device = createRankedDevice({ Defne: 60 });
  device.api.addSessions(device.user, [
    { startedAt: '2027-01-11T09:00:00+03:00', focusSec: 3600 },
    { startedAt: '2027-01-10T09:00:00+03:00', focusSec: 3600 },
  ]);
  await openLeaderboard(device);

  await pressAndSettle('Weekly', 'tab');
  expectEntry('Rank 1, Defne (you), 2.0 h');
  await pressAndSettle('Monthly', 'tab');
  expectEntry('Rank 1, Defne (you), 3.0 h');
});

test.each([
  ['Daily', 0, true],
  ['Daily', 1, false],
  ['Weekly', 4, true],
  ['Weekly', 5, false],
  ['Monthly', 18, true],
  ['Monthly', 19, false],
])('offline, %s stored %i days ago is shown: %s', async (periodName, dayCount, isShown) => {
  const device = createRankedDevice({ Ece: 60 });
  const app = await openLeaderboard(device);
  await pressAndSettle(periodName, 'tab');
  app.kill();
  device.adapters.http.setMode('offline');
  skipTime(dayCount * DAY_MS);

  await openLeaderboard(device);
  await pressAndSettle(periodName, 'tab');

  expect(screen.queryByLabelText('Rank 1, Ece, 1.0 h') !== null).toBe(isShown);
  expect(screen.queryByText(/^Can’t reach Salkım/) === null).toBe(isShown);
});

test('Daily starts again at midnight while it is open', async () => {
  await openLeaderboard(createRankedDevice({ Ece: 60 }));

  skipTime(14 * 3_600_000);
  await advanceTime(15_100);

  expect(screen.getByText('No one has focused today')).toBeVisible();
});
