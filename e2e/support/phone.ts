import type { Page, WebSocketRoute } from '@playwright/test';

import type { AlertResponse, LocalAlert } from '@/shared/adapters/types';

import * as contract from '../../dev/browser/page-contract';
import type { NotificationSystemState } from '../../dev/fakes/notifications';
import { CLOSED_APP_PATH } from './web-server';

const OFFLINE_STORAGE_KEY = 'e2e/offline';

export interface InstallOptions {
  token?: string;
  notifications: Partial<NotificationSystemState>;
}

/** One browser context, with the controls that stand for a phone's. */
export class Phone {
  private readonly sockets: WebSocketRoute[] = [];
  private isWebSocketCut = false;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  async install({ token, notifications }: InstallOptions): Promise<void> {
    await this.page.addInitScript(
      ({ apiUrl, offlineKey }) => {
        globalThis.salkimSettings = { apiUrl, isPanelHidden: true };
        Object.defineProperty(navigator, 'onLine', {
          get: () => localStorage.getItem(offlineKey) !== 'true',
        });
      },
      { apiUrl: this.apiUrl, offlineKey: OFFLINE_STORAGE_KEY },
    );
    await this.page.routeWebSocket(`${this.apiUrl.replace('http', 'ws')}/events`, (socket) => {
      if (this.isWebSocketCut) return socket.close();
      this.sockets.push(socket, socket.connectToServer());
    });
    await this.kill();
    await this.storeItem(contract.NOTIFICATIONS_STORAGE_KEY, JSON.stringify(notifications));
    if (token) await this.storeItem(contract.TOKEN_STORAGE_KEY, token);
  }

  /** A cold start. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  /** Leaves the page. Storage and scheduled alerts stay. */
  async kill(): Promise<void> {
    await this.page.goto(CLOSED_APP_PATH);
  }

  /** Cuts only the API, so that the app can still be opened. It lasts across a kill. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
    await this.storeItem(OFFLINE_STORAGE_KEY, 'true');
    await this.page.evaluate(() => dispatchEvent(new Event('offline')));
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${this.apiUrl}/**`);
    await this.storeItem(OFFLINE_STORAGE_KEY, 'false');
    await this.page.evaluate(() => dispatchEvent(new Event('online')));
  }

  /** Closes the event socket and refuses new ones. Requests still work. */
  async cutWebSocket(): Promise<void> {
    this.isWebSocketCut = true;
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  /** Changes the app's state. Unlike a phone, the page keeps running its timers. */
  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate((isVisible) => {
      const value = isVisible ? 'visible' : 'hidden';
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, isForeground);
  }

  /** The alerts that have not fired yet, also while the app is killed. */
  listScheduledAlerts(): Promise<LocalAlert[]> {
    return this.page.evaluate((storageKey) => {
      const { alerts = [] }: Partial<NotificationSystemState> =
        globalThis.salkimDevice?.notifications.state ??
        JSON.parse(localStorage.getItem(storageKey) ?? '{}');
      return alerts.filter(({ trigger }) => trigger.type !== 'date' || trigger.timeMs > Date.now());
    }, contract.NOTIFICATIONS_STORAGE_KEY);
  }

  async tapAlert(response: AlertResponse): Promise<void> {
    await this.page.evaluate((tap) => salkimDevice.notifications.emitResponse(tap), response);
  }

  private async storeItem(key: string, value: string): Promise<void> {
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
}
