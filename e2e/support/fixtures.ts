import { expect, type BrowserContext } from '@playwright/test';

import type { NotificationPermission } from '@/shared/adapters/types';
import type { Language } from '@/shared/i18n/language';

import { DEFAULT_TIME_ZONE } from '../../dev/fakes/device-state';
import { Phone } from './phone';
import { setScreen } from './screens';
import { test as base } from './server-fixtures';
import { TestClock } from './test-clock';
import { startWebServer } from './web-server';

export interface OpenAppOptions {
  /** Without a user, the app opens signed out. */
  user?: { token: string };
  path?: string;
  /** The device's language. A signed-in app follows the profile's. */
  language?: Language;
  timeZone?: string;
  /** The default is `granted`. */
  notificationPermission?: NotificationPermission;
  isWebSocketCut?: boolean;
}

export interface AppFixtures {
  clock: TestClock;
  advanceClock: TestClock['advance'];
  /** Each call opens the app on another phone. */
  openApp(options?: OpenAppOptions): Promise<Phone>;
}

/** Appends each uncaught error, and each request to an origin outside `origins`, to `problems`. */
function watchForProblems(context: BrowserContext, origins: string[], problems: string[]): void {
  context.on('weberror', (error) => problems.push(`Uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && !origins.includes(origin)) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });
}

export const test = base.extend<AppFixtures, { appUrl: string }>({
  appUrl: [
    async ({}, provide) => {
      const webServer = await startWebServer();
      await provide(webServer.url);
      webServer.stop();
    },
    { scope: 'worker' },
  ],

  clock: ({ server, startTime }, provide) =>
    provide(new TestClock(Date.parse(startTime), server.controls)),

  advanceClock: ({ clock }, provide) => provide((duration) => clock.advance(duration)),

  async openApp({ browser, appUrl, server, clock }, provide) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];

    await provide(async (options = {}) => {
      const context = await browser.newContext({
        baseURL: appUrl,
        locale: options.language === 'tr' ? 'tr-TR' : 'en-US',
        timezoneId: options.timeZone ?? DEFAULT_TIME_ZONE,
        hasTouch: true,
      });
      contexts.push(context);
      watchForProblems(context, [appUrl, server.url], problems);
      await clock.addContext(context);

      const phone = new Phone(await context.newPage(), server.url);
      await setScreen(phone.page, 'regular');
      await phone.install({
        token: options.user?.token,
        notifications: { permission: options.notificationPermission ?? 'granted' },
      });
      if (options.isWebSocketCut) await phone.cutWebSocket();
      await phone.open(options.path);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },
});
