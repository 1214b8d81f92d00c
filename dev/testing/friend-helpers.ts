import type { FriendLists, PresenceUpdate } from '@/shared/api/types';

import type { TestUser } from '../api';
import {
  advanceTime,
  renderApp,
  type RenderedApp,
  type SignedInDevice,
  type TestDevice,
} from './render-app';

/** TanStack Query notifies components from a timer, after the response has arrived. */
const QUERY_NOTIFICATION_MS = 10;

/** `renderApp` that also waits until the first responses are on screen. */
export async function renderLoadedApp(
  device: TestDevice,
  initialUrl?: string,
): Promise<RenderedApp> {
  const app = await renderApp(device, initialUrl);
  await advanceTime(QUERY_NOTIFICATION_MS);
  return app;
}

/** Creates an account whose username is `displayName` in lower case. */
export function createPerson({ api }: TestDevice, displayName: string): TestUser {
  return api.createUser({ username: displayName.toLowerCase(), displayName });
}

/** The new friend is the requester, because an account can send only 50 requests a day. */
export function addFriend(
  device: SignedInDevice,
  displayName: string,
): TestUser & { friendshipId: string } {
  const friend = createPerson(device, displayName);
  return { ...friend, friendshipId: device.api.makeFriends(friend, device.user) };
}

/** Reports a phase of `minutes` that starts now, as the phone of `user` would. */
export function reportPhase(
  { api }: TestDevice,
  user: TestUser,
  { minutes, ...fields }: Partial<PresenceUpdate> & { minutes: number },
): void {
  const nowMs = api.clock.getTimeMs();
  api.send(user, 'PUT /presence', {
    state: 'working',
    since: new Date(nowMs).toISOString(),
    phaseEndsAt: new Date(nowMs + minutes * 60_000).toISOString(),
    ...fields,
  });
}

export function getServerLists({ api }: TestDevice, user: TestUser): FriendLists {
  return api.send<FriendLists>(user, 'GET /friends');
}

/** `route` is a method and a path, such as `GET /friends`. */
export function countRequests({ adapters }: TestDevice, route: string): number {
  return adapters.http.requestLog.filter((request) => request.route === route).length;
}
