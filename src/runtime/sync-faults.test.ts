import { getUnfinishedDayTotals, POMODORO_PLAN } from '@/features/timer';

import { createSignedInDevice } from '../../dev/testing/render-app';
import { startServices } from '../../dev/testing/start-services';

const TODAY = '2027-01-13';

let api;
let user;
let adapters;

beforeEach(() => {
  ({ api, user, adapters } = createSignedInDevice());
});

afterEach(() => jest.clearAllTimers());

function failWrites(shouldFail) {
  adapters.storage.setInterceptor(({ type }) => {
    if (shouldFail && type !== 'read') throw new Error('The disk is full.');
  });
}

async function dispatchAt({ timer }, time, type) {
  jest.setSystemTime(new Date(`${time}:00+03:00`));
  timer.dispatch({ type, plan: POMODORO_PLAN });
  await jest.advanceTimersByTimeAsync(0);
}

function getTotal({ history }) {
  return history.store.getState().totals[TODAY];
}

test('a write that is failing at a 401 is stored once the disk recovers', async () => {
  const services = await startServices({ adapters });
  failWrites(true);
  adapters.http.injectFault('POST /sessions', { status: 401 });
  await dispatchAt(services, `${TODAY}T10:00`, 'start');
  await dispatchAt(services, `${TODAY}T10:10`, 'stop');
  failWrites(false);
  await jest.advanceTimersByTimeAsync(60_000);
  services.kill();

  await adapters.tokenStorage.setToken(api.issueToken(user));
  await startServices({ adapters });
  expect(api.listDailyTotals(user)).toEqual([{ localDate: TODAY, focusSec: 600 }]);
});

test('deleting a listed session that the total lacks leaves the other sessions counted', async () => {
  const services = await startServices({ adapters });
  await dispatchAt(services, `${TODAY}T10:00`, 'start');
  await dispatchAt(services, `${TODAY}T10:10`, 'stop');
  const [session] = api.addSessions(user, [
    { startedAt: `${TODAY}T08:00:00+03:00`, focusSec: 300 },
  ]);
  await services.history.getDaySessionsQuery(TODAY).queryFn();
  services.history.deleteSession(session);
  expect(getTotal(services)).toBe(600);
});

test('a deletion that is acknowledged before a pending upload stays subtracted', async () => {
  const services = await startServices({ adapters });
  const [session] = api.addSessions(user, [{ startedAt: `${TODAY}T08:00:00+03:00` }]);
  await services.history.getDaySessionsQuery(TODAY).queryFn();
  adapters.http.injectFault('POST /sessions', 'lostRequest', Infinity);
  await dispatchAt(services, `${TODAY}T10:00`, 'start');
  await dispatchAt(services, `${TODAY}T10:10`, 'stop');
  services.history.deleteSession(session);
  await jest.advanceTimersByTimeAsync(0);
  expect([api.listSessions(user), getTotal(services)]).toEqual([[], 600]);
});

describe('a block that was uploaded while writes failed, then restored after a kill', () => {
  async function restoreUploadedBlock() {
    const services = await startServices({ adapters });
    await dispatchAt(services, `${TODAY}T10:00`, 'start');
    await dispatchAt(services, `${TODAY}T10:10`, 'pause');
    failWrites(true);
    await dispatchAt(services, `${TODAY}T10:11`, 'stop');
    services.kill();
    failWrites(false);
    return startServices({ adapters });
  }

  test('is shown once when it is logged again before its day is listed', async () => {
    adapters.http.injectFault('GET /sessions', 'lostRequest', Infinity);
    const services = await restoreUploadedBlock();
    services.timer.dispatch({ type: 'stop' });
    expect(getTotal(services)).toBe(600);
  });

  test("does not keep the server's total of its date off the device", async () => {
    expect(getTotal(await restoreUploadedBlock())).toBe(600);
  });

  test('is not added to Today a second time while it is unfinished', async () => {
    const { history, timer } = await restoreUploadedBlock();
    const { state, nowSec } = timer.store.getState();
    const { totals } = history.store.getState();
    const listSessions = (localDate) => history.listSessions(localDate);
    expect(getUnfinishedDayTotals(totals, state, nowSec, listSessions)).toEqual({ [TODAY]: 600 });
  });

  test('is not taken for a replay when its first date now has more seconds', async () => {
    const services = await startServices({ adapters });
    await dispatchAt(services, `${TODAY}T23:50`, 'start');
    failWrites(true);
    await dispatchAt(services, `${TODAY}T23:52`, 'pause');
    await dispatchAt(services, `${TODAY}T23:55`, 'resume');
    await dispatchAt(services, '2027-01-14T00:05', 'stop');
    services.kill();
    failWrites(false);

    const restoredServices = await startServices({ adapters });
    await dispatchAt(restoredServices, '2027-01-14T00:06', 'stop');
    expect(getTotal(restoredServices)).toBe(600);
  });
});
