import * as Notifications from 'expo-notifications';

import { createFakeStorage } from '../../../../dev/fakes';
import type { LocalAlert } from '../types';
import { toNotificationRequest } from './notification-request';
import { createNotificationScheduler } from './notifications';

// The real module needs its native counterpart.
jest.mock('expo-notifications', () => ({
  AndroidNotificationPriority: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => undefined),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

function createAlert(fields: Partial<LocalAlert> = {}): LocalAlert {
  return {
    id: 'work-end',
    kind: 'workEnd',
    title: 'Time for a break',
    body: '25 min focused',
    trigger: { type: 'date', timeMs: Date.now() + 60_000 },
    hasSound: true,
    hasVibration: true,
    hasStartAction: false,
    ...fields,
  };
}

const createScheduler = () => createNotificationScheduler(createFakeStorage());

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, true, 'soundAndVibration'],
  [true, false, 'soundOnly'],
  [false, true, 'vibrationOnly'],
  [false, false, 'silent'],
])('sound %s and vibration %s use the channel %s', (hasSound, hasVibration, channelId) => {
  const { trigger, content } = toNotificationRequest(createAlert({ hasSound, hasVibration }));

  expect(trigger).toMatchObject({ channelId });
  expect([content.sound, 'vibrate' in content]).toEqual([hasSound, hasVibration]);
});

test('rounds a date up to a whole second', () => {
  const alert = createAlert({ trigger: { type: 'date', timeMs: 1_800_000_000_001 } });

  expect(toNotificationRequest(alert).trigger).toMatchObject({ date: 1_800_000_001_000 });
});

test.each([
  ['workEnd', 'timeSensitive', false],
  ['breakEnd', 'timeSensitive', false],
  ['goalNear', 'active', true],
  ['reminder', 'active', true],
] as const)('%s is %s, and shown in the foreground: %s', async (kind, level, isShown) => {
  createScheduler();
  const [{ handleNotification }] = native.setNotificationHandler.mock.lastCall;
  const request = toNotificationRequest(createAlert({ kind }));

  expect(request.content.interruptionLevel).toBe(level);
  expect(await handleNotification({ request })).toMatchObject({
    shouldShowBanner: isShown,
    shouldPlaySound: isShown,
  });
});

test('lists a scheduled alert unchanged, and skips a foreign request', async () => {
  const alert = createAlert({ trigger: { type: 'daily', hour: 9, minute: 30 } });
  const foreignRequest = { identifier: 'other', content: { data: {} } };
  native.getAllScheduledNotificationsAsync.mockResolvedValue([
    toNotificationRequest(alert),
    foreignRequest,
  ]);

  expect(await createScheduler().listScheduled()).toEqual([alert]);
});

test('a past date cancels the alert instead of scheduling it', async () => {
  await createScheduler().schedule(createAlert({ trigger: { type: 'date', timeMs: 0 } }));

  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(native.cancelScheduledNotificationAsync).toHaveBeenCalledWith('work-end');
});

test('delivers the launch response once, although the system reports it twice', () => {
  const request = toNotificationRequest(createAlert({ kind: 'breakEnd', hasStartAction: true }));
  const response = { actionIdentifier: 'start', notification: { date: 1, request } };
  native.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  createScheduler().onResponse(listener);
  native.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[{ kind: 'breakEnd', isStartAction: true }]]);
});

test('one refusal on Android 13 counts as denied, although the system could ask again', async () => {
  const status = { status: 'denied', granted: false, canAskAgain: true };
  native.getPermissionsAsync.mockResolvedValue(status);
  native.requestPermissionsAsync.mockResolvedValue(status);
  const scheduler = createScheduler();

  expect(await scheduler.getPermission()).toBe('undetermined');
  await scheduler.requestPermission();
  expect(await scheduler.getPermission()).toBe('denied');
});
