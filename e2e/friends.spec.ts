import type { Page } from '@playwright/test';

import { expect, pressButton, test, type TestUser } from './support';
import type { Backend } from './support/backend';
import type { AppFixtures, OpenAppOptions } from './support/fixtures';
import { setScreen } from './support/screens';

/** Shorter than the refresh interval, so right after a refresh only an event can meet it. */
const UPDATE_TIMEOUT_MS = 10_000;
const REFRESH_INTERVAL = { seconds: 15 };

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

async function createUsers(server: Backend) {
  return {
    ada: await server.createUser({ displayName: 'Ada' }),
    bora: await server.createUser({ displayName: 'Bora' }),
  };
}

/** Opens one phone for each of `users`, concurrently. */
async function openPages(
  openApp: AppFixtures['openApp'],
  users: [TestUser, TestUser],
  options: OpenAppOptions = {},
) {
  const [first, second] = await Promise.all(users.map((user) => openApp({ user, ...options })));
  return [first!.page, second!.page] as const;
}

for (const isWebSocketCut of [false, true]) {
  test.describe(isWebSocketCut ? 'with the WebSocket cut' : 'with the WebSocket', () => {
    const expectUpdate = expect.configure({ timeout: UPDATE_TIMEOUT_MS });

    /** With the socket cut, runs the next 15-second refresh. Otherwise the event must do it. */
    async function deliverUpdate(advanceClock: AppFixtures['advanceClock']) {
      if (isWebSocketCut) await advanceClock(REFRESH_INTERVAL);
    }

    test('Acceptance check 7: a request shows a badge, and accepting it makes two friends', async ({
      server,
      openApp,
      advanceClock,
    }) => {
      const { ada, bora } = await createUsers(server);
      const [adaPage, boraPage] = await openPages(openApp, [ada, bora], { isWebSocketCut });

      await pressButton(adaPage, 'Add a friend to compete');
      await adaPage.getByRole('textbox', { name: 'Username' }).fill(bora.username.toUpperCase());
      await pressButton(adaPage, 'Search');
      await advanceClock(REFRESH_INTERVAL);
      await pressButton(adaPage, 'Send request');
      await expect(adaPage.getByText('Request sent')).toBeVisible();
      await pressButton(adaPage, 'Back');

      await deliverUpdate(advanceClock);
      const boraBell = boraPage.getByRole('button', { name: 'Notifications, 1 unread' });
      await expectUpdate(boraBell).toHaveText('1');
      await boraBell.click();
      await pressButton(boraPage, 'Accept Ada’s request');
      await expect(boraPage.getByText('Accepted', { exact: true })).toBeVisible();

      await deliverUpdate(advanceClock);
      const adaBell = adaPage.getByRole('button', { name: 'Notifications, 1 unread' });
      await expectUpdate(adaBell).toBeVisible();
      await adaBell.click();
      await expect(adaPage.getByText('Bora accepted your friend request')).toBeVisible();

      for (const [page, friendName] of [
        [adaPage, 'Bora'],
        [boraPage, 'Ada'],
      ] as const) {
        await pressButton(page, 'Back');
        await expect(
          page.getByRole('button', { name: 'Notifications', exact: true }),
        ).toBeVisible();
        await openTab(page, 'Friends');
        await expect(page.getByRole('heading', { name: '1 friend' })).toBeVisible();
        await expect(page.getByRole('button', { name: `Options for ${friendName}` })).toBeVisible();
      }
    });

    test('Acceptance check 8: a friend shows as working, and disappears once removed', async ({
      server,
      openApp,
      advanceClock,
    }) => {
      const { ada, bora } = await createUsers(server);
      await server.makeFriends(ada, bora);
      const [adaPage, boraPage] = await openPages(openApp, [ada, bora], { isWebSocketCut });
      await expect(adaPage.getByRole('button', { name: 'Bora, Idle' })).toBeVisible();
      await expect(boraPage.getByRole('button', { name: 'Ada, Idle' })).toBeVisible();

      await advanceClock(REFRESH_INTERVAL);
      const presenceResponse = boraPage.waitForResponse('**/presence');
      await pressButton(boraPage, 'Start');
      await presenceResponse;
      await deliverUpdate(advanceClock);
      await expectUpdate(adaPage.getByRole('button', { name: /^Bora, Working/ })).toBeVisible();

      await openTab(adaPage, 'Friends');
      await pressButton(adaPage, 'Options for Bora');
      await pressButton(adaPage, 'Remove friend');
      await expect(adaPage.getByRole('heading', { name: 'Remove Bora?' })).toBeVisible();
      const removalResponse = adaPage.waitForResponse('**/remove');
      await pressButton(adaPage, 'Remove friend');
      await removalResponse;
      await openTab(adaPage, 'Home');
      await deliverUpdate(advanceClock);

      for (const page of [adaPage, boraPage]) {
        const emptyStrip = page.getByRole('button', { name: 'Add a friend to compete' });
        await expectUpdate(emptyStrip).toBeVisible();
        await expect(page.getByRole('button', { name: /^(Ada|Bora),/ })).toHaveCount(0);
      }
    });

    test('Acceptance check 9: Daily ranks 3.5 h over 2.0 h and highlights the user', async ({
      server,
      openApp,
      advanceClock,
    }) => {
      const { ada, bora } = await createUsers(server);
      await server.makeFriends(ada, bora);
      await server.uploadSessions(ada, [
        { startedAt: '2027-01-13T07:00:00+03:00', focusSec: 7200 },
      ]);
      await server.uploadSessions(bora, [
        { startedAt: '2027-01-13T05:00:00+03:00', focusSec: 5400 },
      ]);
      const [adaPage, boraPage] = await openPages(openApp, [ada, bora], {
        path: '/friends',
        isWebSocketCut,
      });
      for (const page of [adaPage, boraPage]) {
        await openTab(page, 'Leaderboard');
        await openTab(page, 'Daily');
      }
      await expect(adaPage.getByLabel('Rank 1, Ada (you), 2.0 h')).toBeVisible();
      await expect(boraPage.getByLabel('Rank 2, Bora (you), 1.5 h')).toBeVisible();

      await advanceClock(REFRESH_INTERVAL);
      await server.uploadSessions(bora, [
        { startedAt: '2027-01-13T07:00:00+03:00', focusSec: 7200 },
      ]);
      await deliverUpdate(advanceClock);

      await expectUpdate(adaPage.getByLabel('Rank 1, Bora, 3.5 h')).toBeVisible();
      await expectUpdate(boraPage.getByLabel('Rank 1, Bora (you), 3.5 h')).toBeVisible();
      const adaEntry = adaPage.getByLabel('Rank 2, Ada (you), 2.0 h');
      await expect(adaEntry.getByText('Ada')).toHaveCSS('color', 'rgb(201, 51, 28)');
      await expect(adaEntry.getByText('You')).toBeVisible();
      await expect(adaPage.getByText('1h 30m behind Bora')).toBeVisible();
    });
  });
}

