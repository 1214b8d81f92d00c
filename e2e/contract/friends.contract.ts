import { expect } from '@playwright/test';

import type { FriendLists, NoticeList } from '@/shared/api/types';

import type { TestUser } from '../../dev/api';
import type { Backend } from '../support/backend';
import { getOutcome, test } from '../support/contract-fixtures';

async function createRequest(backend: Backend) {
  const [requester, addressee] = [await backend.createUser(), await backend.createUser()];
  const friendshipId = await backend.sendFriendRequest(requester, addressee);
  const applyAction = (user: TestUser, action: string) =>
    getOutcome(backend.createClient(user).post(`/friends/${friendshipId}/${action}`));
  return { requester, addressee, friendshipId, applyAction };
}

function requestFriendship(backend: Backend, requester: TestUser, { username }: TestUser) {
  return getOutcome(backend.createClient(requester).post('/friends/requests', { username }));
}

async function listNoticeTypes(backend: Backend, user: TestUser) {
  return (await backend.send<NoticeList>(user, 'GET /notices')).notices.map(({ type }) => type);
}

test('a request appears in both lists and as an open notice', async ({ backend }) => {
  const { requester, addressee, friendshipId } = await createRequest(backend);

  expect(await backend.send(requester, 'GET /friends')).toMatchObject({
    outgoing: [{ id: friendshipId, user: { id: addressee.id } }],
  });
  expect(await backend.send(addressee, 'GET /friends')).toMatchObject({
    incoming: [{ id: friendshipId, user: { id: requester.id } }],
  });
  expect(await backend.send(addressee, 'GET /notices')).toMatchObject({
    unreadCount: 1,
    notices: [{ type: 'request', friendshipId, isRequestOpen: true }],
  });
});

test('duplicate, crossing and self requests', async ({ backend }) => {
  const { requester, addressee } = await createRequest(backend);

  expect(await requestFriendship(backend, requester, requester)).toBe('422 cannot_add_self');
  expect(await requestFriendship(backend, requester, addressee)).toBe('409 request_already_sent');
  expect(await requestFriendship(backend, addressee, requester)).toBe('201');
  expect(await requestFriendship(backend, requester, addressee)).toBe('409 already_friends');
});

for (const [steps, expectedOutcome] of [
  ['addressee accept, addressee accept', '204'],
  ['addressee decline, addressee decline', '204'],
  ['requester cancel, requester cancel', '204'],
  ['addressee accept, requester remove, requester remove', '204'],
  ['addressee block, addressee unblock, addressee unblock', '204'],
  ['addressee accept, requester remove, addressee accept', '204'],
  ['requester accept', '404 not_found'],
  ['addressee cancel', '404 not_found'],
  ['addressee remove', '409 request_not_open'],
  ['requester cancel, addressee accept', '409 request_not_open'],
  ['addressee accept, requester cancel', '409 request_not_open'],
  ['addressee accept, addressee decline', '409 request_not_open'],
  ['requester cancel, addressee decline', '204'],
] as const) {
  test(`${steps} gives ${expectedOutcome}`, async ({ backend }) => {
    const request = await createRequest(backend);
    const outcomes = [];
    for (const step of steps.split(', ')) {
      const [role, action] = step.split(' ') as ['requester' | 'addressee', string];
      outcomes.push(await request.applyAction(request[role], action));
    }

    expect(outcomes.pop()).toBe(expectedOutcome);
    expect(outcomes.filter((outcome) => outcome !== '204')).toEqual([]);
  });
}

test("a stranger cannot act on other users' friendship", async ({ backend }) => {
  const { applyAction } = await createRequest(backend);

  expect(await applyAction(await backend.createUser(), 'accept')).toBe('404 not_found');
});

test('a block looks like a removal, and hides the blocker', async ({ backend }) => {
  const { requester, addressee, applyAction } = await createRequest(backend);
  await applyAction(addressee, 'accept');
  await applyAction(addressee, 'block');
  const search = backend.createClient(requester).get(`/users?username=${addressee.username}`);

  expect(await getOutcome(search)).toBe('404 user_not_found');
  expect((await listNoticeTypes(backend, requester)).sort()).toEqual(['accepted', 'removed']);
  expect(await listNoticeTypes(backend, addressee)).toEqual([]);
  expect(await requestFriendship(backend, addressee, requester)).toBe('409 user_blocked');
});

test('reading marks only the given notices', async ({ backend }) => {
  const { addressee } = await createRequest(backend);
  const { notices } = await backend.send<NoticeList>(addressee, 'GET /notices');
  await backend.sendFriendRequest(await backend.createUser(), addressee);

  await backend.send(addressee, 'POST /notices/read', { ids: notices.map(({ id }) => id) });

  expect(await backend.send(addressee, 'GET /notices')).toMatchObject({ unreadCount: 1 });
});

for (const [isBackground, elapsedMin, expectedState] of [
  [false, 2, 'working'],
  [false, 4, 'idle'],
  [true, 49, 'working'],
  [true, 51, 'idle'],
] as const) {
  const title = `a 50-minute block with isBackground ${isBackground}`;
  test(`${title} is ${expectedState} after ${elapsedMin} min`, async ({ backend, startTime }) => {
    const { requester, addressee, applyAction } = await createRequest(backend);
    await applyAction(addressee, 'accept');
    const startMs = Date.parse(startTime);
    const phaseEndsAt = new Date(startMs + 50 * 60_000).toISOString();
    const presence = { state: 'working', since: startTime, phaseEndsAt, isBackground };
    await backend.send(addressee, 'PUT /presence', presence);

    await backend.controls.setClock(startMs + elapsedMin * 60_000);

    const { friends } = await backend.send<FriendLists>(requester, 'GET /friends');
    expect(friends[0]?.presence?.state).toBe(expectedState);
  });
}

test("presence from a slow clock is moved to the server's clock", async ({
  backend,
  startTime,
}) => {
  const { requester, addressee, applyAction } = await createRequest(backend);
  await applyAction(addressee, 'accept');
  const sentAt = new Date(Date.parse(startTime) - 60 * 60_000).toISOString();
  const phaseEndsAt = new Date(Date.parse(sentAt) + 25 * 60_000).toISOString();
  const presence = { state: 'working', since: sentAt, sentAt, phaseEndsAt, isBackground: true };

  await backend.send(addressee, 'PUT /presence', presence);

  const { friends } = await backend.send<FriendLists>(requester, 'GET /friends');
  expect(friends[0]?.presence?.state).toBe('working');
});

test('the leaderboard ranks by time, then by the earlier last session', async ({ backend }) => {
  const [viewer, earlier, leader] = await Promise.all([
    backend.createUser(),
    backend.createUser(),
    backend.createUser(),
  ]);
  await backend.makeFriends(viewer, earlier);
  await backend.makeFriends(leader, viewer);
  await backend.uploadSessions(viewer, [{ startedAt: '2027-01-13T09:00:00+03:00' }]);
  await backend.uploadSessions(earlier, [{ startedAt: '2027-01-13T08:00:00+03:00' }]);
  await backend.uploadSessions(leader, [
    { startedAt: '2027-01-11T08:00:00+03:00', focusSec: 3000 },
  ]);

  expect(await backend.send(viewer, 'GET /leaderboard?period=week')).toMatchObject({
    entries: [
      { rank: 1, user: { id: leader.id }, focusSec: 3000 },
      { rank: 2, user: { id: earlier.id }, focusSec: 1500 },
      { rank: 3, user: { id: viewer.id }, focusSec: 1500 },
    ],
  });
});
