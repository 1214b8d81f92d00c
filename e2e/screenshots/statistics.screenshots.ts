import type { Page } from '@playwright/test';

import { defineScene, expect, pressButton, type SceneContext } from '../support';
import { listDailySessions } from '../support/history';

const PERIODS = ['day', 'week', 'month', 'year', 'fiveYears'] as const;

async function capturePeriods(page: Page, statePrefix: string, { t, capture }: SceneContext) {
  await expect(page.getByText(t('statistics.totalFocus'))).toBeVisible();
  for (const period of PERIODS) {
    await page.getByRole('tab', { name: t(`statistics.${period}`), exact: true }).click();
    await capture(page, `${statePrefix}-${period}`);
  }
}

defineScene('statistics with five years of history', async (context) => {
  const { server, openApp, capture, t } = context;
  const user = await server.signIn('defne@example.com');
  const { page } = await openApp({ user, path: '/stats' });
  await capturePeriods(page, 'statistics', context);

  for (const period of ['day', 'month', 'year'] as const) {
    await page.getByRole('tab', { name: t(`statistics.${period}`), exact: true }).click();
    await pressButton(page, t('statistics.previousPeriod'));
    await capture(page, `statistics-previous-${period}`);
  }
});

defineScene('statistics with one session', async (context) => {
  const user = await context.server.createUser();
  await context.server.uploadSessions(user, listDailySessions('2027-01-13', [25]));
  const { page } = await context.openApp({ user, path: '/stats' });

  await capturePeriods(page, 'statistics-one-session', context);
});

defineScene('statistics with no history', async ({ server, openApp, capture, t }) => {
  const { page } = await openApp({ user: await server.createUser(), path: '/stats' });
  await expect(page.getByText(t('statistics.emptyTitle'))).toBeVisible();

  await capture(page, 'statistics-empty');
});

defineScene('statistics with an empty week, then offline', async (context) => {
  const { server, openApp, capture, t } = context;
  const user = await server.createUser();
  await server.uploadSessions(user, listDailySessions('2027-01-09', [50, 125]));
  const phone = await openApp({ user, path: '/stats' });
  const { page } = phone;
  await expect(page.getByText(t('statistics.totalFocus'))).toBeVisible();
  await capture(page, 'statistics-empty-week');

  await phone.goOffline();
  await page.getByRole('tab', { name: t('statistics.day'), exact: true }).click();
  const previousButton = page.getByRole('button', { name: t('statistics.previousPeriod') });
  await previousButton.click({ clickCount: 3 });
  await expect(page.getByText(t('statistics.detailOffline'))).toBeVisible();
  await capture(page, 'statistics-offline-day');
});

defineScene('statistics and calendar before the first load', async (context) => {
  const { server, openApp, capture, t } = context;
  const phone = await openApp({ user: await server.createUser() });
  const { page } = phone;
  const statsUrl = `${server.url}/stats*`;
  await phone.kill();
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('/history/'))
      .forEach((key) => localStorage.removeItem(key)),
  );

  for (const [name, path] of Object.entries({ statistics: '/stats', calendar: '/calendar' })) {
    await page.route(statsUrl, () => undefined);
    await phone.open(path);
    await expect(page.getByLabel(t('common.loading'))).toBeVisible();
    await capture(page, `${name}-loading`);

    await page.route(statsUrl, (route) => route.fulfill({ status: 503 }));
    await phone.open(path);
    await expect(page.getByText(t('statistics.historyFailed'))).toBeVisible();
    await capture(page, `${name}-error`);
  }
});
