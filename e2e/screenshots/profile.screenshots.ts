import { defineScene, expect, pressButton } from '../support';
import { pickPhoto, SAMPLE_PHOTO_PATH } from '../support/pick-photo';

defineScene('profile setup', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.createAccount() });
  await expect(page.getByText(t('profile.setupTitle'))).toBeVisible();
  await capture(page, 'profile-setup');

  await pickPhoto(page, t('profile.addPhoto'), SAMPLE_PHOTO_PATH);
  await page.getByRole('textbox', { name: t('profile.username') }).fill('ılker');
  await page.getByRole('textbox', { name: t('profile.dailyGoal') }).fill('5');
  await pressButton(page, t('common.continue'));
  await capture(page, 'profile-setup-invalid');
});

defineScene('profile first load', async ({ server, openApp, capture, t }) => {
  const phone = await openApp({ user: await server.createUser() });
  await phone.kill();
  await phone.page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('account/'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await phone.page.route(`${server.url}/me`, () => undefined);
  await phone.open();
  await capture(phone.page, 'profile-loading');

  await phone.goOffline();
  await phone.open();
  await expect(phone.page.getByText(t('errors.unreachable'))).toBeVisible();
  await capture(phone.page, 'profile-load-error');
});

defineScene('profile tab', async ({ server, openApp, capture, t }) => {
  const user = await server.signIn('defne@example.com');
  const { page } = await openApp({ user, path: '/profile' });
  await expect(page.getByText(t('profile.totalFocus'))).toBeVisible();
  await capture(page, 'profile');

  await pressButton(page, t('profile.deleteAccount'));
  await capture(page, 'profile-delete-account');
});

defineScene('profile tab offline', async ({ server, openApp, advanceClock, capture, t }) => {
  const user = await server.createUser({ displayName: 'Muhammed Mustafa Karaosmanoğlu' });
  const phone = await openApp({ user });
  const { page } = phone;
  await pressButton(page, t('timer.start'));
  await phone.goOffline();
  await advanceClock({ minutes: 10 });
  await page.getByRole('tab', { name: t('common.tabProfile') }).click();
  await capture(page, 'profile-offline');

  await page.getByRole('button', { name: t('profile.export') }).click();
  await page.getByText(t('profile.deleteAccount')).evaluate((row) => row.scrollIntoView());
  await capture(page, 'profile-export-offline');

  const signOutButton = page.getByRole('button', { name: t('profile.signOut') });
  await signOutButton.click();
  await capture(page, 'profile-sign-out');

  await page.getByRole('dialog').locator(signOutButton).click();
  await expect(page.getByText(t('profile.signOutPendingTitle'))).toBeVisible();
  await capture(page, 'profile-sign-out-pending');
});

defineScene('edit profile', async ({ server, openApp, capture, t }) => {
  const phone = await openApp({ user: await server.createUser(), path: '/edit-profile' });
  const { page } = phone;
  await pickPhoto(page, t('profile.addPhoto'), SAMPLE_PHOTO_PATH);
  await expect(page.getByRole('button', { name: t('profile.removePhoto') })).toBeVisible();
  await capture(page, 'edit-profile');

  await pressButton(page, t('profile.removePhoto'));
  await capture(page, 'edit-profile-remove-photo');
  await pressButton(page, t('common.cancel'));

  const uploadRoute = new Promise<{ abort(): Promise<void> }>((resolve) => {
    void page.route(`${server.url}/me/avatar`, resolve);
  });
  await pickPhoto(page, t('profile.changePhoto'), SAMPLE_PHOTO_PATH);
  await capture(page, 'edit-profile-uploading');

  await (await uploadRoute).abort();
  await page.getByRole('textbox', { name: t('profile.username') }).fill('defne');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('errors.username_taken'))).toBeVisible();
  await capture(page, 'edit-profile-errors');
});
