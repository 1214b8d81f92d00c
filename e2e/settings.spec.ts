import { expect, pressButton, test } from './support';
import { listEnglishTexts } from './support/english-text';

/** Each tab, with a text that it shows once its data has loaded. */
const TABS = [
  { en: 'Home', tr: 'Ana Sayfa', expectedText: 'Hazır mısın?' },
  { en: 'Stats', tr: 'İstatistik', expectedText: '11 – 17 Oca' },
  { en: 'Calendar', tr: 'Takvim', expectedText: '13 Ocak Çarşamba' },
  { en: 'Friends', tr: 'Arkadaşlar', expectedText: 'Sıralama' },
  { en: 'Profile', tr: 'Profil', expectedText: 'Katılım: 13 Ocak 2027' },
];

test('Acceptance check 12: switching to Turkish translates every tab and its dates', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ language: 'en' });
  await server.makeFriends(user, await server.createUser({ displayName: 'Ece' }));
  await server.uploadSessions(user, [{ startedAt: '2027-01-13T08:00:00+03:00', focusSec: 5400 }]);
  const { page } = await openApp({ user });
  // A visited tab stays mounted, so it has to change language in place.
  for (const { en } of TABS) await page.getByRole('tab', { name: en, exact: true }).first().click();
  await expect(page.getByText('Joined January 13, 2027')).toBeVisible();
  expect(await listEnglishTexts(page)).toContain('Edit profile');

  await page.getByRole('tab', { name: 'Türkçe' }).click();

  for (const { tr, expectedText } of TABS) {
    await page.getByRole('tab', { name: tr, exact: true }).last().click();
    await expect(page.getByText(expectedText).first()).toBeVisible();
    expect(await listEnglishTexts(page)).toEqual([]);
  }
  await pressButton(page, 'Ayarlar');
  await expect(page.getByText('Mola uyarıları')).toBeVisible();
  expect(await listEnglishTexts(page)).toEqual([]);
  await expect.poll(() => server.send(user, 'GET /me')).toMatchObject({ language: 'tr' });
});

test('the chosen theme overrides the system’s, also after a restart', async ({
  server,
  openApp,
}) => {
  const phone = await openApp({ user: await server.createUser(), path: '/settings' });
  const title = phone.page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', 'rgb(24, 24, 27)');

  await phone.page.getByRole('tab', { name: 'Dark' }).click();
  await phone.open('/settings');

  await expect(title).toHaveCSS('color', 'rgb(244, 244, 245)');
});