test('with 200 friends, the user’s rank stays in view', async ({ server, openApp }) => {
  const user = await server.createUser({ displayName: 'Ada' });
  const startedAt = '2027-01-13T06:00:00+03:00';
  await server.uploadSessions(user, [{ startedAt, focusSec: 1515 }]);
  for (let batchStart = 1; batchStart <= 200; batchStart += 20) {
    const numbers = Array.from({ length: 20 }, (_, offset) => batchStart + offset);
    await Promise.all(
      numbers.map(async (number) => {
        const friend = await server.createUser({ displayName: `Friend ${number}` });
        await server.makeFriends(friend, user);
        await server.uploadSessions(friend, [{ startedAt, focusSec: number * 30 }]);
      }),
    );
  }
  const { page } = await openApp({ user, path: '/friends' });
  await openTab(page, 'Leaderboard');
  const ownLabel = 'Rank 151, Ada (you), 0.4 h';
  const pinnedRow = page.getByRole('button', { name: ownLabel });
  await expect(pinnedRow).toBeInViewport();

  await pinnedRow.click();
  await expect(pinnedRow).toHaveCount(0);
  await expect(page.getByLabel(ownLabel)).toBeInViewport();

  await page.mouse.move(195, 400);
  // The browser ignores the wheel until the animated scroll has ended.
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByLabel('Rank 201, Friend 1, 0.0 h')).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
  await expect(pinnedRow).toBeInViewport();
});

test('a pending session shows once on a leaderboard that was empty', async ({
  server,
  openApp,
  advanceClock,
}) => {
  const { ada, bora } = await createUsers(server);
  await server.makeFriends(ada, bora);
  const { page } = await openApp({ user: ada, path: '/friends' });
  await setScreen(page, 'small');
  await page.route(`${server.url}/sessions`, (route) => route.fulfill({ status: 503 }));
  await openTab(page, 'Leaderboard');
  await expect(page.getByText('No one has focused today')).toBeVisible();

  await openTab(page, 'Home');
  await pressButton(page, 'Start');
  await advanceClock({ minutes: 25 });
  await openTab(page, 'Friends');

  await expect(page.getByText('+25 min after sync')).toHaveCount(1);
});

test('signing out during a block turns the user idle for their friends', async ({
  server,
  openApp,
}) => {
  const { ada, bora } = await createUsers(server);
  await server.makeFriends(ada, bora);
  const [adaPage, boraPage] = await openPages(openApp, [ada, bora]);
  await pressButton(boraPage, 'Start');
  await expect(adaPage.getByRole('button', { name: /^Bora, Working/ })).toBeVisible();

  await openTab(boraPage, 'Profile');
  await pressButton(boraPage, 'Sign out');
  await pressButton(boraPage.getByRole('dialog'), 'Sign out');

  await expect(adaPage.getByRole('button', { name: 'Bora, Idle' })).toBeVisible();
});
