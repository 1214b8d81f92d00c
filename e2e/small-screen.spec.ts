import type { Locator } from '@playwright/test';

import { createUsername, expect, pressButton, test } from './support';
import { SCREENS, setScreen } from './support/screens';

/** What the keyboard of a 568 pt iPhone leaves of the screen. */
const VIEWPORT_ABOVE_KEYBOARD = { width: SCREENS.small.width, height: SCREENS.small.height - 260 };

async function getEdges(locator: Locator) {
  const { y, height } = (await locator.boundingBox())!;
  return { top: y, bottom: y + height };
}

test('Sign-in fits above the keyboard, with a banner and an error', async ({ server, openApp }) => {
  const user = await server.createUser();
  await server.send(user, 'POST /auth/signout');
  const { page } = await openApp({ user });
  await setScreen(page, 'small');
  await expect(page.getByText('You were signed out. Sign in again and')).toBeVisible();
  await pressButton(page, 'Send code');

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByText('Enter an email address like')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send code' })).toBeInViewport({ ratio: 1 });
});

test('the error of a wrong code fits above the keyboard', async ({ server, openApp }) => {
  const email = `${createUsername()}@example.com`;
  const { page } = await openApp();
  await setScreen(page, 'small');
  await page.getByLabel('Email').fill(email);
  const code = await server.controls.receiveCode(email, () => pressButton(page, 'Send code'));
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '000001' : '000000');

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(page.getByText('That code is wrong or has expired.')).toBeInViewport({ ratio: 1 });
});

test('Save moves to an invalid stepper that is scrolled away', async ({ server, openApp }) => {
  const { page } = await openApp({ user: await server.createUser(), path: '/presets/new' });
  await setScreen(page, 'small');
  const roundsInput = page.getByRole('textbox', { name: 'Rounds', exact: true });
  await roundsInput.fill('21');
  await page.getByRole('textbox', { name: 'Name' }).fill('Thesis');

  await pressButton(page, 'Save');

  await expect(roundsInput).toBeFocused();
  await expect(roundsInput).toBeInViewport();
});

test('two banners leave Start above the tab bar', async ({ server, openApp, advanceClock }) => {
  const phone = await openApp({ user: await server.createUser() });
  const { page } = phone;
  await setScreen(page, 'small');
  await pressButton(page, 'Start');
  await phone.kill();
  await phone.goOffline();
  await advanceClock({ minutes: 40 });

  await phone.open();

  await expect(page.getByRole('status')).toHaveCount(2);
  const startButton = await getEdges(page.getByRole('button', { name: 'Start' }));
  const tabBar = await getEdges(page.getByRole('tablist'));
  expect(startButton.bottom).toBeLessThan(tabBar.top);
});
