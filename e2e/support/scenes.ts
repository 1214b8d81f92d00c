import type { Page } from '@playwright/test';

import { getLocalization } from '@/shared/i18n/localization';
import { LANGUAGES, type Language } from '@/shared/i18n/language';
import type { Translate } from '@/shared/i18n/translate';

import type { ServerControls } from '../../dev/server-controls';
import type { Backend } from './backend';
import { COLOR_SCHEMES, getImagePath, SCREEN_NAMES, writeContactSheet } from './contact-sheet';
import { test, type AppFixtures } from './fixtures';
import { setScreen } from './screens';

/** Longer than the app's longest transition. */
const SETTLE_MS = 700;
const variantFilter = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

export interface SceneContext extends AppFixtures {
  server: Backend<ServerControls>;
  language: Language;
  t: Translate;
  /** Captures the page in both color schemes, on both screens. */
  capture(page: Page, stateName: string): Promise<void>;
}

function listVariants(language: Language) {
  return SCREEN_NAMES.flatMap((screenName) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      name: `${language}-${colorScheme}-${screenName}`,
      screenName,
      colorScheme,
    })),
  ).filter(({ name }) => variantFilter.test(name));
}

async function captureVariants(page: Page, stateName: string, language: Language): Promise<void> {
  for (const { name, screenName, colorScheme } of listVariants(language)) {
    await setScreen(page, screenName);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: getImagePath(stateName, name) });
  }
  await setScreen(page, 'regular');
  await page.emulateMedia({ colorScheme: 'light' });
}

/**
 * Runs `scene` once per language, with a frozen clock, and writes a contact sheet for each state
 * that it captures. Scenes share the test logins, so one that changes data creates its own user.
 */
export function defineScene(title: string, scene: (context: SceneContext) => Promise<void>): void {
  test.describe(title, () => {
    const stateNames = new Set<string>();
    test.describe.configure({ mode: 'default' });

    for (const language of LANGUAGES.filter((code) => listVariants(code).length > 0)) {
      test(language, async ({ server, clock, advanceClock, openApp, startTime }) => {
        await clock.freeze(Date.parse(startTime));
        await scene({
          server,
          clock,
          advanceClock,
          language,
          t: getLocalization(language).t,
          async openApp(options = {}) {
            // An account without a profile refuses this, and follows the device's language.
            if (options.user) await server.createClient(options.user).put('/me', { language });
            return openApp({ language, ...options });
          },
          async capture(page, stateName) {
            stateNames.add(stateName);
            await captureVariants(page, stateName, language);
          },
        });
      });
    }

    test.afterAll(async ({ browser }) => {
      for (const stateName of stateNames) await writeContactSheet(browser, stateName);
    });
  });
}
