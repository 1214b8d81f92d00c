import { defineScene, expect, pressButton } from '../support';

defineScene('alert permission', async ({ server, openApp, capture, t }) => {
  const user = await server.createUser();
  const { page } = await openApp({ user, notificationPermission: 'undetermined' });
  await pressButton(page, t('timer.start'));
  await expect(page.getByText(t('alerts.permissionText'))).toBeVisible();

  await capture(page, 'alert-permission');
});
