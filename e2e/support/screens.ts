import type { CDPSession, Page } from '@playwright/test';

export const SCREENS = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

export type ScreenName = keyof typeof SCREENS;

const sessionsByPage = new WeakMap<Page, CDPSession>();

/** Sets the viewport and the safe-area insets. */
export async function setScreen(page: Page, screenName: ScreenName): Promise<void> {
  const { width, height, insets } = SCREENS[screenName];
  // An override lasts as long as the session that set it.
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await page.setViewportSize({ width, height });
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
