import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  AlertResponse,
  KeyValueStorage,
  NotificationLabels,
  NotificationPermission,
  NotificationScheduler,
  Unsubscribe,
} from '../types';
import { ignoreRejection } from './ignore-rejection';
import {
  isTimerAlert,
  parseAlert,
  START_ACTION_ID,
  START_CATEGORY_ID,
  toNotificationRequest,
  VIBRATION_PATTERN_MS,
  type ChannelId,
} from './notification-request';

const PROMPT_MARKER_KEY = 'adapters/notification-prompt-marker';

// An Android channel's sound and vibration are immutable, so each combination has a channel.
// A channel without a `sound` field plays the default sound.
const CHANNELS: { id: ChannelId; options: Partial<Notifications.NotificationChannelInput> }[] = [
  {
    id: 'soundAndVibration',
    options: { enableVibrate: true, vibrationPattern: VIBRATION_PATTERN_MS },
  },
  { id: 'soundOnly', options: { enableVibrate: false } },
  {
    id: 'vibrationOnly',
    options: { sound: null, enableVibrate: true, vibrationPattern: VIBRATION_PATTERN_MS },
  },
  { id: 'silent', options: { sound: null, enableVibrate: false } },
];

async function configure(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    for (const { id, options } of CHANNELS) {
      await Notifications.setNotificationChannelAsync(id, {
        ...options,
        name: labels.channels[id],
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  await Notifications.setNotificationCategoryAsync(START_CATEGORY_ID, [
    {
      identifier: START_ACTION_ID,
      buttonTitle: labels.startAction,
      // A background action reaches no listener after the app is terminated.
      options: { opensAppToForeground: true },
    },
  ]);
}

/** The app plays its own chime for a phase change in the foreground, so timer alerts are hidden. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const alert = parseAlert(request);
  const isShown = alert !== null && !isTimerAlert(alert);
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    // False would also suppress Android's banner. The alert's content decides about the sound.
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

async function getPermission(storage: KeyValueStorage): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports the same status before the first prompt as after one refusal.
  const hasPrompted = (await storage.getItemsByPrefix(PROMPT_MARKER_KEY)).length > 0;
  return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
}

function subscribeToResponses(listener: (response: AlertResponse) => void): Unsubscribe {
  let lastResponseKey: string | undefined;

  function deliverResponse(response: Notifications.NotificationResponse): void {
    const { actionIdentifier, notification } = response;
    const { identifier } = notification.request;
    Notifications.clearLastNotificationResponse();
    // The launch response can arrive both as the last response and as an event.
    const responseKey = `${identifier}/${notification.date}/${actionIdentifier}`;
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;

    // Android leaves a notification in the tray after one of its actions is pressed.
    ignoreRejection(Notifications.dismissNotificationAsync(identifier));
    const alert = parseAlert(notification.request);
    if (alert) listener({ kind: alert.kind, isStartAction: actionIdentifier === START_ACTION_ID });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotificationScheduler(storage: KeyValueStorage): NotificationScheduler {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    configure,
    getPermission: () => getPermission(storage),
    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      const { granted } = await Notifications.requestPermissionsAsync({ ios });
      await storage.setItem(PROMPT_MARKER_KEY, 'true');
      return granted ? 'granted' : 'denied';
    },
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parseAlert(request) ?? []);
    },
    async schedule(alert) {
      // iOS rejects a date in the past.
      if (alert.trigger.type === 'date' && alert.trigger.timeMs <= Date.now()) {
        await Notifications.cancelScheduledNotificationAsync(alert.id);
      } else {
        await Notifications.scheduleNotificationAsync(toNotificationRequest(alert));
      }
    },
    cancel: (alertId) => Notifications.cancelScheduledNotificationAsync(alertId),
    onResponse: subscribeToResponses,
    openSystemSettings: () => Linking.openSettings(),
  };
}
