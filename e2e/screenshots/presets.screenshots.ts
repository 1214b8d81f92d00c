import { buildPreset } from '../../dev/testing/presets';
import { defineScene, expect, pressButton, type SceneContext } from '../support';
import { CLOSED_APP_PATH } from '../support/web-server';

const PRESETS = [
  { name: 'Thesis', longEvery: 2, rounds: 4 },
  { name: 'Reading', workMin: 30, rounds: 1 },
  { name: 'Organic chemistry final exam preparation', workMin: 180, rounds: 20 },
];

async function openAppWithPresets({ server, openApp }: SceneContext, path: string) {
  const user = await server.createUser();
  for (const preset of PRESETS) await server.send(user, 'POST /presets', buildPreset(preset));
  return openApp({ user, path });
}

defineScene('preset form', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.createUser(), path: '/presets' });
  await expect(page.getByText(t('presets.emptyTitle'))).toBeVisible();
  await capture(page, 'presets-empty');

  await pressButton(page, t('common.create'));
  const nameInput = page.getByRole('textbox', { name: t('presets.name'), exact: true });
  await nameInput.fill('Thesis');
  await nameInput.blur();
  await capture(page, 'preset-form');

  await nameInput.clear();
  await page.getByRole('textbox', { name: t('presets.workMin'), exact: true }).fill('181');
  await pressButton(page, t('common.save'));
  await capture(page, 'preset-form-errors');

  await pressButton(page, t('common.back'));
  await capture(page, 'preset-form-discard');
});

defineScene('preset list', async (context) => {
  const { capture, t } = context;
  const phone = await openAppWithPresets(context, '/presets');
  const { page } = phone;
  await expect(page.getByText('Thesis')).toBeVisible();
  await capture(page, 'presets');

  await phone.goOffline();
  await page.getByText('Reading').click();
  await page.getByRole('textbox', { name: t('presets.rounds'), exact: true }).fill('2');
  await pressButton(page, t('common.save'));
  await capture(page, 'presets-pending');

  await pressButton(page, t('presets.options', { name: 'Reading' }));
  await capture(page, 'preset-options');

  await pressButton(page, t('common.delete'));
  await capture(page, 'preset-delete');
});

defineScene('preset list before its first load', async ({ server, openApp, capture, t }) => {
  const user = await server.createUser();
  const phone = await openApp({ user, path: CLOSED_APP_PATH });
  const presetsUrl = `${server.url}/presets`;
  await phone.page.route(presetsUrl, () => undefined);
  await phone.open('/presets');
  await expect(phone.page.getByLabel(t('common.loading'))).toBeVisible();
  await capture(phone.page, 'presets-loading');

  await phone.page.route(presetsUrl, (route) => route.abort());
  await phone.open('/presets');
  await expect(phone.page.getByText(t('errors.unreachable'))).toBeVisible();
  await capture(phone.page, 'presets-error');
});

defineScene('mode switcher', async (context) => {
  const { capture, advanceClock, t } = context;
  const { page } = await openAppWithPresets(context, '/');
  const modeButton = page.getByRole('button', { name: t('presets.currentMode', { name: '' }) });
  await pressButton(page, t('timer.start'));
  await modeButton.click();
  await capture(page, 'mode-sheet');

  await page.getByRole('radio', { name: 'Reading' }).click();
  await capture(page, 'mode-switch-confirmation');

  await pressButton(page, t('presets.switchConfirm'));
  await pressButton(page, t('timer.start'));
  await advanceClock({ minutes: 30 });
  await expect(page.getByText(t('presets.summaryTitle'))).toBeVisible();
  await capture(page, 'run-summary');

  await pressButton(page, t('common.done'));
  await modeButton.click();
  await page.getByRole('radio', { name: 'Organic' }).click();
  await capture(page, 'mode-long-name');
});
