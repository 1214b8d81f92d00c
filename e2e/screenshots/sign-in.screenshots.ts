import { createUsername, defineScene, expect } from '../support';

defineScene('sign-in', async ({ openApp, capture, t }) => {
  const { page } = await openApp();
  const sendButton = page.getByRole('button', { name: t('auth.sendCode') });
  await expect(sendButton).toBeVisible();
  await capture(page, 'sign-in');

  await page.getByLabel(t('auth.email')).fill('defne@example');
  await sendButton.click();
  await capture(page, 'sign-in-invalid');

  await page.getByLabel(t('auth.email')).fill(`${createUsername()}@example.com`);
  await sendButton.click();
  const codeField = page.getByLabel(t('auth.code'), { exact: true });
  await codeField.fill('482');
  await capture(page, 'sign-in-code');

  await codeField.fill('482000');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await capture(page, 'sign-in-wrong-code');
});
