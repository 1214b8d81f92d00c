import { screen } from '@testing-library/react-native';

import { REFRESH_INTERVAL_MS } from '@/shared/query';

import {
  createFocusDevice,
  expectLabel,
  logPendingBlock,
} from '../../../dev/testing/history-helpers';
import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import { advanceTime, renderApp, skipTime } from '../../../dev/testing/render-app';

const DAY_MS = 86_400_000;
const THREE_DAYS = { '2027-01-11': 120, '2027-01-12': 25, '2027-01-13': 50 };

async function deleteSession(time: string) {
  await pressAndSettle(`Delete the ${time} session`);
  await pressAndSettle('Delete');
}

describe('streaks', () => {
  test('shows the current and the best streak', async () => {
    const minutesByDate = { '2027-01-02': 25, '2027-01-03': 25, '2027-01-13': 25 };
    await renderApp(createFocusDevice(minutesByDate), '/calendar');

    expectLabel('Current streak: 1 day');
    expectLabel('Best streak: 2 days');
  });

  test('the unfinished block counts for the streak, but is not listed', async () => {
    await renderApp(createFocusDevice({ '2027-01-12': 25 }));
    await pressAndSettle('Start');
    skipTime(60_000);
    await advanceTime(1000);

    await pressAndSettle('Calendar', 'tab');

    expectLabel('Current streak: 2 days');
    expect(screen.getByText('No sessions yet today')).toBeOnTheScreen();
  });

  test.each([
    ['on the same day', 0, '3 days'],
    ['after midnight', 1, '3 days'],
    ['after Monday', 5, '0 days'],
  ])('offline after a restart %s, a pending block counts', async (_, dayCount, streak) => {
    const device = createFocusDevice({ '2027-01-11': 25, '2027-01-12': 25 });
    await logPendingBlock(device);
    skipTime(dayCount * DAY_MS);

    await renderApp(device, '/calendar');

    expectLabel(`Current streak: ${streak}`);
    expectLabel('Best streak: 3 days');
  });
});

describe('month', () => {
  test('each day reads out its value, and upcoming days are not buttons', async () => {
    await renderApp(createFocusDevice(THREE_DAYS), '/calendar');

    expectLabel('Monday, Jan 11: 2h 00m, Goal reached');
    expectLabel('Wednesday, Jan 13: 50 min, Today');
    expect(screen.queryByLabelText(/Jan 14/)).toBeNull();
  });

  test('the arrows run from the earliest data to the current month', async () => {
    await renderApp(createFocusDevice({ '2026-12-20': 25 }), '/calendar');
    expect(screen.getByLabelText('Next month')).toBeDisabled();

    await pressAndSettle('Previous month');

    expect(screen.getByLabelText('Sunday, Dec 20: 25 min')).toBeSelected();
    expect(screen.getByLabelText('Previous month')).toBeDisabled();
  });

  test('today moves to the next month at midnight', async () => {
    await renderApp(createFocusDevice(THREE_DAYS, '2027-01-31T23:59:55+03:00'), '/calendar');

    await advanceTime(6000);

    expect(screen.getByLabelText('Monday, Feb 1: 0 min, Today')).toBeSelected();
  });

  test('a selected past day stays at midnight', async () => {
    await renderApp(createFocusDevice(THREE_DAYS, '2027-01-31T23:59:55+03:00'), '/calendar');
    await pressAndSettle(/Jan 12/);

    await advanceTime(6000);

    expect(screen.getByLabelText('Tuesday, Jan 12: 25 min')).toBeSelected();
  });
});

describe('sessions', () => {
  test('a session shows its mode, and its start in the zone where it was worked', async () => {
    const device = createFocusDevice({});
    device.api.addSessions(device.user, [
      {
        startedAt: '2027-01-12T09:05:00+05:30',
        timeZone: 'Asia/Kolkata',
        focusSec: 3000,
        presetId: device.adapters.createUuid(),
        presetName: 'Thesis',
      },
    ]);
    await renderApp(device, '/calendar');

    await pressAndSettle(/Jan 12/);

    expectLabel('09:05, Thesis, 50 min');
  });

  test('a refresh adds a session to the selected day', async () => {
    const device = createFocusDevice(THREE_DAYS);
    await renderApp(device, '/calendar');
    await pressAndSettle(/Jan 12/);

    device.api.addSessions(device.user, [{ startedAt: '2027-01-12T20:00:00+03:00' }]);
    await advanceTime(REFRESH_INTERVAL_MS);

    expectLabel('20:00, Pomodoro, 25 min');
    expect(screen.getByLabelText('Tuesday, Jan 12: 50 min')).toBeSelected();
  });

  test('a session is marked Pending until it syncs', async () => {
    const device = createFocusDevice({});
    await logPendingBlock(device);
    await renderApp(device, '/calendar');
    expectLabel('10:00, Pomodoro, 25 min, Pending');

    device.adapters.http.setMode('online');
    await advanceTime(REFRESH_INTERVAL_MS);

    expectLabel('10:00, Pomodoro, 25 min');
  });

  test('offline, a day that was never loaded shows its total and asks for a connection', async () => {
    const device = createFocusDevice(THREE_DAYS);
    await renderApp(device, '/calendar');
    device.adapters.http.setMode('offline');

    await pressAndSettle(/Jan 11/);

    expectLabel('Total: 2h 00m');
    expect(screen.getByText('This day’s detail needs a connection.')).toBeOnTheScreen();
  });

  test('a day that fails to load offers Retry', async () => {
    const device = createFocusDevice(THREE_DAYS);
    await renderApp(device, '/calendar');
    device.adapters.http.injectFault('GET /sessions', { status: 503 });
    await pressAndSettle(/Jan 12/);
    expect(screen.getByText('Couldn’t load this day’s sessions.')).toBeOnTheScreen();

    await pressAndSettle('Retry');

    expectLabel('06:00, Pomodoro, 25 min');
  });
});

describe('deletion', () => {
  test('Cancel keeps the session', async () => {
    const device = createFocusDevice(THREE_DAYS);
    await renderApp(device, '/calendar');
    await pressAndSettle('Delete the 06:00 session');

    await pressAndSettle('Cancel');

    expect(device.api.listSessions(device.user)).toHaveLength(3);
    expectLabel('06:00, Pomodoro, 50 min');
  });

  test('deleting a session updates the streak and keeps its day selected', async () => {
    await renderApp(createFocusDevice(THREE_DAYS), '/calendar');
    await pressAndSettle(/Jan 12/);

    await deleteSession('06:00');

    expectLabel('Current streak: 1 day');
    expect(screen.getByLabelText('Tuesday, Jan 12: 0 min')).toBeSelected();
  });

  test('an offline deletion survives a restart and reaches the server later', async () => {
    const device = createFocusDevice(THREE_DAYS);
    const app = await renderApp(device, '/calendar');
    device.adapters.http.setMode('offline');
    await deleteSession('06:00');
    app.kill();

    await renderApp(device, '/calendar');
    expectLabel('Current streak: 2 days');
    device.adapters.http.setMode('online');
    await advanceTime(REFRESH_INTERVAL_MS);

    expect(device.api.listSessions(device.user)).toHaveLength(2);
  });

  test('deleting the only session shows the empty state', async () => {
    await renderApp(createFocusDevice({ '2027-01-13': 25 }), '/calendar');

    await deleteSession('06:00');

    expect(screen.getByText('No focus time logged yet')).toBeOnTheScreen();
  });
});
