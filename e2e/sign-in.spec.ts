import { createUsername, expect, test } from './support';

test('a new user signs in, sets up a profile and starts the timer', async ({ server, openApp }) => {
  const username = createUsername();
  const { page } = await openApp();

  await page.getByLabel('Email').fill(` ${username.toUpperCase()}@Example.com`);
  const code = await server.controls.receiveCode(`${username}@example.com`, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByLabel('Display name').fill('Çağla');
  await page.getByLabel('Username').fill(`@${username}`);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Start' }).click();

  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  expect(await server.signIn(`${username}@example.com`)).toMatchObject({
    username,
    displayName: 'Çağla',
    dailyGoalMin: 120,
    timeZone: 'Europe/Istanbul',
  });
});
