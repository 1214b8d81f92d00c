import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import type { User } from '@/shared/api/types';

import { createUsername, expect, pressButton, test } from './support';
import { NON_IMAGE_FILE, pickPhoto, SAMPLE_PHOTO_PATH } from './support/pick-photo';

/** The decoded width of the avatar in Edit profile; 0 until it has loaded. */
function getAvatarWidth(page: Page) {
  const avatar = page.locator('img[src*="/avatars/"]').last();
  return avatar.evaluate((image: HTMLImageElement) => image.naturalWidth);
}

test('Profile setup creates the profile with its avatar', async ({ server, openApp }) => {
  const account = await server.createAccount();
  const username = createUsername();
  const { page } = await openApp({ user: account });

  await pickPhoto(page, 'Add photo', SAMPLE_PHOTO_PATH);
  await page.getByRole('textbox', { name: 'Display name' }).fill('İlker');
  await page.getByRole('textbox', { name: 'Username' }).fill(`@${username.toUpperCase()}`);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeEnabled();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
  await expect
    .poll(() => server.send(account, 'GET /me'))
    .toMatchObject({ username, displayName: 'İlker', avatarUrl: expect.any(String) });
});

test('Edit profile refuses a taken username, then saves a free one', async ({
  server,
  openApp,
}) => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const username = createUsername();
  const { page } = await openApp({ user, path: '/profile' });
  await pressButton(page, 'Edit profile');

  await page.getByRole('textbox', { name: 'Username' }).fill(otherUser.username);
  await pressButton(page, 'Save');
  await expect(page.getByText('That username is taken.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
  expect(await server.send(user, 'GET /me')).toMatchObject({ username });
});

test('an uploaded avatar is shown, and survives two failed replacements', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const phone = await openApp({ user, path: '/edit-profile' });
  const { page } = phone;
  await pickPhoto(page, 'Add photo', SAMPLE_PHOTO_PATH);
  await expect.poll(() => getAvatarWidth(page)).toBe(512);
  const { avatarUrl } = await server.send<User>(user, 'GET /me');

  await pickPhoto(page, 'Change photo', NON_IMAGE_FILE);
  await expect(page.getByText('That file can’t be opened as a photo.')).toBeVisible();
  await phone.goOffline();
  await pickPhoto(page, 'Change photo', SAMPLE_PHOTO_PATH);
  await expect(page.getByText('Your photo wasn’t changed. Can’t reach Salkım.')).toBeVisible();

  await expect(page.locator(`img[src$="${avatarUrl}"]`).last()).toBeVisible();
  expect(await server.send(user, 'GET /me')).toMatchObject({ avatarUrl });
});

test('the export keeps Turkish letters and holds no formula', async ({ server, openApp }) => {
  const user = await server.createUser();
  await server.uploadSessions(user, [
    { startedAt: '2027-01-12T10:00:00+03:00', presetId: user.id, presetName: '=Türkçe ışığı' },
  ]);
  const { page } = await openApp({ user, path: '/profile' });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export sessions' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');

  expect(csv).toMatch(/^\uFEFF/);
  expect(csv).toContain("'=Türkçe ışığı");
});

test('a block stopped by an offline sign-out uploads at the next sign-in', async ({
  server,
  openApp,
  advanceClock,
}) => {
  const user = await server.createUser();
  const phone = await openApp({ user });
  const { page } = phone;
  await pressButton(page, 'Start');
  await phone.goOffline();
  await advanceClock({ minutes: 10 });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByText('1 session is still pending')).toBeVisible();
  await pressButton(page, 'Sign out anyway');
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await phone.goOnline();
  expect(await server.listSessions(user, '2027-01-13')).toEqual([]);

  const code = await server.controls.receiveCode(user.email, () => pressButton(page, 'Send code'));
  await page.getByRole('textbox', { name: 'Code' }).fill(code);

  await expect.poll(() => server.listSessions(user, '2027-01-13')).toHaveLength(1);
});

test('account deletion clears the device and frees the username', async ({ server, openApp }) => {
  const user = await server.createUser();
  await server.uploadSessions(user, [{ startedAt: '2027-01-12T10:00:00+03:00' }]);
  const { page } = await openApp({ user, path: '/profile' });
  await expect(page.getByLabel('Total focus: 25 min')).toBeVisible();

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.id);
  expect((await server.createClient(user).get('/me')).status).toBe(401);
  expect((await server.createUser({ username: user.username })).id).not.toBe(user.id);
});
