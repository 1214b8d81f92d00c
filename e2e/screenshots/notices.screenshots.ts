import { defineScene, expect } from '../support';

defineScene('notifications', async ({ server, openApp, advanceClock, capture, t }) => {
  const user = await server.createUser();
  const createPerson = (displayName: string) => server.createUser({ displayName });
  const empty = await openApp({ user, path: '/notifications' });
  await expect(empty.page.getByText(t('notices.emptyTitle'))).toBeVisible();
  await capture(empty.page, 'notifications-empty');
  await empty.kill();

  const tolga = await createPerson('Tolga');
  await server.send(tolga, `POST /friends/${await server.makeFriends(tolga, user)}/remove`);
  await advanceClock({ hours: 26 });
  await server.makeFriends(await createPerson('Mert Kaya'), user);
  await server.send(user, 'POST /notices/read', {});
  await advanceClock({ hours: 2 });
  await server.makeFriends(user, await createPerson('Ece Demir'));
  await advanceClock({ minutes: 5 });
  await server.sendFriendRequest(await createPerson('Maximiliane Wolfeschlegelstein'), user);

  const { page } = await openApp({ user, path: '/notifications' });
  await expect(page.getByText(t('friends.accept'), { exact: true })).toBeVisible();
  await capture(page, 'notifications');
});
