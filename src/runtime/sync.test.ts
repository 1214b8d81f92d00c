import { POMODORO_PLAN } from '@/features/timer';

import { createMemoryApi } from '../../dev/api';
import { createFakeAdapters } from '../../dev/fakes';
import { START_TIME } from '../../dev/testing/start-time';
import { startAppRuntime } from './app-runtime';

const TODAY = '2027-01-13';
const MINUTE_MS = 60_000;

let api;
let user;
let runtimes;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  api = createMemoryApi();
  user = api.createUser();
  runtimes = [];
});

afterEach(() => runtimes.forEach((runtime) => runtime.stop()));

function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function launchDevice(adapters = createFakeAdapters({ api, token: api.issueToken(user) })) {
  const runtime = await startAppRuntime(adapters, () => undefined);
  runtimes.push(runtime);
  const { history, timer, scope } = runtime.store.getState().account;
  const getTotal = (localDate = TODAY) => history.store.getState().totals[localDate] ?? 0;
  const shownTotals = [getTotal()];
  history.store.subscribe(() => {
    if (shownTotals.at(-1) !== getTotal()) shownTotals.push(getTotal());
  });
  await advanceTime(0);
  return {
    adapters,
    runtime,
    history,
    timer,
    outbox: scope.outbox,
    getTotal,
    /** Every value that today's total has had since the launch. */
    shownTotals,
    async focus(minutes) {
      timer.dispatch({ type: 'start', plan: POMODORO_PLAN });
      jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
      timer.dispatch({ type: 'stop' });
      await advanceTime(0);
    },
    async refresh() {
      await scope.queryClient.invalidateQueries();
      await advanceTime(0);
    },
    relaunch() {
      runtime.stop();
      return launchDevice(adapters);
    },
  };
}

async function signIn({ runtime }, email) {
  await runtime.auth.requestCode(email, 'en');
  await runtime.auth.verifyCode(email, api.getLastCode(email));
  await advanceTime(0);
}

function getServerTotal() {
  return api.listDailyTotals(user).find((total) => total.localDate === TODAY)?.focusSec ?? 0;
}

describe('totals', () => {
  test('a lost response and a pull before the retry count the session once', async () => {
    const device = await launchDevice();
    device.adapters.http.injectFault('POST /sessions', 'lostResponse', 2);
    await device.focus(25);
    await device.refresh();
    await advanceTime(MINUTE_MS);
    expect(device.outbox.getEntries()).toEqual([]);
    expect(device.shownTotals).toEqual([0, 1500]);
  });

  test("a later session's response does not double an earlier one that is still pending", async () => {
    const device = await launchDevice();
    let firstId;
    device.adapters.http.setFaultSelector(({ route, body }) => {
      if (route !== 'POST /sessions') return null;
      firstId ??= body.id;
      return body.id === firstId ? 'lostResponse' : null;
    });
    await device.focus(10);
    await device.focus(20);
    expect(device.outbox.getEntries()).toHaveLength(1);
    device.adapters.http.clearFaults();
    await advanceTime(MINUTE_MS);
    expect(device.shownTotals).toEqual([0, 600, 1800]);
  });

  test('a session that another device deleted stays gone after a late retry', async () => {
    const device = await launchDevice();
    device.adapters.http.injectFault('POST /sessions', 'lostResponse');
    await device.focus(25);
    api.send(user, `DELETE /sessions/${api.listSessions(user)[0].id}`);
    await advanceTime(MINUTE_MS);
    expect([getServerTotal(), device.getTotal()]).toEqual([0, 0]);
  });

  test('deleting a pending session whose upload arrived removes it from the server', async () => {
    const device = await launchDevice();
    device.adapters.http.injectFault('POST /sessions', 'lostResponse');
    await device.focus(25);
    device.history.deleteSession(device.history.listSessions(TODAY)[0]);
    await advanceTime(MINUTE_MS);
    expect([getServerTotal(), device.shownTotals]).toEqual([0, [0, 1500, 0]]);
  });

  describe('two offline devices that overlap', () => {
    async function logOverlap() {
      const devices = [await launchDevice(), await launchDevice()];
      devices.forEach((device) => device.adapters.network.setConnected(false));
      await devices[0].focus(25);
      jest.setSystemTime(Date.now() - 15 * MINUTE_MS);
      await devices[1].focus(25);
      return devices;
    }

    async function reconnect(devices) {
      for (const device of devices) {
        device.adapters.network.setConnected(true);
        await advanceTime(0);
      }
      for (const device of devices) await device.refresh();
    }

    test.each([
      [0, 1],
      [1, 0],
    ])('count the overlap once when uploading in the order %i, %i', async (...order) => {
      const devices = await logOverlap();
      await reconnect(order.map((index) => devices[index]));
      expect(devices.map((device) => device.getTotal())).toEqual([2100, 2100]);
    });

    test.each([0, 1])('keep 1,500 s when session %i is deleted, offline too', async (index) => {
      const [device, otherDevice] = await logOverlap();
      await reconnect([device, otherDevice]);
      device.adapters.network.setConnected(false);
      device.history.deleteSession(device.history.listSessions(TODAY)[index]);
      expect(device.getTotal()).toBe(1500);
      await reconnect([device]);
      expect(getServerTotal()).toBe(1500);
    });
  });
});

