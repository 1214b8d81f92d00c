import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { HistoryService } from '@/features/history';
import type { ProfileService } from '@/features/profile';
import type { SettingsService } from '@/features/settings';
import type { TimerService } from '@/features/timer';
import type { AccountScope } from '@/shared/account';
import type { LocalAlert, Unsubscribe } from '@/shared/adapters';
import { getLocalization, type Language } from '@/shared/i18n';
import type { RecordFormat } from '@/shared/storage';

import { AlertReconciler } from './alert-reconciler';
import { listDeliveredIds, logScheduledAlerts } from './delivery-log';
import { planAlerts } from './plan-alerts';
import { startKeepAwake, startPhaseChime } from './timer-feedback';

/** Stored with the device's settings, because the permission belongs to the device. */
const PROMPT_RECORD_NAME = 'hasAnsweredAlertPrompt';
const PROMPT_FORMAT: RecordFormat<boolean> = { version: 1, schema: v.boolean() };

interface AlertDependencies {
  scope: AccountScope;
  timer: TimerService;
  history: HistoryService;
  profile: ProfileService;
  settings: SettingsService;
}

/** Keeps the scheduled alerts in step with the timer, the totals and the settings. */
export class AlertService {
  readonly store = createStore(() => ({ isPromptOpen: false }));
  private readonly reconciler: AlertReconciler;
  private configuredLanguage: Language | undefined;
  private isSignedOut = false;

  constructor(private readonly dependencies: AlertDependencies) {
    this.reconciler = new AlertReconciler(dependencies.scope.adapters, () => this.loadPlan());
  }

  /** Stopping leaves the alerts scheduled, because Android unmounts the app when it is closed. */
  start(): Unsubscribe {
    const { scope, timer, history, profile, settings } = this.dependencies;
    const reconcile = (): void => void this.reconciler.reconcile();
    const subscriptions = [
      timer.onTransition(({ event }) => {
        reconcile();
        // If the permission cannot be read, the next Start tries again.
        if (event.type === 'start') this.openPromptIfNeeded().catch(() => undefined);
      }),
      history.store.subscribe(({ totals }, previous) => {
        if (totals !== previous.totals) reconcile();
      }),
      profile.store.subscribe(reconcile),
      settings.store.subscribe(reconcile),
      scope.today.subscribe(reconcile),
      scope.adapters.lifecycle.subscribe(reconcile),
      startPhaseChime(scope.adapters, timer, settings),
      startKeepAwake(scope.adapters, timer, settings),
    ];
    reconcile();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** For sign-out: cancels every alert, and schedules none afterwards. It never rejects. */
  cancelAlerts(): Promise<void> {
    const { records, adapters } = this.dependencies.scope;
    this.isSignedOut = true;
    logScheduledAlerts(records, [], adapters.clock.getTimeMs());
    return this.reconciler.reconcile();
  }

  /** Closes the explanation of the permission for good. */
  dismissPrompt(): void {
    this.dependencies.settings.records.write(PROMPT_RECORD_NAME, PROMPT_FORMAT, true);
    this.store.setState({ isPromptOpen: false });
  }

  async acceptPrompt(): Promise<void> {
    this.dismissPrompt();
    await this.dependencies.scope.adapters.notifications.requestPermission();
    await this.reconciler.reconcile();
  }

  private async openPromptIfNeeded(): Promise<void> {
    const { scope, settings } = this.dependencies;
    const hasAnswered = settings.records.read(PROMPT_RECORD_NAME, PROMPT_FORMAT);
    if (hasAnswered || !settings.store.getState().hasBreakAlerts) return;
    const permission = await scope.adapters.notifications.getPermission();
    this.store.setState({ isPromptOpen: permission === 'undetermined' });
  }

  private async loadPlan(): Promise<LocalAlert[]> {
    const { scope, timer, history, profile, settings } = this.dependencies;
    const { notifications, clock, locale } = scope.adapters;
    await this.configureLabels();
    const permission = await notifications.getPermission();
    if (this.isSignedOut) return [];

    const nowMs = clock.getTimeMs();
    const alerts =
      permission === 'granted'
        ? planAlerts({
            timerState: timer.store.getState().state,
            totals: history.store.getState().totals,
            dailyGoalMin: profile.store.getState().profile?.dailyGoalMin,
            settings: settings.store.getState(),
            deliveredIds: listDeliveredIds(scope.records, nowMs),
            nowMs,
            timeZone: locale.getTimeZone(),
          })
        : [];
    logScheduledAlerts(scope.records, alerts, nowMs);
    return alerts;
  }

  private async configureLabels(): Promise<void> {
    const { scope, settings } = this.dependencies;
    const { language, t } = getLocalization(settings.store.getState().language);
    if (language === this.configuredLanguage) return;
    await scope.adapters.notifications.configure({
      startAction: t('alerts.startAction'),
      channels: {
        soundAndVibration: t('alerts.soundAndVibrationChannel'),
        soundOnly: t('alerts.soundOnlyChannel'),
        vibrationOnly: t('alerts.vibrationOnlyChannel'),
        silent: t('alerts.silentChannel'),
      },
    });
    this.configuredLanguage = language;
  }
}
