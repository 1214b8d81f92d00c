import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { getLocalization } from '@/shared/i18n';
import { REFRESH_INTERVAL_MS } from '@/shared/query';
import { getLocalDate } from '@/shared/time';

import { historyArbitrary } from '../../../dev/testing/history-arbitrary';
import {
  createFocusDevice,
  expectLabel,
  logPendingBlock,
} from '../../../dev/testing/history-helpers';
import { pressAndSettle } from '../../../dev/testing/press-and-settle';
import {
  advanceTime,
  createSignedInDevice,
  renderApp,
  skipTime,
} from '../../../dev/testing/render-app';

const DAY_MS = 86_400_000;

async function expectPeriodTotals(totalsByTab: Record<string, string>) {
  for (const [tabName, total] of Object.entries(totalsByTab)) {
    await pressAndSettle(tabName, 'tab');
    expectLabel(`Total focus: ${total}`);
  }
}

describe('figures', () => {
  test('Week shows the total, the average of the days elapsed and no change', async () => {
    await renderApp(createFocusDevice({ '2027-01-11': 120, '2027-01-13': 60 }), '/stats');

    expectLabel('Total focus: 3h 00m');
    expectLabel('Average per day: 1h 00m');
    expect(screen.getByLabelText('Change: nothing to compare with')).toHaveTextContent('—');
  });

  test('Week shows the best day, the goal days and the active days', async () => {
    await renderApp(createFocusDevice({ '2027-01-11': 120, '2027-01-13': 60 }), '/stats');

    expectLabel('Best day: 2h 00m');
    expectLabel('Goal reached: 1 of 3');
    expectLabel('Active days: 2 of 3');
  });

  test('Day shows the hours of its sessions', async () => {
    await renderApp(createFocusDevice({ '2027-01-13': 90 }), '/stats');

    await pressAndSettle('Day', 'tab');

    expectLabel('06:00 – 07:00: 60 min');
    expectLabel('07:00 – 08:00: 30 min');
    expectLabel('Best hour: 06:00');
    expectLabel('Of daily goal: 75%');
  });

  test('switching to Turkish reformats the numbers on screen', async () => {
    const minutesByDate = { '2026-06-01': 175, '2027-01-11': 105, '2027-01-12': 105 };
    const device = createFocusDevice(minutesByDate);
    await renderApp(device, '/stats');
    await pressAndSettle('Year', 'tab');
    expectLabel('January: 3.5 h');
    expect(screen.getByText('+20%')).toBeOnTheScreen();

    device.api.send(device.user, 'PUT /me', { language: 'tr' });
    act(() => device.adapters.lifecycle.setForeground(false));
    act(() => device.adapters.lifecycle.setForeground(true));
    await advanceTime(0);

    expectLabel('Ocak: 3,5 sa');
    expect(screen.getByText('+%20')).toBeOnTheScreen();
  });

  test('Home, Statistics and Calendar show one figure for today, in random histories', async () => {
    const { formatDate, formatDuration } = getLocalization('en');
    const property = fc.asyncProperty(historyArbitrary, async ({ now, timeZone, sessions }) => {
      const device = createSignedInDevice({ now, timeZone });
      device.adapters.locale.setTimeZone(timeZone);
      device.api.addSessions(device.user, sessions);
      const today = getLocalDate(Date.parse(now), timeZone);
      const { focusSec = 0 } =
        device.api.listDailyTotals(device.user).find(({ localDate }) => localDate === today) ?? {};

      const app = await renderApp(device);
      expectLabel(`Today: ${Math.floor(focusSec / 60)} of 120 minutes`);
      await pressAndSettle('Stats', 'tab');
      await expectPeriodTotals({ Day: formatDuration(focusSec) });
      await pressAndSettle('Calendar', 'tab');
      const cellLabel = `${formatDate(today, 'weekdayAndDate')}: ${formatDuration(focusSec)},`;
      expectLabel(new RegExp(`^${cellLabel}`));
      app.kill();
    });

    await fc.assert(property, { seed: 20270113, numRuns: 5, endOnFailure: true });
  });
});

