import { POMODORO_PLAN } from '@/features/timer';

import {
  addFriend,
  countRequests,
  getServerLists,
  reportPhase,
} from '../../../dev/testing/friend-helpers';
import { createSignedInDevice, skipTime } from '../../../dev/testing/render-app';
import { startServices, type RunningServices } from '../../../dev/testing/start-services';
import { getLiveStatus } from './live-status';

const MINUTE_MS = 60_000;
const launches: RunningServices[] = [];

afterEach(() => launches.splice(0).forEach((services) => services.kill()));

function createScenario() {
  const device = createSignedInDevice();
  const viewer = addFriend(device, 'Ece');
  return {
    ...device,
    device,
    getVisibleState: () => getServerLists(device, viewer).friends[0]!.presence!.state,
    async launch() {
      const services = await startServices(device);
      const { timer } = services;
      launches.push(services);
      return async function dispatch(type: 'start' | 'pause' | 'skip' | 'stop', workMin = 25) {
        timer.dispatch(type === 'start' ? { type, plan: { ...POMODORO_PLAN, workMin } } : { type });
        await jest.advanceTimersByTimeAsync(0);
      };
    },
  };
}

async function startWorking(workMin?: number) {
  const scenario = createScenario();
  const dispatch = await scenario.launch();
  await dispatch('start', workMin);
  return { ...scenario, dispatch };
}

describe('reporting', () => {
  test('a started block is reported as working', async () => {
    expect((await startWorking()).getVisibleState()).toBe('working');
  });

  test.each([
    ['skip', 'break'],
    ['pause', 'idle'],
    ['stop', 'idle'],
  ] as const)('%s during work is reported as %s', async (command, expectedState) => {
    const { dispatch, getVisibleState } = await startWorking();

    await dispatch(command);

    expect(getVisibleState()).toBe(expectedState);
  });

  test('a running timer is reported every 60 seconds', async () => {
    const { device, getVisibleState } = await startWorking();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(countRequests(device, 'PUT /presence')).toBe(6);
    expect(getVisibleState()).toBe('working');
  });

  test('a heartbeat writes nothing to storage', async () => {
    const { adapters } = await startWorking();
    const setItem = jest.spyOn(adapters.storage, 'setItem');

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(setItem).not.toHaveBeenCalled();
  });

  test('a locked phone is working for the whole 50-minute block, then idle', async () => {
    const { adapters, getVisibleState } = await startWorking(50);
    adapters.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    await jest.advanceTimersByTimeAsync(50 * MINUTE_MS - 1000);
    expect(getVisibleState()).toBe('working');
    await jest.advanceTimersByTimeAsync(1000);
    expect(getVisibleState()).toBe('idle');
  });

  test('after a return to the foreground, a silent phone is idle in 3 minutes', async () => {
    const { adapters, getVisibleState } = await startWorking();
    adapters.lifecycle.setForeground(false);
    adapters.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    skipTime(3 * MINUTE_MS);

    expect(getVisibleState()).toBe('idle');
  });

  test('a pause made offline is reported on reconnecting', async () => {
    const { adapters, dispatch, getVisibleState } = await startWorking();
    adapters.network.setConnected(false);
    await dispatch('pause');

    adapters.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getVisibleState()).toBe('idle');
  });

  test('a pause is reported after the clock jumps back', async () => {
    const { adapters, dispatch, getVisibleState } = await startWorking();
    adapters.clock.advanceMs(-180 * MINUTE_MS);

    await dispatch('pause');

    expect(getVisibleState()).toBe('idle');
  });

  test('a locked phone stays working after the clock jumps back', async () => {
    const { adapters, getVisibleState } = await startWorking();
    adapters.clock.advanceMs(-180 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(1000);

    adapters.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

    expect(getVisibleState()).toBe('working');
  });

  test('a cold start with a running timer reports it again', async () => {
    const { launch, getVisibleState } = await startWorking();
    launches.pop()!.kill();
    skipTime(10 * MINUTE_MS);

    await launch();

    expect(getVisibleState()).toBe('working');
  });
});

describe('with a second device', () => {
  test('an idle device sends nothing on launch, foreground or reconnection', async () => {
    const { device, adapters, launch } = createScenario();
    await launch();

    for (const isActive of [false, true]) {
      adapters.lifecycle.setForeground(isActive);
      adapters.network.setConnected(isActive);
    }
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(countRequests(device, 'PUT /presence')).toBe(0);
  });

  test('a delayed idle does not overwrite a newer presence', async () => {
    const { device, adapters, user, dispatch, getVisibleState } = await startWorking();
    adapters.network.setConnected(false);
    await dispatch('stop');
    skipTime(MINUTE_MS);
    reportPhase(device, user, { minutes: 25 });

    adapters.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getVisibleState()).toBe('working');
  });

  test('reopening after the run has ended does not overwrite a newer presence', async () => {
    const { device, adapters, user, getVisibleState } = await startWorking();
    adapters.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
    reportPhase(device, user, { minutes: 25 });

    adapters.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getVisibleState()).toBe('working');
  });
});

describe('getLiveStatus', () => {
  const presence = {
    state: 'working',
    since: '2027-01-13T10:00:00Z',
    phaseEndsAt: '2027-01-13T10:25:00Z',
    expiresAt: '2027-01-13T10:27:00Z',
  } as const;

  test.each([
    ['09:59:58', 'working', 25],
    ['10:24:59', 'working', 1],
    ['10:26:00', 'working', null],
    ['10:27:00', 'idle', null],
  ])('at %s the state is %s and minutesLeft is %s', (time, state, minutesLeft) => {
    const nowMs = Date.parse(`2027-01-13T${time}Z`);

    expect(getLiveStatus(presence, nowMs)).toEqual({ state, minutesLeft });
  });
});
