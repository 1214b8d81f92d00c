import { defineScene, expect } from '../support';

defineScene('alert permission', async ({ server, openApp, capture, t }) => {
  const user = await server.createUser();
  const { page } = await openApp({ user, notificationPermission: 'undetermined' });
  await page.getByRole('button', { name: t('timer.start') }).click();
  await expect(page.getByText(t('alerts.permissionText'))).toBeVisible();

  await capture(page, 'alert-permission');
});
