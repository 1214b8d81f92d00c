import { defineScene, expect } from '../support';

defineScene('settings', async ({ server, openApp, capture, t }) => {
  const user = await server.signIn('defne@example.com');
  const { page } = await openApp({ user, path: '/settings' });
  await page.getByRole('switch', { name: t('settings.reminder') }).click();
  await capture(page, 'settings');

  await page.getByRole('button', { name: t('settings.reminderTime') }).click();
  await capture(page, 'settings-reminder-time');
});

for (const notificationPermission of ['denied', 'undetermined'] as const) {
  defineScene(`settings, ${notificationPermission}`, async ({ server, openApp, capture }) => {
    const user = await server.signIn('defne@example.com');
    const { page } = await openApp({ user, path: '/settings', notificationPermission });
    await expect(page.getByRole('status')).toBeVisible();

    await capture(page, `settings-${notificationPermission}`);
  });
}
