import { POMODORO_PLAN } from '@/features/timer';
import { getLocalization } from '@/shared/i18n';

import { DEFAULT_TIME_ZONE } from '../../../dev/fakes/device-state';
import {
  advanceTime,
  createSignedInDevice,
  passMinutes,
  skipTime,
} from '../../../dev/testing/render-app';
import { startServices } from '../../../dev/testing/start-services';

const MINUTE_MS = 60_000;

let device;
let app;

async function launchApp(profile = {}) {
  device = createSignedInDevice(profile);
  device.adapters.notifications.setPermission('granted');
  app = await startServices(device);
}

async function dispatchEvent(type) {
  app.timer.dispatch({ type, plan: POMODORO_PLAN });
  await advanceTime(0);
}

async function updateSettings(changes) {
  app.settings.update(changes);
  await advanceTime(0);
}

async function reopenAfter(minutes) {
  app.kill();
  skipTime(minutes * MINUTE_MS);
  app = await startServices(device);
}

/** The system's schedule as sorted `kind HH:MM` lines. */
function listSchedule() {
  const { formatTime } = getLocalization('en');
  return device.adapters.notifications
    .getScheduled()
    .map(({ kind, trigger }) =>
      trigger.type === 'date'
        ? `${kind} ${formatTime(trigger.timeMs, DEFAULT_TIME_ZONE)}`
        : `${kind} daily ${trigger.hour}:${trigger.minute}`,
    )
    .sort();
}

afterEach(() => app.kill());

describe('with a block started at 10:00', () => {
  beforeEach(async () => {
    await launchApp();
    await dispatchEvent('start');
  });

  test('its end and the end of its break are scheduled', () => {
    expect(listSchedule()).toEqual(['breakEnd 10:30', 'workEnd 10:25']);
  });

  test.each(['pause', 'stop'])('%s cancels both alerts', async (type) => {
    await dispatchEvent(type);
    expect(listSchedule()).toEqual([]);
  });

  test('a pause from 10:10 to 10:20 moves the one work alert to 10:35', async () => {
    await passMinutes(10);
    await dispatchEvent('pause');
    await passMinutes(10);
    await dispatchEvent('resume');
    expect(listSchedule()).toEqual(['breakEnd 10:40', 'workEnd 10:35']);
  });

  test('Skip leaves only the end of the break', async () => {
    await passMinutes(10);
    await dispatchEvent('skip');
    expect(listSchedule()).toEqual(['breakEnd 10:15']);
  });

  test('the alerts outlive a kill', async () => {
    app.kill();
    await advanceTime(0);
    expect(listSchedule()).toEqual(['breakEnd 10:30', 'workEnd 10:25']);
  });

  test('Stop after a kill cancels the alerts of the earlier process', async () => {
    await reopenAfter(5);
    await dispatchEvent('stop');
    expect(listSchedule()).toEqual([]);
  });

  test('reopening the third block with slow storage leaves one work alert', async () => {
    for (let skipCount = 0; skipCount < 4; skipCount += 1) await dispatchEvent('skip');
    app.kill();
    skipTime(10 * MINUTE_MS);
    device.adapters.storage.setInterceptor(
      () => new Promise((resolve) => setTimeout(resolve, 2000)),
    );
    const startup = startServices(device);
    await advanceTime(10_000);
    app = await startup;
    expect(listSchedule()).toEqual(['breakEnd 10:30', 'workEnd 10:25']);
  });

  test('ticks neither touch the schedule nor write to storage', async () => {
    const { notifications, storage } = device.adapters;
    const listScheduled = jest.spyOn(notifications, 'listScheduled');
    const writeCount = storage.writeLog.length;
    await advanceTime(2 * MINUTE_MS);
    expect(listScheduled).not.toHaveBeenCalled();
    expect(storage.writeLog).toHaveLength(writeCount);
  });

  test('turning break alerts off cancels them', async () => {
    await updateSettings({ hasBreakAlerts: false });
    expect(listSchedule()).toEqual([]);
  });

  test.each(['hasSound', 'hasVibration'])('turning %s off updates the alerts', async (name) => {
    await updateSettings({ [name]: false });
    const alerts = device.adapters.notifications.getScheduled();
    expect(alerts).toMatchObject([{ [name]: false }, { [name]: false }]);
  });

  test('a language change translates the alerts and the Start action', async () => {
    app.profile.updateProfile({ language: 'tr' });
    await advanceTime(0);
    const { getScheduled, state } = device.adapters.notifications;
    expect(getScheduled().map(({ title }) => title)).toEqual(['Mola zamanı', 'Mola bitti']);
    expect(state.labels.startAction).toBe('Başlat');
  });

  test('sign-out cancels every kind of alert', async () => {
    await updateSettings({ hasReminder: true, hasMotivationalMessages: true });
    app.auth.signOut(app.scope);
    await advanceTime(0);
    expect(listSchedule()).toEqual([]);
  });
});

