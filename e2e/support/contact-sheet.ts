import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from '@playwright/test';

import { LANGUAGES } from '@/shared/i18n/language';

import { SCREENSHOT_DIRECTORY } from './paths';
import { SCREENS, type ScreenName } from './screens';

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

/** `variant` is language, color scheme and screen, such as `tr-dark-small`. */
export function getImagePath(stateName: string, variant: string): string {
  return path.join(SCREENSHOT_DIRECTORY, 'images', `${stateName}-${variant}.png`);
}

function renderRow(stateName: string, screenName: ScreenName): string {
  const images = LANGUAGES.flatMap((language) =>
    COLOR_SCHEMES.map((scheme) => getImagePath(stateName, `${language}-${scheme}-${screenName}`)),
  )
    .filter(existsSync)
    .map((imagePath) => readFileSync(imagePath, 'base64'))
    .map(
      (data) => `<img width="${SCREENS[screenName].width}" src="data:image/png;base64,${data}">`,
    );
  return `<div style="display: flex; gap: 16px">${images.join('')}</div>`;
}

/** Writes `screenshots/STATE.png`, with one row per screen size. */
export async function writeContactSheet(browser: Browser, stateName: string): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(`
    <main style="display: inline-grid; gap: 16px; padding: 16px; background: #77777F">
      ${SCREEN_NAMES.map((screenName) => renderRow(stateName, screenName)).join('')}
    </main>`);
  const sheetPath = path.join(SCREENSHOT_DIRECTORY, `${stateName}.png`);
  await page.locator('main').screenshot({ path: sheetPath });
  await page.close();
}
