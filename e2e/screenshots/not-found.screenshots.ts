import { defineScene, expect } from '../support';

defineScene('unknown link', async ({ server, openApp, capture }) => {
  const user = await server.signIn('defne@example.com');
  const { page } = await openApp({ user, path: '/unknown-link' });
  await expect(page.getByRole('button').first()).toBeVisible();

  await capture(page, 'not-found');
});
