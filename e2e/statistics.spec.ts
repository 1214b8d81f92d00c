import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support';
import { listDailySessions } from './support/history';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 10;

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends real touch input, so the browser decides between scrolling and the app's gesture. */
async function dragFinger(page: Page, from: Point, to: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const x = from.x + ((to.x - from.x) * step) / DRAG_STEP_COUNT;
    const y = from.y + ((to.y - from.y) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ startTime: '2027-01-16T14:00:00+03:00' });

test('Acceptance check 10: 12 h this week after 10 h last week shows +20%', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await server.uploadSessions(user, [
    ...listDailySessions('2027-01-06', [120, 120, 120, 120, 120]),
    ...listDailySessions('2027-01-11', [180, 180, 180, 180]),
  ]);
  const { page } = await openApp({ user });

  await page.getByRole('tab', { name: 'Stats' }).click();
  await page.getByRole('tab', { name: 'Week' }).click();

  await expect(page.getByText('+20%')).toBeVisible();
  await expect(page.getByLabel('Total focus: 12h 00m')).toBeVisible();
  await expect(page.getByLabel('Average per day: 2h 00m')).toBeVisible();
});

test('a session from another device appears by itself', async ({
  server,
  openApp,
  advanceClock,
}) => {
  const user = await server.createUser();
  const { page } = await openApp({ user, path: '/stats', isWebSocketCut: true });
  await expect(page.getByText('No focus time logged yet')).toBeVisible();

  await server.uploadSessions(user, listDailySessions('2027-01-16', [25]));
  await advanceClock({ seconds: 15 });

  await expect(page.getByLabel('Total focus: 25 min')).toBeVisible();
});

test('a horizontal drag selects the thin bar under the finger', async ({ server, openApp }) => {
  const user = await server.createUser();
  await server.uploadSessions(user, listDailySessions('2027-01-11', [180, 25]));
  const { page } = await openApp({ user, path: '/stats' });
  await page.getByRole('tab', { name: 'Month' }).click();

  await dragFinger(
    page,
    await getCenter(page.getByLabel('Jan 28: 0 min')),
    await getCenter(page.getByLabel('Jan 12: 25 min')),
  );

  await expect(page.getByText('Jan 12 · 25 min')).toBeVisible();
});

test('a vertical drag on the chart scrolls and keeps the selection', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await server.uploadSessions(user, listDailySessions('2027-01-11', [180, 25]));
  const { page } = await openApp({ user, path: '/stats' });
  await page.setViewportSize({ width: 390, height: 600 });
  const lastTile = page.getByLabel('Active days');
  const from = await getCenter(page.getByLabel('Jan 12: 25 min'));
  await expect(lastTile).not.toBeInViewport();

  await dragFinger(page, from, { x: from.x, y: from.y - 250 });

  await expect(lastTile).toBeInViewport();
  await expect(page.getByText('Mon · 180 min')).toBeAttached();
});
