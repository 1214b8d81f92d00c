import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as textModule from '@/shared/components/text';

import { buildSession } from '../../../dev/api';
import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import {
  advanceTime,
  createSignedInDevice,
  passMinutes,
  renderApp,
  skipTime,
} from '../../../dev/testing/render-app';
import { pressButton } from '../../../dev/testing/user-input';

const MINUTE_MS = 60_000;
const RECOVERED_TEXT = 'Saved 25 min focused while the app was closed';

async function startTimer(device = createSignedInDevice()) {
  device.adapters.notifications.setPermission('granted');
  const app = await renderApp(device);
  await pressButton('Start');
  return { ...device, app };
}

async function reopenAfter(minutes, device) {
  device.app.kill();
  await advanceTime(0);
  skipTime(minutes * MINUTE_MS);
  device.app = await renderApp(device);
}

function expectToday(minutes) {
  expect(screen.getByLabelText(`Today: ${minutes} of 120 minutes`)).toBeOnTheScreen();
}

function expectDigits(text) {
  expect(screen.getByRole('timer')).toHaveTextContent(text);
}

describe('the timer', () => {
  test('Skip and Stop are disabled until a run starts', async () => {
    await renderApp(createSignedInDevice());
    expect(screen.getByRole('button', { name: 'Skip' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeDisabled();
  });

  test('a running block shows its countdown and its end', async () => {
    await startTimer();
    await advanceTime(5000);
    expectDigits('24:55');
    expect(screen.getByText('Ends at 10:25')).toBeOnTheScreen();
  });

  test('Today includes the unfinished block from its first minute', async () => {
    await startTimer();
    await passMinutes(7);
    expectToday(7);
    expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
  });

  test('stopping a short block says why nothing was saved', async () => {
    const { api, user } = await startTimer();
    await advanceTime(5000);
    await pressButton('Stop');
    expect(screen.getByText('Blocks under 1 minute aren’t saved.')).toBeOnTheScreen();
    expect(api.listSessions(user)).toEqual([]);
  });

  test('reaching the goal is shown', async () => {
    await startTimer(createSignedInDevice({ dailyGoalMin: 15 }));
    await passMinutes(15);
    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  });

  test('a tick renders no text but the digits', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await startTimer();
    await advanceTime(1000);
    renderText.mockClear();
    await advanceTime(1000);
    await advanceTime(1000);
    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['24:58', '24:57']);
  });

  test('a running timer writes nothing to storage', async () => {
    const { adapters } = await startTimer();
    await advanceTime(1000);
    adapters.storage.writeLog.length = 0;
    await advanceTime(2 * MINUTE_MS);
    expect(adapters.storage.writeLog).toEqual([]);
  });

  test('the timer is usable before any request is answered', async () => {
    const device = createSignedInDevice();
    (await renderApp(device)).kill();
    device.adapters.http.setLatencyMs(Infinity);
    await startTimer(device);
    await advanceTime(1000);
    expectDigits('24:59');
  });

  test('the last tick, a foreground event and an alert tap together log one session', async () => {
    const { adapters, api, user } = await startTimer();
    adapters.http.setLatencyMs(3000);
    skipTime(25 * MINUTE_MS - 1000);
    act(() => {
      jest.advanceTimersByTime(1000);
      adapters.lifecycle.setForeground(false);
      adapters.lifecycle.setForeground(true);
      adapters.notifications.emitResponse({ kind: 'workEnd', isStartAction: false });
    });
    for (let elapsedSec = 0; elapsedSec < 10; elapsedSec += 1) {
      expectToday(25);
      await advanceTime(1000);
    }
    expect(api.listSessions(user)).toHaveLength(1);
  });
});

describe('recovery', () => {
  test('a block that ended while the app was closed is saved and announced once', async () => {
    const device = await startTimer();
    await passMinutes(15);
    await reopenAfter(20, device);
    expect(screen.getByText(RECOVERED_TEXT)).toBeOnTheScreen();
    await reopenAfter(1, device);
    expect(screen.queryByText(RECOVERED_TEXT)).toBeNull();
    expect(device.api.listSessions(device.user)).toMatchObject([
      {
        source: 'recovered',
        startedAt: '2027-01-13T07:00:00.000Z',
        endedAt: '2027-01-13T07:25:00.000Z',
      },
    ]);
  });

  test('a block that ended while the app was suspended is announced', async () => {
    const { adapters } = await startTimer();
    act(() => adapters.lifecycle.setForeground(false));
    skipTime(40 * MINUTE_MS);
    act(() => adapters.lifecycle.setForeground(true));
    await advanceTime(0);
    expect(screen.getByText(RECOVERED_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Block 2 of 4')).toBeOnTheScreen();
  });

  test('a recovered block is announced on another tab too', async () => {
    const { adapters } = await startTimer();
    act(() => router.navigate('/calendar'));
    act(() => adapters.lifecycle.setForeground(false));
    skipTime(40 * MINUTE_MS);
    act(() => adapters.lifecycle.setForeground(true));
    await advanceTime(0);
    expect(screen.getByText(RECOVERED_TEXT)).toBeOnTheScreen();
  });

  test('a paused block is restored', async () => {
    const device = await startTimer();
    await passMinutes(10);
    await pressButton('Pause');
    await reopenAfter(600, device);
    expectDigits('15:00');
    expect(screen.getByText('Paused session restored')).toBeOnTheScreen();
  });

  test('slow storage never lets the initial state replace a running block', async () => {
    const device = await startTimer();
    for (let skipCount = 0; skipCount < 4; skipCount += 1) await pressButton('Skip');
    await passMinutes(5);
    device.adapters.storage.setInterceptor(
      () => new Promise((resolve) => setTimeout(resolve, 30_000)),
    );
    await reopenAfter(4, device);
    await advanceTime(MINUTE_MS);
    expectDigits('15:00');
    expect(screen.getByLabelText('Block 3 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Your timer kept running')).toBeOnTheScreen();
    const alerts = await device.adapters.notifications.listScheduled();
    expect(alerts.filter((alert) => alert.kind === 'workEnd')).toHaveLength(1);
  });

  test('a damaged timer record is reported', async () => {
    const device = await startTimer();
    device.adapters.storage.items.set(`account/${device.user.id}/timer`, '{');
    await reopenAfter(1, device);
    expect(screen.getByText(/damaged and has been set aside/)).toBeOnTheScreen();
  });

  test('unreadable token storage offers Retry and does not sign out', async () => {
    const device = createSignedInDevice();
    device.adapters.tokenStorage.setReadable(false);
    await renderApp(device);
    device.adapters.tokenStorage.setReadable(true);
    await pressButton('Retry');
    expectDigits('25:00');
  });
});

describe('sync banners', () => {
  async function launchWithOutbox(sessionFields) {
    const device = createSignedInDevice();
    sessionFields.forEach((fields, sequence) => {
      const upload = buildSession(fields);
      const { id, startedAt, endedAt, focusSec } = upload;
      const session = {
        ...upload,
        presetId: null,
        presetName: null,
        intervals: [{ startedAt, endedAt }],
      };
      const command = { type: 'createSession', session, deltaSec: focusSec };
      const value = { id, sequence, command, hasWaitedForConnection: true, refusal: null };
      const key = `account/${device.user.id}/outbox/${id}`;
      device.adapters.storage.items.set(key, JSON.stringify({ version: 1, value }));
    });
    await renderApp(device);
    return device;
  }

  const INVALID_SESSION = { startedAt: '2027-01-13T06:00+03:00', localDate: '2027-01-01' };

  test('an offline block is pending, then saved on reconnecting', async () => {
    const { adapters } = await startTimer();
    act(() => adapters.network.setConnected(false));
    await passMinutes(25);
    expect(screen.getByText('You’re offline. 1 change is pending.')).toBeOnTheScreen();
    act(() => adapters.network.setConnected(true));
    await advanceTime(0);
    expect(screen.getByText('1 offline sessions saved')).toBeOnTheScreen();
  });

  test('a full disk gives one banner, although the timer and the settings both fail', async () => {
    const { adapters } = await startTimer();
    adapters.storage.setInterceptor(() => Promise.reject(new Error('The disk is full.')));
    await pressButton('Pause');
    act(() => router.navigate('/profile'));
    await pressAndSettle('Türkçe', 'tab');
    expect(screen.getAllByText(/Telefona kayıt yapılamıyor/)).toHaveLength(1);
  });

  test('Retry uploads at once after a server error', async () => {
    const { adapters, api, user } = await startTimer();
    adapters.http.injectFault('POST /sessions', { status: 503 });
    await passMinutes(25);
    await pressButton('Retry');
    expect(api.listSessions(user)).toHaveLength(1);
  });

  test('an invalid session shows its message and the others sync to their dates', async () => {
    const { api, user } = await launchWithOutbox([
      INVALID_SESSION,
      { startedAt: '2026-12-14T09:00+03:00' },
      { startedAt: '2027-01-13T09:00+03:00' },
    ]);
    expect(screen.getByText('2 offline sessions saved')).toBeOnTheScreen();
    expect(api.listSessions(user).map(({ localDate }) => localDate)).toEqual([
      '2026-12-14',
      '2027-01-13',
    ]);
    await pressButton('Review');
    expect(screen.getByText('This session’s times aren’t valid.')).toBeOnTheScreen();
  });

  test('discarding a refused session asks first', async () => {
    await launchWithOutbox([INVALID_SESSION]);
    await pressButton('Review');
    await pressButton('Discard');
    expect(screen.getByText('Discard this session for good?')).toBeOnTheScreen();
    await pressButton('Discard');
    expect(screen.queryByText('1 change couldn’t be saved.')).toBeNull();
  });

  test('a block from a fast clock stays counted and syncs by itself', async () => {
    const device = createSignedInDevice();
    device.adapters.clock.advanceMs(10 * MINUTE_MS);
    await startTimer(device);
    await passMinutes(25);
    await pressButton('Stop');
    expect(screen.getByText(/Your phone’s clock is fast/)).toBeOnTheScreen();
    expectToday(25);
    await advanceTime(6 * MINUTE_MS);
    expect(device.api.listSessions(device.user)).toHaveLength(1);
  });
});
