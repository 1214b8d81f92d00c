import { createUsername, expect, pressButton, test } from './support';

test('a new user signs in, sets up a profile and starts the timer', async ({ server, openApp }) => {
  const username = createUsername();
  const { page } = await openApp();

  await page.getByLabel('Email').fill(` ${username.toUpperCase()}@Example.com`);
  const code = await server.controls.receiveCode(`${username}@example.com`, () =>
    pressButton(page, 'Send code'),
  );
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByLabel('Display name').fill('Çağla');
  await page.getByLabel('Username').fill(`@${username}`);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start');

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  expect(await server.signIn(`${username}@example.com`)).toMatchObject({
    username,
    displayName: 'Çağla',
    dailyGoalMin: 120,
    timeZone: 'Europe/Istanbul',
  });
});
