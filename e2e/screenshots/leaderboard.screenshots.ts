import { defineScene, expect, pressButton, type SceneContext, type TestUser } from '../support';

async function openLeaderboard(
  { openApp, t }: SceneContext,
  user: TestUser,
  period: 'day' | 'week',
) {
  const { page } = await openApp({ user, path: '/friends' });
  await page.getByRole('tab', { name: t('leaderboard.title') }).click();
  await page.getByRole('tab', { name: t(`leaderboard.${period}`) }).click();
  const ownName = t('leaderboard.ownName', { name: user.displayName });
  await expect(page.getByLabel(ownName).last()).toBeVisible();
  return page;
}

defineScene('leaderboard', async (context) => {
  const user = await context.server.signIn('defne@example.com');
  await context.capture(await openLeaderboard(context, user, 'week'), 'leaderboard');
});

defineScene('leaderboard with 200 friends', async (context) => {
  const user = await context.server.signIn('kerem@example.com');
  const page = await openLeaderboard(context, user, 'week');
  await context.capture(page, 'leaderboard-large');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 6000);
  await context.capture(page, 'leaderboard-pinned');
});

defineScene('a new leaderboard', async (context) => {
  const { server, capture } = context;
  const user = await server.createUser();
  await capture(await openLeaderboard(context, user, 'day'), 'leaderboard-alone');

  const friend = await server.createUser({ displayName: 'Maximiliane Wolfeschlegelstein' });
  await server.makeFriends(user, friend);
  await capture(await openLeaderboard(context, user, 'day'), 'leaderboard-zero');

  await server.uploadSessions(friend, [{ startedAt: '2027-01-13T06:00:00+03:00', focusSec: 9000 }]);
  await server.uploadSessions(user, [{ startedAt: '2027-01-13T06:00:00+03:00', focusSec: 7200 }]);
  await capture(await openLeaderboard(context, user, 'day'), 'leaderboard-pair');
});

defineScene('leaderboard with a pending session', async (context) => {
  const { server, advanceClock, capture, t } = context;
  const user = await server.createUser();
  await server.makeFriends(user, await server.createUser({ displayName: 'Selin Aksoy' }));
  const page = await openLeaderboard(context, user, 'day');
  await page.route(`${server.url}/sessions`, (route) => route.fulfill({ status: 503 }));
  await page.getByRole('tab', { name: t('common.tabHome') }).click();
  await pressButton(page, t('timer.start'));
  await advanceClock({ minutes: 25 });

  await page.getByRole('tab', { name: t('common.tabFriends') }).click();
  await capture(page, 'leaderboard-pending');
});
