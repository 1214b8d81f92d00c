import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { LANGUAGES, type Language } from '@/shared/i18n';
import type { RecordFormat, RecordStore } from '@/shared/storage';

const settingsSchema = v.object({
  /** The language on screen. While signed in, it follows the profile. */
  language: v.picklist(LANGUAGES),
  theme: v.picklist(['system', 'light', 'dark']),
  hasBreakAlerts: v.boolean(),
  hasReminder: v.boolean(),
  reminderTime: v.object({ hour: v.number(), minute: v.number() }),
  hasGoalNearAlert: v.boolean(),
  hasMotivationalMessages: v.boolean(),
  hasSound: v.boolean(),
  hasVibration: v.boolean(),
  shouldKeepScreenOn: v.boolean(),
  shouldAutoStart: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const RECORD_NAME = 'settings';
const RECORD_FORMAT: RecordFormat<Settings> = { version: 1, schema: settingsSchema };

export const DEFAULT_SETTINGS: Omit<Settings, 'language'> = {
  theme: 'system',
  hasBreakAlerts: true,
  hasReminder: false,
  reminderTime: { hour: 9, minute: 0 },
  hasGoalNearAlert: true,
  hasMotivationalMessages: false,
  hasSound: true,
  hasVibration: true,
  shouldKeepScreenOn: false,
  shouldAutoStart: true,
};

/** The device's settings, shared by every account on it. */
export class SettingsService {
  readonly store;

  constructor(
    readonly records: RecordStore,
    deviceLanguage: Language,
  ) {
    this.store = createStore<Settings>(
      () =>
        records.read(RECORD_NAME, RECORD_FORMAT) ?? {
          ...DEFAULT_SETTINGS,
          language: deviceLanguage,
        },
    );
  }

  /** Notifies the store's subscribers, because the permission decides which alerts can apply. */
  notifyPermissionChange(): void {
    this.store.setState({});
  }

  update(changes: Partial<Settings>): void {
    this.store.setState(changes);
    this.records.write(RECORD_NAME, RECORD_FORMAT, this.store.getState());
  }
}