describe('chart', () => {
  const minutesByDate = { '2027-01-11': 120, '2027-01-12': 25 };

  test('a tap shows the value of a bar', async () => {
    await renderApp(createFocusDevice(minutesByDate), '/stats');

    await pressAndSettle('Tuesday, Jan 12: 25 min');

    expect(screen.getByText('Tue · 25 min', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a refresh shows new time and keeps the selected bar', async () => {
    const device = createFocusDevice(minutesByDate);
    await renderApp(device, '/stats');
    await pressAndSettle('Tuesday, Jan 12: 25 min');

    device.api.addSessions(device.user, [
      { startedAt: '2027-01-13T06:00:00+03:00', focusSec: 9000 },
    ]);
    await advanceTime(REFRESH_INTERVAL_MS);

    expectLabel('Wednesday, Jan 13: 150 min');
    expect(screen.getByLabelText('Tuesday, Jan 12: 25 min')).toBeSelected();
  });
});

describe('navigation', () => {
  test('the arrows run from the earliest data to the current period', async () => {
    await renderApp(createFocusDevice({ '2027-01-05': 70 }), '/stats');
    expect(screen.getByLabelText('Next period')).toBeDisabled();

    await pressAndSettle('Previous period');

    expectLabel('Average per day: 10 min');
    expect(screen.getByLabelText('Previous period')).toBeDisabled();
    expect(screen.getByLabelText('Next period')).toBeEnabled();
  });

  test('Today returns to the current period', async () => {
    await renderApp(createFocusDevice({ '2027-01-05': 70 }), '/stats');
    await pressAndSettle('Previous period');

    await pressAndSettle('Today');

    expect(screen.getByText('Jan 11 – 17')).toBeOnTheScreen();
  });

  test('a past period refreshes the total that it is compared with', async () => {
    const device = createFocusDevice({ '2027-01-05': 50 });
    await renderApp(device, '/stats');
    await pressAndSettle('Previous period');

    device.api.addSessions(device.user, [{ startedAt: '2026-12-29T09:00:00+03:00' }]);
    await advanceTime(REFRESH_INTERVAL_MS);

    expectLabel('Change: +100%');
  });

  test('the current week moves to the next one at midnight', async () => {
    await renderApp(createFocusDevice({ '2027-01-11': 60 }, '2027-01-17T23:59:55+03:00'), '/stats');

    await advanceTime(6000);

    expect(screen.getByText('Jan 18 – 24')).toBeOnTheScreen();
    expectLabel('Change: −100%');
  });

  test('a past week stays at midnight', async () => {
    await renderApp(createFocusDevice({ '2027-01-05': 60 }, '2027-01-17T23:59:55+03:00'), '/stats');
    await pressAndSettle('Previous period');

    await advanceTime(6000);

    expect(screen.getByText('Jan 4 – 10')).toBeOnTheScreen();
  });
});

describe('offline after a restart, with a pending block', () => {
  const minutesByDate = { '2024-03-01': 60, '2027-01-02': 60, '2027-01-12': 60, '2027-01-13': 60 };

  test.each([
    ['on the same day', 0, '1h 25m', '2h 25m'],
    ['after midnight', 1, '0 min', '2h 25m'],
    ['after Monday', 5, '0 min', '0 min'],
  ])('all five periods are right %s', async (_, dayCount, dayTotal, weekTotal) => {
    const device = createFocusDevice(minutesByDate);
    await logPendingBlock(device);
    skipTime(dayCount * DAY_MS);

    await renderApp(device, '/stats');

    await expectPeriodTotals({
      Day: dayTotal,
      Week: weekTotal,
      Month: '3h 25m',
      Year: '3h 25m',
      '5 Years': '4h 25m',
    });
  });

  test('Day draws the synced and the pending session', async () => {
    const device = createFocusDevice(minutesByDate);
    await logPendingBlock(device);
    await renderApp(device, '/stats');

    await pressAndSettle('Day', 'tab');

    expectLabel('06:00 – 07:00: 60 min');
    expectLabel('10:00 – 11:00: 25 min');
  });

  test('a day that was never loaded shows its total and asks for a connection', async () => {
    const device = createFocusDevice(minutesByDate);
    await logPendingBlock(device);
    await renderApp(device, '/stats');
    await pressAndSettle('Day', 'tab');

    await pressAndSettle('Previous period');

    expectLabel('Total focus: 1h 00m');
    expect(screen.getByText('This day’s detail needs a connection.')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('every period draws before any response arrives', async () => {
    const device = createFocusDevice({ '2027-01-13': 60 });
    await renderApp(device, '/stats');
    device.adapters.http.setLatencyMs(10_000);

    for (const tabName of ['Day', 'Month', 'Year', '5 Years', 'Week']) {
      await pressAndSettle(tabName, 'tab');
      expect(screen.getByRole('button', { name: /: (60 min|1\.0 h)$/ })).toBeSelected();
    }
  });

  test('an empty history leads to the timer', async () => {
    const app = await renderApp(createFocusDevice({}), '/stats');
    expect(screen.getByText('No focus time logged yet')).toBeOnTheScreen();

    await pressAndSettle('Start focusing');

    expect(app.getPathname()).toBe('/');
  });

  test('a failed first load offers Retry', async () => {
    const device = createFocusDevice({ '2027-01-11': 60 });
    device.adapters.http.injectFault('GET /stats', { status: 503 }, Infinity);
    await renderApp(device, '/stats');
    expect(await screen.findByText('Couldn’t load your history.')).toBeOnTheScreen();
    device.adapters.http.clearFaults();

    await pressAndSettle('Retry');

    expectLabel('Total focus: 1h 00m');
  });

  test('a periodic retry does not replace the error with a skeleton', async () => {
    const device = createFocusDevice({ '2027-01-11': 60 });
    device.adapters.http.injectFault('GET /stats', { status: 503 }, Infinity);
    await renderApp(device, '/stats');
    device.adapters.http.setLatencyMs(5000);

    await advanceTime(REFRESH_INTERVAL_MS + 1000);

    expect(screen.getByText('Couldn’t load your history.')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the figures', async () => {
    const device = createFocusDevice({ '2027-01-11': 60 });
    await renderApp(device, '/stats');
    device.adapters.http.injectFault('GET /stats', { status: 503 }, Infinity);

    await advanceTime(REFRESH_INTERVAL_MS);

    expectLabel('Total focus: 1h 00m');
  });
});
