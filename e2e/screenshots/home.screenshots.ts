import { buildPreset } from '../../dev/testing/presets';
import { defineScene, expect, pressButton } from '../support';

defineScene('home with friends', async ({ server, openApp, advanceClock, capture, t }) => {
  const phone = await openApp({ user: await server.signIn('defne@example.com') });
  const { page } = phone;
  await pressButton(page, t('timer.start'));
  await advanceClock({ minutes: 6, seconds: 45 });
  await capture(page, 'home-running');

  await pressButton(page, t('timer.pause'));
  await phone.open();
  await expect(page.getByText(t('timer.pauseRestored'))).toBeVisible();
  await capture(page, 'home-paused');
});

defineScene('home for a new user', async ({ server, openApp, advanceClock, capture, t }) => {
  const phone = await openApp({ user: await server.createUser({ dailyGoalMin: 50 }) });
  const { page } = phone;
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'home-new');

  await pressButton(page, t('timer.start'));
  await phone.kill();
  await advanceClock({ minutes: 35 });
  await phone.open();
  await expect(page.getByRole('timer')).toBeVisible();
  await capture(page, 'home-recovered');

  await phone.goOffline();
  await pressButton(page, t('timer.start'));
  await advanceClock({ minutes: 25 });
  await advanceClock({ minutes: 1 });
  await capture(page, 'home-break-offline');

  await phone.goOnline();
  for (let skipCount = 0; skipCount < 4; skipCount += 1) await pressButton(page, t('timer.skip'));
  await capture(page, 'home-long-break');
});

defineScene('home with the longest preset and two banners', async (context) => {
  const { server, openApp, advanceClock, capture, t } = context;
  const user = await server.createUser();
  await server.send(
    user,
    'POST /presets',
    buildPreset({ workMin: 180, longEvery: 10, rounds: 20 }),
  );
  const phone = await openApp({ user });
  const { page } = phone;
  await pressButton(page, t('presets.currentMode', { name: 'Pomodoro' }));
  await page.getByRole('radio', { name: 'Thesis' }).click();
  await pressButton(page, t('timer.start'));
  await phone.kill();
  await phone.goOffline();
  await advanceClock({ minutes: 200 });
  await phone.open();
  await expect(page.getByRole('status')).toHaveCount(2);
  await capture(page, 'home-two-banners');
});

defineScene('home with a refused session', async (context) => {
  const { server, openApp, advanceClock, capture, t } = context;
  const { page } = await openApp({ user: await server.createUser() });
  const error = { code: 'invalid_session', message: 'localDate does not match startedAt' };
  await page.route(`${server.url}/sessions`, (route) =>
    route.fulfill({ status: 422, json: { error } }),
  );
  await pressButton(page, t('timer.start'));
  await advanceClock({ minutes: 25 });
  await expect(page.getByText(t('sync.review'))).toBeVisible();
  await capture(page, 'home-refused');

  await pressButton(page, t('sync.review'));
  await capture(page, 'sync-refusals');
});
