import type { Page } from '@playwright/test';

import { buildPreset } from '../dev/testing/presets';
import { expect, pressButton, START_TIME, test } from './support';

async function createPreset(page: Page, valuesByLabel: Record<string, string>) {
  await pressButton(page, 'Create');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await pressButton(page, 'Save');
}

test('Acceptance check 2: a custom preset runs work, break, work and ends', async ({
  server,
  openApp,
  clock,
  advanceClock,
}) => {
  await clock.freeze(Date.parse(START_TIME));
  const user = await server.createUser();
  const { page } = await openApp({ user });
  await pressButton(page, 'Mode: Pomodoro');
  await pressButton(page, 'Manage custom sessions');
  await expect(page.getByText('No custom sessions yet')).toBeVisible();
  await createPreset(page, { Name: 'Thesis', Work: '50', Break: '10', Rounds: '2' });
  await expect(page).toHaveURL('/presets');
  await pressButton(page, 'Back');
  await pressButton(page, 'Mode: Pomodoro');
  await page.getByRole('radio', { name: 'Thesis' }).click();

  await pressButton(page, 'Start');
  for (const [phaseName, minutes] of [
    ['Focus', 50],
    ['Short break', 10],
    ['Focus', 50],
  ] as const) {
    await expect(page.getByText(phaseName, { exact: true })).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(`${minutes}:00`);
    await advanceClock({ minutes });
  }

  await expect(page.getByRole('group', { name: 'Focus time: 1h 40m' })).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByText('Ready to focus')).toBeVisible();
  const { presets } = await server.send<{ presets: { id: string }[] }>(user, 'GET /presets');
  const expectedSession = { focusSec: 3000, mode: 'custom', presetId: presets[0]!.id };
  await expect
    .poll(() => server.listSessions(user, '2027-01-13'))
    .toMatchObject([expectedSession, expectedSession]);
});

test('a preset created offline reaches a second device', async ({
  server,
  openApp,
  advanceClock,
}) => {
  const user = await server.createUser();
  const firstPhone = await openApp({ user, path: '/presets' });
  const secondPhone = await openApp({ user, path: '/presets' });
  for (const { page } of [firstPhone, secondPhone]) {
    await expect(page.getByText('No custom sessions yet')).toBeVisible();
  }

  await firstPhone.goOffline();
  await createPreset(firstPhone.page, { Name: 'Sprint', Break: '0' });
  const pendingPill = firstPhone.page.getByText('Pending', { exact: true });
  await expect(pendingPill).toBeVisible();
  await firstPhone.goOnline();
  await expect(pendingPill).toBeHidden();
  await advanceClock({ seconds: 15 });

  await secondPhone.page.getByText('Sprint').click();
  const breakInput = secondPhone.page.getByRole('textbox', { name: 'Break', exact: true });
  await expect(breakInput).toHaveValue('0');
});

test('dragging a preset changes its order on the server', async ({ server, openApp }) => {
  const user = await server.createUser();
  for (const name of ['Thesis', 'Reading']) {
    await server.send(user, 'POST /presets', buildPreset({ name }));
  }
  const { page } = await openApp({ user, path: '/presets' });
  await page.getByText('Thesis').hover();
  const target = (await page.getByText('Reading').boundingBox())!;

  await page.mouse.down();
  // The drag starts with a long press.
  await page.waitForTimeout(1000);
  await page.mouse.move(target.x, target.y + 40, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() => server.send(user, 'GET /presets'))
    .toMatchObject({ presets: [{ name: 'Reading' }, { name: 'Thesis' }] });
});
