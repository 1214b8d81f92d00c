import { randomUUID } from 'node:crypto';

import { defineScene, expect, pressButton } from '../support';
import { listDailySessions } from '../support/history';

defineScene('calendar with five years of history', async ({ server, openApp, capture, t }) => {
  const user = await server.signIn('defne@example.com');
  const { page } = await openApp({ user, path: '/calendar' });
  await expect(page.getByText(t('calendar.bestStreak'))).toBeVisible();
  await capture(page, 'calendar');

  await pressButton(page, t('calendar.previousMonth'));
  await capture(page, 'calendar-previous-month');
});

defineScene('calendar with no history', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.createUser(), path: '/calendar' });
  await expect(page.getByText(t('statistics.emptyTitle'))).toBeVisible();

  await capture(page, 'calendar-empty');
});

defineScene('calendar with a day off', async ({ server, openApp, capture, t }) => {
  const user = await server.createUser();
  await server.uploadSessions(user, listDailySessions('2027-01-12', [25]));
  const { page } = await openApp({ user, path: '/calendar' });
  await expect(page.getByText(t('calendar.noSessionsToday'))).toBeVisible();

  await capture(page, 'calendar-one-session');
});

defineScene('calendar offline', async ({ server, openApp, advanceClock, capture, t }) => {
  const user = await server.createUser();
  await server.uploadSessions(user, [
    ...listDailySessions('2027-01-05', [25, 125, 50, 100, 150, 75, 120, 100, 25]),
    {
      startedAt: '2027-01-13T07:30:00+03:00',
      focusSec: 5400,
      presetId: randomUUID(),
      presetName: 'Organic chemistry: reaction mechanisms',
    },
  ]);
  const phone = await openApp({ user, path: '/calendar' });
  const { page } = phone;
  await expect(page.getByText('07:30')).toBeVisible();
  await phone.goOffline();
  await page.getByRole('tab', { name: t('common.tabHome') }).click();
  await pressButton(page, t('timer.start'));
  await advanceClock({ minutes: 25 });
  await page.getByRole('tab', { name: t('common.tabCalendar') }).click();

  const pendingPill = page.getByText(t('common.pending'), { exact: true });
  // The row stays in view when the capture changes the screen size.
  await pendingPill.evaluate((element) =>
    new ResizeObserver(() => element.scrollIntoView()).observe(document.body),
  );
  await capture(page, 'calendar-pending');

  await pressButton(page, t('calendar.deleteSession', { time: '07:30' }));
  await capture(page, 'calendar-delete');

  await pressButton(page, t('common.cancel'));
  await pressButton(page, /Jan 12|12 Ocak/);
  await expect(page.getByText(t('statistics.detailOffline'))).toBeVisible();
  await capture(page, 'calendar-offline-day');
});
