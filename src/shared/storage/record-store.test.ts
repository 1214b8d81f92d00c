import * as v from 'valibot';

import { createFakeStorage } from '../../../dev/fakes';
import { openRecordStore } from './record-store';

const FORMAT = { version: 1, schema: v.number() };

async function openStore(items = {}) {
  const storage = createFakeStorage(new Map(Object.entries(items)));
  const records = await openRecordStore({ storage, createUuid: () => 'uuid' }, 'a/');
  return { storage, records };
}

beforeEach(() => jest.useFakeTimers());

test('a record is stored with its format version', async () => {
  const { storage, records } = await openStore();
  records.write('count', FORMAT, 3);
  await records.flush();
  expect(storage.items.get('a/count')).toBe('{"version":1,"value":3}');
});

test('an unchanged value is not written again', async () => {
  const { storage, records } = await openStore({ 'a/count': '{"version":1,"value":3}' });
  records.write('count', FORMAT, 3);
  await records.flush();
  expect(storage.writeLog).toEqual([]);
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['an invalid value', '{"version":1,"value":"three"}'],
  ['an unknown version', '{"version":2,"value":3}'],
])('%s is set aside before the record is written again', async (_, json) => {
  const { storage, records } = await openStore({ 'a/count': json });
  expect(records.read('count', FORMAT)).toBeUndefined();
  records.write('count', FORMAT, 4);
  await records.flush();
  expect(storage.items.get('a/backup/count/uuid')).toBe(json);
  expect(records.status.getState().hasDamagedRecord).toBe(true);
});

test('a failed write is retried before any later write', async () => {
  const { storage, records } = await openStore();
  storage.setInterceptor((operation) => {
    if (operation.key === 'a/first') throw new Error('The disk is full.');
  });
  records.write('first', FORMAT, 1);
  records.write('second', FORMAT, 2);
  await records.flush();
  expect([storage.items.size, records.status.getState().hasWriteFailure]).toEqual([0, true]);

  storage.setInterceptor(null);
  await jest.advanceTimersByTimeAsync(2000);
  expect(storage.writeLog.map((write) => write.key)).toEqual(['a/first', 'a/second']);
  expect(records.status.getState().hasWriteFailure).toBe(false);
});

test('clear leaves the records of other prefixes', async () => {
  const { storage, records } = await openStore({ 'a/count': '1', 'b/count': '2' });
  records.clear();
  await records.flush();
  expect([...storage.items.keys()]).toEqual(['b/count']);
});
