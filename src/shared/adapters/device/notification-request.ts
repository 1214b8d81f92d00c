import {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
  type NotificationRequest,
  type NotificationRequestInput,
} from 'expo-notifications';
import * as v from 'valibot';

import type { LocalAlert, NotificationLabels } from '../types';

export type ChannelId = keyof NotificationLabels['channels'];

export const START_CATEGORY_ID = 'waitingForStart';
export const START_ACTION_ID = 'start';
export const VIBRATION_PATTERN_MS = [0, 250, 150, 250];

const alertSchema = v.object({
  id: v.string(),
  kind: v.picklist(['workEnd', 'breakEnd', 'goalNear', 'reminder', 'motivation']),
  title: v.string(),
  body: v.string(),
  trigger: v.variant('type', [
    v.object({ type: v.literal('date'), timeMs: v.number() }),
    v.object({ type: v.literal('daily'), hour: v.number(), minute: v.number() }),
  ]),
  hasSound: v.boolean(),
  hasVibration: v.boolean(),
  hasStartAction: v.boolean(),
}) satisfies v.GenericSchema<LocalAlert>;

const alertJsonSchema = v.pipe(v.string(), v.parseJson(), alertSchema);

export function isTimerAlert({ kind }: LocalAlert): boolean {
  return kind === 'workEnd' || kind === 'breakEnd';
}

function getChannelId({ hasSound, hasVibration }: LocalAlert): ChannelId {
  if (hasSound) return hasVibration ? 'soundAndVibration' : 'soundOnly';
  return hasVibration ? 'vibrationOnly' : 'silent';
}

function toTriggerInput(alert: LocalAlert): NotificationRequestInput['trigger'] {
  const { trigger } = alert;
  const channelId = getChannelId(alert);
  if (trigger.type === 'daily') {
    return { ...trigger, type: SchedulableTriggerInputTypes.DAILY, channelId };
  }
  // iOS truncates to seconds, which would fire the alert before the phase has ended.
  const date = Math.ceil(trigger.timeMs / 1000) * 1000;
  return { type: SchedulableTriggerInputTypes.DATE, date, channelId };
}

export function toNotificationRequest(alert: LocalAlert): NotificationRequestInput {
  return {
    identifier: alert.id,
    trigger: toTriggerInput(alert),
    content: {
      title: alert.title,
      body: alert.body,
      sound: alert.hasSound,
      priority: AndroidNotificationPriority.HIGH,
      interruptionLevel: isTimerAlert(alert) ? 'timeSensitive' : 'active',
      ...(alert.hasVibration && { vibrate: VIBRATION_PATTERN_MS }),
      ...(alert.hasStartAction && { categoryIdentifier: START_CATEGORY_ID }),
      // Each platform reports a trigger in its own form, so the request carries the whole alert.
      data: { alertJson: JSON.stringify(alert) },
    },
  };
}

/** Returns null for a request that `toNotificationRequest` did not produce. */
export function parseAlert({ content }: NotificationRequest): LocalAlert | null {
  const result = v.safeParse(alertJsonSchema, content.data?.alertJson);
  return result.success ? result.output : null;
}
