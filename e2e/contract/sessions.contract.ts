import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Stats } from '@/shared/api/types';

import { buildSession } from '../../dev/api';
import { getOutcome, test } from '../support/contract-fixtures';

const DATE = '2027-01-12';
const toTimestamp = (time: string) => `${DATE}T${time}:00+03:00`;

test('a replay changes nothing', async ({ backend }) => {
  const client = backend.createClient(await backend.createUser());
  const session = buildSession({ startedAt: toTimestamp('10:00') });

  const first = await client.post('/sessions', session);
  const replay = await client.post('/sessions', session);

  expect([first.status, replay.status]).toEqual([201, 200]);
  expect(first.data.dailyTotal).toEqual({ localDate: DATE, focusSec: 1500 });
  expect(replay.data).toEqual(first.data);
});

test('overlap counts once, and deleting one session leaves the other', async ({ backend }) => {
  const user = await backend.createUser();
  const client = backend.createClient(user);
  const [first] = await backend.uploadSessions(user, [{ startedAt: toTimestamp('10:00') }]);

  const upload = await client.post('/sessions', buildSession({ startedAt: toTimestamp('10:10') }));
  const deletion = await client.delete(`/sessions/${first!.id}`);

  expect(upload.data.dailyTotal.focusSec).toBe(2100);
  expect(deletion.data.dailyTotal.focusSec).toBe(1500);
  expect(deletion.data.historyVersion).toBeGreaterThan(upload.data.historyVersion);
});

test('a late upload does not restore a deleted session', async ({ backend }) => {
  const user = await backend.createUser();
  const client = backend.createClient(user);
  const [session] = await backend.uploadSessions(user, [{ startedAt: toTimestamp('10:00') }]);
  const deletion = await client.delete(`/sessions/${session!.id}`);

  const upload = await client.post('/sessions', session);
  const secondDeletion = await client.delete(`/sessions/${session!.id}`);

  expect(deletion.data.dailyTotal).toEqual({ localDate: DATE, focusSec: 0 });
  expect([upload.status, upload.data]).toEqual([200, deletion.data]);
  expect(secondDeletion.data).toEqual(deletion.data);
});

test('a deletion that overtakes its upload wins', async ({ backend }) => {
  const user = await backend.createUser();
  const id = randomUUID();

  const receipt = await backend.send(user, `DELETE /sessions/${id}`);
  await backend.uploadSessions(user, [{ id, startedAt: toTimestamp('10:00') }]);

  expect(receipt).toMatchObject({ dailyTotal: null });
  expect(await backend.listSessions(user, DATE)).toEqual([]);
});

const overlappingInterval = { startedAt: toTimestamp('10:00'), endedAt: toTimestamp('10:10') };

for (const [title, changes, expectedOutcome] of [
  ['more focus than its span', { focusSec: 7200 }, '422 invalid_session'],
  ['more than 3 hours of focus', { focusSec: 630_000 }, '422 invalid_field'],
  ['a date that no zone gives', { localDate: '2027-01-10' }, '422 invalid_session'],
  ['an end in the future', { endedAt: '2027-01-14T10:00:00Z' }, '422 clock_ahead'],
  [
    'overlapping intervals',
    { focusSec: 1200, intervals: [overlappingInterval, overlappingInterval] },
    '422 invalid_session',
  ],
] as const) {
  test(`a session with ${title} is refused`, async ({ backend }) => {
    const client = backend.createClient(await backend.createUser());
    const session = { ...buildSession({ startedAt: toTimestamp('10:00') }), ...changes };

    expect(await getOutcome(client.post('/sessions', session))).toBe(expectedOutcome);
  });
}

test('sessions are listed by start, to their owner only', async ({ backend }) => {
  const [owner, stranger] = [await backend.createUser(), await backend.createUser()];
  const [later, earlier] = await backend.uploadSessions(owner, [
    { startedAt: toTimestamp('14:00') },
    { startedAt: toTimestamp('09:00') },
  ]);
  await backend.send(stranger, `DELETE /sessions/${later!.id}`);

  expect(await backend.listSessions(owner, DATE)).toMatchObject([
    { id: earlier!.id, presetId: null, timeZone: 'Europe/Istanbul', intervals: [{}] },
    { id: later!.id },
  ]);
  expect(await backend.listSessions(stranger, DATE)).toEqual([]);
});

test('a range of more than 366 days is refused', async ({ backend }) => {
  const client = backend.createClient(await backend.createUser());
  const listUntil = (to: string) => getOutcome(client.get(`/sessions?from=2026-01-01&to=${to}`));

  expect(await listUntil('2027-01-01')).toBe('200');
  expect(await listUntil('2027-01-02')).toBe('422 invalid_field');
});

test('statistics start with the previous period', async ({ backend }) => {
  const user = await backend.createUser();
  const getStart = async (period: string) =>
    (await backend.send<Stats>(user, `GET /stats?period=${period}`)).from;

  const starts = await Promise.all(['day', 'week', 'month', 'year', 'fiveYears'].map(getStart));

  expect(starts).toEqual(['2027-01-12', '2027-01-04', '2026-12-01', '2026-01-01', '2018-01-01']);
});

test('an ETag matches until the history changes', async ({ backend }) => {
  const user = await backend.createUser();
  const client = backend.createClient(user);
  const headers = { 'If-None-Match': (await client.get('/stats?period=week')).headers.etag };

  const unchanged = await client.get('/stats?period=week', { headers });
  await backend.uploadSessions(user, [{ startedAt: toTimestamp('10:00') }]);
  const changed = await client.get('/stats?period=week', { headers });

  expect(unchanged.status).toBe(304);
  expect(changed.data.dailyTotals).toEqual([{ localDate: DATE, focusSec: 1500 }]);
});

test('the export has a byte order mark and no formula', async ({ backend }) => {
  const user = await backend.createUser();
  const [session] = await backend.uploadSessions(user, [
    { startedAt: toTimestamp('10:00'), presetId: randomUUID(), presetName: '=Çalışma' },
  ]);

  const response = await backend.createClient(user).get('/me/export', {
    responseType: 'arraybuffer',
  });

  expect(Buffer.from(response.data).toString()).toBe(
    '\uFEFFdate,start,end,time_zone,focus_seconds,mode,preset_name,source,id\r\n' +
      `${DATE},${DATE} 10:00:00,${DATE} 10:25:00,Europe/Istanbul,1500,custom,'=Çalışma,live,${session!.id}\r\n`,
  );
});