describe('the outbox', () => {
  test.each([408, 429, 500, 503])('a %i stays pending and is retried by itself', async (status) => {
    const device = await launchDevice();
    device.adapters.http.injectFault('POST /sessions', { status });
    await device.focus(25);
    expect([getServerTotal(), device.getTotal()]).toEqual([0, 1500]);
    await advanceTime(2 * MINUTE_MS);
    expect(getServerTotal()).toBe(1500);
  });

  test('a refused session is kept, not counted and not retried', async () => {
    const device = await launchDevice();
    device.adapters.http.injectFault('POST /sessions', { status: 422, code: 'invalid_session' });
    await device.focus(25);
    await advanceTime(10 * MINUTE_MS);
    const relaunched = await device.relaunch();
    expect(relaunched.outbox.getEntries()).toMatchObject([
      { refusal: { code: 'invalid_session' } },
    ]);
    expect([getServerTotal(), relaunched.getTotal()]).toEqual([0, 0]);
  });

  test('a failing profile edit does not hold up a session', async () => {
    const device = await launchDevice();
    device.adapters.http.injectFault('PUT /me', { status: 503 }, Infinity);
    device.outbox.enqueue({ type: 'updateProfile', changes: { dailyGoalMin: 60 } });
    await device.focus(25);
    expect(getServerTotal()).toBe(1500);
  });

  test('an outage costs a bounded number of requests per pass', async () => {
    const device = await launchDevice();
    device.adapters.http.setMode('offline');
    for (let index = 0; index < 30; index += 1) await device.focus(1);
    device.adapters.http.requestLog.length = 0;
    device.outbox.sendPending();
    await device.outbox.waitUntilIdle();
    expect(device.adapters.http.requestLog.length).toBeLessThanOrEqual(8);
  });

  test('one damaged entry does not discard the others', async () => {
    const device = await launchDevice();
    device.adapters.http.setMode('offline');
    await device.focus(10);
    await device.focus(20);
    const { items } = device.adapters.storage;
    items.set(
      [...items.keys()].find((key) => key.includes('/outbox/')),
      '{',
    );
    device.adapters.http.setMode('online');
    await device.relaunch();
    expect(getServerTotal()).toBe(1200);
  });
});

describe('a 401', () => {
  async function rejectToken() {
    const device = await launchDevice();
    device.adapters.http.injectFault('POST /sessions', { status: 401 });
    await device.focus(25);
    return device;
  }

  test('clears the token', async () => {
    const { adapters } = await rejectToken();
    expect(await adapters.tokenStorage.getToken()).toBeNull();
  });

  test('keeps the outbox for the next sign-in of the same account', async () => {
    await signIn(await rejectToken(), user.email);
    expect(getServerTotal()).toBe(1500);
  });

  test('never uploads the outbox to another account', async () => {
    const otherUser = api.createUser();
    await signIn(await rejectToken(), otherUser.email);
    await advanceTime(MINUTE_MS);
    expect([api.listSessions(otherUser), api.listSessions(user)]).toEqual([[], []]);
  });

  test("for a deleted account clears that account's device data", async () => {
    const device = await launchDevice();
    await device.focus(25);
    api.send(user, 'DELETE /me');
    await device.refresh();
    const keys = [...device.adapters.storage.items.keys()];
    expect(keys.filter((key) => key.includes(user.id))).toEqual([]);
  });
});

test('a kill during account deletion leaves the token, so the next launch clears the data', async () => {
  const device = await launchDevice();
  const { storage } = device.adapters;
  storage.setInterceptor(({ type }) =>
    type === 'remove' ? new Promise(() => undefined) : undefined,
  );
  await device.runtime.auth.deleteAccount(device.runtime.store.getState().account.scope);
  await advanceTime(0);
  storage.setInterceptor(null);
  device.runtime.stop();
  runtimes.push(await startAppRuntime(device.adapters, () => undefined));
  await advanceTime(0);
  expect([...storage.items.keys()].filter((key) => key.includes(user.id))).toEqual([]);
});

test("the profile's zone follows the device on foreground", async () => {
  const { adapters } = await launchDevice();
  adapters.lifecycle.setForeground(false);
  adapters.locale.setTimeZone('Europe/Berlin');
  adapters.lifecycle.setForeground(true);
  await advanceTime(0);
  expect(api.send(user, 'GET /me').timeZone).toBe('Europe/Berlin');
});
