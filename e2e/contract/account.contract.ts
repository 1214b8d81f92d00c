import { expect } from '@playwright/test';

import { createUsername } from '../support/backend';
import { getOutcome, test } from '../support/contract-fixtures';

test('a code works once, with spaces and an upper-case address', async ({ backend }) => {
  const email = `${createUsername()}@example.com`;
  const code = await backend.requestCode(email);
  const body = { email: ` ${email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}` };
  const client = backend.createClient();

  expect((await client.post('/auth/verify', body)).data).toMatchObject({ isNew: true });
  expect(await getOutcome(client.post('/auth/verify', body))).toBe('400 invalid_code');
});

test('five wrong tries invalidate a code', async ({ backend }) => {
  const email = `${createUsername()}@example.com`;
  const code = await backend.requestCode(email);
  const client = backend.createClient();
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let tryIndex = 0; tryIndex < 5; tryIndex += 1) {
    await client.post('/auth/verify', { email, code: wrongCode });
  }

  expect(await getOutcome(client.post('/auth/verify', { email, code }))).toBe('429 rate_limited');
});

test('a code expires after 10 minutes', async ({ backend, startTime }) => {
  const email = `${createUsername()}@example.com`;
  const code = await backend.requestCode(email);
  await backend.controls.setClock(Date.parse(startTime) + 11 * 60_000);

  const request = backend.createClient().post('/auth/verify', { email, code });
  expect(await getOutcome(request)).toBe('400 invalid_code');
});

test('a malformed address is refused', async ({ backend }) => {
  const request = backend.createClient().post('/auth/code', { email: 'defne.example.com' });

  expect(await getOutcome(request)).toBe('422 invalid_email');
});

test("a token's subject is the user id", async ({ backend }) => {
  const { token, userId } = await backend.createAccount();

  expect(JSON.parse(Buffer.from(token.split('.')[1]!, 'base64url').toString()).sub).toBe(userId);
});

for (const path of ['/me', '/leaderboard?period=day']) {
  test(`GET ${path} needs a profile`, async ({ backend }) => {
    const client = backend.createClient(await backend.createAccount());

    expect(await getOutcome(client.get(path))).toBe('404 profile_required');
  });
}

test('a profile update normalizes text and keeps absent fields', async ({ backend }) => {
  const { token, ...user } = await backend.createUser({ dailyGoalMin: 90 });
  const username = createUsername();
  const changes = { username: ` @${username.toUpperCase()}`, displayName: ' O\u0308zge ' };

  const updated = await backend.send({ token }, 'PUT /me', changes);

  expect(updated).toEqual({ ...user, username, displayName: 'Özge' });
});

for (const [changes, expectedOutcome] of [
  [{ username: 'ılker' }, '422 invalid_username'],
  [{ displayName: 'D' }, '422 invalid_field'],
  [{ dailyGoalMin: 14 }, '422 invalid_field'],
  [{ timeZone: 'Mars/Olympus' }, '422 invalid_field'],
] as const) {
  test(`the profile update ${JSON.stringify(changes)} is refused`, async ({ backend }) => {
    const client = backend.createClient(await backend.createUser());

    expect(await getOutcome(client.put('/me', changes))).toBe(expectedOutcome);
  });
}

test('a username is taken until its account is deleted', async ({ backend }) => {
  const owner = await backend.createUser();
  const client = backend.createClient(await backend.createUser());
  const claimUsername = () => getOutcome(client.put('/me', { username: owner.username }));

  expect(await claimUsername()).toBe('409 username_taken');
  await backend.send(owner, 'DELETE /me');
  expect(await claimUsername()).toBe('200');
});

for (const [route, expectedOutcome] of [
  ['POST /auth/signout', '401 unauthorized'],
  ['DELETE /me', '401 account_deleted'],
] as const) {
  test(`after ${route}, the token gets ${expectedOutcome}`, async ({ backend }) => {
    const user = await backend.createUser();
    await backend.send(user, route);

    expect(await getOutcome(backend.createClient(user).get('/me'))).toBe(expectedOutcome);
  });
}

test('device registration and removal are idempotent', async ({ backend }) => {
  const client = backend.createClient(await backend.createUser());
  const register = () => getOutcome(client.post('/devices', { token: 'device-1' }));
  const unregister = () => getOutcome(client.delete('/devices/device-1'));

  const outcomes = [await register(), await register(), await unregister(), await unregister()];

  expect(outcomes).toEqual(['204', '204', '204', '204']);
});
