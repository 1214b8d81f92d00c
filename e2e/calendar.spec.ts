import type { Page } from '@playwright/test';

import { expect, pressButton, test } from './support';
import { listDailySessions } from './support/history';

async function deleteSession(page: Page, time: string) {
  await pressButton(page, `Delete the ${time} session`);
  await pressButton(page, 'Delete');
}

test('Acceptance check 11: three days make a streak of 3, and a deletion updates it', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await server.uploadSessions(user, listDailySessions('2027-01-11', [25, 25, 25]));
  const { page } = await openApp({ user });

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByLabel('Current streak: 3 days')).toBeVisible();

  await pressButton(page, /^Tuesday, Jan 12/);
  await deleteSession(page, '06:00');

  await expect(page.getByLabel('Current streak: 1 day')).toBeVisible();
  await expect.poll(() => server.listSessions(user, '2027-01-12')).toEqual([]);
});

test('an offline deletion holds across a restart and syncs on reconnecting', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await server.uploadSessions(user, listDailySessions('2027-01-11', [25, 25, 25]));
  const phone = await openApp({ user, path: '/calendar' });
  await expect(phone.page.getByLabel('06:00, Pomodoro, 25 min')).toBeVisible();

  await phone.goOffline();
  await deleteSession(phone.page, '06:00');
  await expect(phone.page.getByLabel('Current streak: 2 days')).toBeVisible();
  await phone.open('/calendar');
  await expect(phone.page.getByLabel('Current streak: 2 days')).toBeVisible();
  await phone.goOnline();

  await expect.poll(() => server.listSessions(user, '2027-01-13')).toEqual([]);
});