describe('the reconciler', () => {
  beforeEach(() => launchApp());

  test('Stop before scheduling resolves leaves no alert', async () => {
    const { notifications } = device.adapters;
    const { schedule } = notifications;
    notifications.schedule = (alert) =>
      new Promise((resolve) => setTimeout(resolve, 500)).then(() => schedule(alert));
    await dispatchEvent('start');
    await dispatchEvent('stop');
    await advanceTime(2000);
    expect(listSchedule()).toEqual([]);
  });

  test.each([
    ['keeps', false, []],
    ['cancels', true, ['workEnd']],
  ])('%s an overdue work alert when isForeground is %s', async (_, isForeground, expectedIds) => {
    const { notifications, lifecycle } = device.adapters;
    await dispatchEvent('start');
    lifecycle.setForeground(false);
    await advanceTime(0);
    jest.spyOn(notifications, 'listScheduled').mockResolvedValue(notifications.getScheduled());
    const cancel = jest.spyOn(notifications, 'cancel');
    skipTime(26 * MINUTE_MS);

    lifecycle.setForeground(isForeground);
    await updateSettings({ theme: 'dark' });

    expect([...new Set(cancel.mock.calls.flat())]).toEqual(expectedIds);
  });

  test('an alert that failed to schedule is retried on leaving the app', async () => {
    jest.spyOn(device.adapters.notifications, 'schedule').mockRejectedValueOnce(new Error('busy'));
    await dispatchEvent('start');
    device.adapters.lifecycle.setForeground(false);
    await advanceTime(0);
    expect(listSchedule()).toEqual(['breakEnd 10:30', 'workEnd 10:25']);
  });

  test('a permission granted in the system settings applies on return', async () => {
    const { notifications, lifecycle } = device.adapters;
    notifications.setPermission('denied');
    await dispatchEvent('start');
    lifecycle.setForeground(false);
    await advanceTime(0);
    expect(listSchedule()).toEqual([]);

    notifications.setPermission('granted');
    lifecycle.setForeground(true);
    await advanceTime(0);
    expect(listSchedule()).toEqual(['breakEnd 10:30', 'workEnd 10:25']);
  });

  test('the reminder follows its toggle and its time', async () => {
    await updateSettings({ hasReminder: true });
    await updateSettings({ reminderTime: { hour: 20, minute: 30 } });
    expect(listSchedule()).toEqual(['reminder daily 20:30']);
    await updateSettings({ hasReminder: false });
    expect(listSchedule()).toEqual([]);
  });

  test('motivational messages follow their toggle', async () => {
    await updateSettings({ hasMotivationalMessages: true });
    expect(listSchedule()).toEqual(Array(7).fill('motivation 14:00'));
    await updateSettings({ hasMotivationalMessages: false });
    expect(listSchedule()).toEqual([]);
  });

  test('travelling west brings no second message on the same date', async () => {
    await updateSettings({ hasMotivationalMessages: true });
    device.adapters.locale.setTimeZone('America/New_York');
    await reopenAfter(5 * 60);
    const alertIds = device.adapters.notifications.getScheduled().map(({ id }) => id);
    expect(alertIds.sort()[0]).toBe('motivation/2027-01-14');
  });
});

describe('the goal-near alert, with a goal of 20 minutes', () => {
  beforeEach(async () => {
    await launchApp({ dailyGoalMin: 20 });
    await updateSettings({ hasBreakAlerts: false });
    await dispatchEvent('start');
  });

  test('is scheduled for the 16th minute', () => {
    expect(listSchedule()).toEqual(['goalNear 10:16']);
  });

  test('is cancelled by its toggle', async () => {
    await updateSettings({ hasGoalNearAlert: false });
    expect(listSchedule()).toEqual([]);
  });

  test('does not fire again after a restart, although a higher goal is crossed', async () => {
    await reopenAfter(17);
    app.profile.updateProfile({ dailyGoalMin: 30 });
    await advanceTime(0);
    expect(listSchedule()).toEqual([]);
  });

  test('fires later that day when Stop cancelled it first', async () => {
    await passMinutes(10);
    await dispatchEvent('stop');
    await reopenAfter(50);
    await dispatchEvent('start');
    expect(listSchedule()).toEqual(['goalNear 11:06']);
  });

  test('fires again on the next date', async () => {
    await reopenAfter(24 * 60);
    await dispatchEvent('start');
    expect(listSchedule()).toEqual(['goalNear 10:16']);
  });
});
