import { getRemainingSec } from '@/features/timer';

import { createSignedInDevice } from '../../dev/testing/render-app';
import { startServices } from '../../dev/testing/start-services';
import version1Records from './stored-records-v1.json';

// The fixture is one record of every kind as release 1.0.0 stores it. It never changes.

async function openVersion1Records() {
  const device = createSignedInDevice({ now: '2027-01-13T10:20:00+03:00' });
  device.adapters.network.setConnected(false);
  for (const [key, record] of Object.entries(version1Records)) {
    const deviceKey = key.replace('USER_ID', device.user.id);
    device.adapters.storage.items.set(deviceKey, JSON.stringify(record));
  }
  return startServices(device);
}

test('no record of version 1 is set aside as damaged', async () => {
  const { scope, settings } = await openVersion1Records();
  const backupNames = [scope.records, settings.records].flatMap((r) => r.listNames('backup/'));
  expect(backupNames).toEqual([]);
});

test('a running timer of version 1 continues', async () => {
  const { state, nowSec } = (await openVersion1Records()).timer.store.getState();
  expect(getRemainingSec(state, nowSec)).toBe(17 * 60);
});

test('totals of version 1 include their pending upload and deletion', async () => {
  const { history } = await openVersion1Records();
  expect(history.store.getState().totals).toEqual({ '2027-01-12': 1500, '2027-01-13': 2100 });
});

test('every kind of outbox entry of version 1 is kept', async () => {
  const { scope } = await openVersion1Records();
  expect(new Set(scope.outbox.getEntries().map((entry) => entry.command.type)).size).toBe(10);
});
