import { createFakeAdapters } from '../fakes';
import { createDevStore } from './dev-store';
import { listSections } from './sections';

/** A device that reaches the Go server by a LAN address. Its requests stay in memory. */
async function startStoreOnPhone() {
  const device = createFakeAdapters();
  const http = { baseUrl: 'http://192.0.2.10:8080', adapter: device.http.adapter };
  const store = createDevStore({ ...device, http }, device.clock);
  await store.getState().start();
  return { store, clock: device.clock };
}

test('on a phone, one-tap logins are offered only with the in-memory API', async () => {
  const { store } = await startStoreOnPhone();
  const listTitles = () => listSections(store.getState()).map(({ title }) => title);
  expect(listTitles()).not.toContain('Sign in as');

  await store.getState().setBackend('memory');

  expect(listTitles()).toContain('Sign in as');
});

test('on a phone, returning to the Go server resets the clock', async () => {
  const { store, clock } = await startStoreOnPhone();
  await store.getState().setBackend('memory');
  await store.getState().setClockOffsetMs(3_600_000);

  await store.getState().setBackend('server');

  expect(clock.getTimeMs()).toBeLessThanOrEqual(Date.now());
});
