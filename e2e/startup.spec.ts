import { expect, test } from './support';

test('a device with no token opens on sign-in', async ({ openApp }) => {
  const { page } = await openApp();

  await expect(page).toHaveURL('/sign-in');
});

test('a signed-in device opens with the server unreachable', async ({ server, openApp }) => {
  const phone = await openApp({ user: await server.createUser() });
  const homeTab = phone.page.getByRole('tab', { name: 'Home' });
  await expect(homeTab).toBeVisible();

  await phone.kill();
  await phone.goOffline();
  await phone.open();

  await expect(homeTab).toBeVisible();
});
