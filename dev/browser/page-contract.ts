// What the browser build and the Playwright fixtures agree on.
import type { FakeNotifications } from '../fakes/notifications';
import type { FakeScreenLock } from '../fakes/outputs';

export const TOKEN_STORAGE_KEY = 'dev/token';
export const NOTIFICATIONS_STORAGE_KEY = 'dev/notifications';

export interface PageSettings {
  apiUrl: string;
  isPanelHidden: boolean;
}

export interface PageDevice {
  notifications: FakeNotifications;
  screenLock: FakeScreenLock;
  sharedTexts: string[];
}

declare global {
  /** Set by a test before the app loads. */
  var salkimSettings: PageSettings | undefined;
  /** Set by the browser adapters. */
  var salkimDevice: PageDevice;
}
