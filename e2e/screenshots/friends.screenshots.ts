import { defineScene, expect, pressButton } from '../support';

defineScene('friends', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.signIn('defne@example.com') });
  await expect(page.getByRole('button', { name: /^Ece Demir, / })).toBeVisible();
  await capture(page, 'friends-now');

  await page.getByRole('tab', { name: t('common.tabFriends') }).click();
  const options = page.getByRole('button', {
    name: t('friends.optionsLabel', { name: 'Ece Demir' }),
  });
  await expect(options).toBeVisible();
  await capture(page, 'friends');

  await options.click();
  await capture(page, 'friends-options');
  await pressButton(page, t('friends.remove'));
  await expect(page.getByText(t('friends.removeMessage'))).toBeVisible();
  await capture(page, 'friends-remove');
});

defineScene('friends while offline', async ({ server, openApp, capture, t }) => {
  const user = await server.createUser();
  const longName = 'Maximiliane Wolfeschlegelstein';
  await server.sendFriendRequest(await server.createUser({ displayName: longName }), user);
  await server.sendFriendRequest(user, await server.createUser({ displayName: 'Selin Aksoy' }));
  const friendshipId = await server.makeFriends(
    await server.createUser({ displayName: 'Tolga' }),
    user,
  );
  await server.send(user, `POST /friends/${friendshipId}/block`);
  const phone = await openApp({ user, path: '/friends' });
  const accept = phone.page.getByRole('button', {
    name: t('friends.acceptLabel', { name: longName }),
  });
  await expect(accept).toBeVisible();

  await phone.goOffline();
  await accept.click();
  await capture(phone.page, 'friends-pending');

  await phone.page.getByRole('tab', { name: t('leaderboard.title') }).click();
  await expect(phone.page.getByText(t('errors.unreachable'))).toBeVisible();
  await capture(phone.page, 'leaderboard-offline');
});

defineScene('no friends', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.createUser() });
  await expect(page.getByText(t('friends.emptyTitle'))).toBeVisible();
  await capture(page, 'friends-now-empty');

  await page.getByRole('tab', { name: t('common.tabFriends') }).click();
  await capture(page, 'friends-empty');

  await page.route('**/leaderboard?*', () => undefined);
  await page.getByRole('tab', { name: t('leaderboard.title') }).click();
  await capture(page, 'leaderboard-loading');
});

defineScene('friends before the first load', async ({ server, openApp, capture, t }) => {
  const phone = await openApp({ user: await server.createUser(), path: '/add-friend' });
  const { page } = phone;
  const friendsUrl = `${server.url}/friends`;

  for (const [name, path] of Object.entries({ 'friends-now': '/', friends: '/friends' })) {
    await page.route(friendsUrl, () => undefined);
    await phone.open(path);
    await expect(page.getByLabel(t('common.loading'))).toBeVisible();
    await capture(page, `${name}-loading`);

    await page.route(friendsUrl, (route) => route.fulfill({ status: 503 }));
    await phone.open(path);
    const message = t(path === '/' ? 'friends.loadFailure' : 'errors.unavailable');
    await expect(page.getByText(message)).toBeVisible();
    await capture(page, `${name}-error`);
  }
});

defineScene('add a friend', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.createUser(), path: '/add-friend' });
  const other = await server.createUser({ displayName: 'Selin Aksoy' });
  const field = page.getByRole('textbox', { name: t('friends.username') });
  await expect(field).toBeVisible();
  await capture(page, 'add-friend');

  async function search(username: string) {
    await field.fill(username);
    await field.press('Enter');
  }

  await search('nobody');
  await expect(page.getByText(t('errors.user_not_found'))).toBeVisible();
  await capture(page, 'add-friend-not-found');

  await search(other.username);
  const sendButton = page.getByRole('button', { name: t('friends.sendRequest') });
  await expect(sendButton).toBeVisible();
  await capture(page, 'add-friend-found');

  await sendButton.click();
  await expect(page.getByText(t('friends.requestSent'))).toBeVisible();
  await search(other.username);
  await expect(page.getByText(t('errors.request_already_sent'))).toBeVisible();
  await capture(page, 'add-friend-duplicate');
});

defineScene('200 friends', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.signIn('kerem@example.com') });
  await expect(page.getByRole('button', { name: /^Çağla Acar, / })).toBeVisible();
  await capture(page, 'friends-now-large');

  await page.getByRole('tab', { name: t('common.tabFriends') }).click();
  await expect(page.getByText(t('friends.friendCount', { count: 200 }))).toBeVisible();
  await capture(page, 'friends-large');

  await pressButton(page, t('friends.optionsLabel', { name: 'Çağla Acar' }));
  await pressButton(page, t('friends.block'));
  await expect(page.getByText(t('friends.blockMessage'))).toBeVisible();
  await capture(page, 'friends-block');
});
