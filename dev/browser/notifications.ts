import type { Clock } from '@/shared/adapters/types';

import { createFakeNotifications, type FakeNotifications } from '../fakes/notifications';
import { NOTIFICATIONS_STORAGE_KEY } from './page-contract';

/** Shows nothing. Its permission and schedule survive a reload, as a phone's survive a kill. */
export function createBrowserNotifications(clock: Clock): FakeNotifications {
  const storedState = JSON.parse(localStorage.getItem(NOTIFICATIONS_STORAGE_KEY) ?? '{}');
  const notifications = createFakeNotifications(clock.getTimeMs, storedState);
  addEventListener('pagehide', () =>
    localStorage.setItem(NOTIFICATIONS_STORAGE_KEY, JSON.stringify(notifications.state)),
  );
  return notifications;
}
