import { replaceEqualDeep } from '@tanstack/react-query';

import type { Adapters, LocalAlert } from '@/shared/adapters';

import { isAlertDue, isOncePerDate } from './alert-content';

/** Makes the system's schedule match a plan, one run at a time. */
export class AlertReconciler {
  private lastRun = Promise.resolve();
  private isRunQueued = false;
  private hasScheduledBefore = false;

  /** `loadPlan` is called at the start of each run, so a run never applies an outdated request. */
  constructor(
    private readonly adapters: Pick<Adapters, 'notifications' | 'clock' | 'lifecycle'>,
    private readonly loadPlan: () => Promise<LocalAlert[]>,
  ) {}

  /** Requests share a run that has not started yet. The next request retries a failed run. */
  reconcile(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.applyPlan()).catch(() => undefined);
    }
    return this.lastRun;
  }

  /**
   * Android can deliver an alert minutes late, and a due alert is not planned again. In the
   * foreground, Home replaces a late timer alert.
   */
  private isAwaitingDelivery(alert: LocalAlert): boolean {
    const { clock, lifecycle } = this.adapters;
    return (
      isAlertDue(alert, clock.getTimeMs()) && (isOncePerDate(alert) || !lifecycle.isForeground())
    );
  }

  private async applyPlan(): Promise<void> {
    this.isRunQueued = false;
    const { notifications } = this.adapters;
    const scheduledAlerts = await notifications.listScheduled();
    const plannedAlerts = await this.loadPlan();

    const obsoleteAlerts = scheduledAlerts
      .filter(({ id }) => !plannedAlerts.some((alert) => alert.id === id))
      .filter((alert) => !this.isAwaitingDelivery(alert));
    // Android still lists alerts whose alarms a force stop removed, so the first run repeats all.
    const currentAlerts = this.hasScheduledBefore ? scheduledAlerts : [];
    const missingAlerts = plannedAlerts.filter(
      (alert) => !currentAlerts.some((current) => replaceEqualDeep(current, alert) === current),
    );

    await Promise.allSettled([
      ...obsoleteAlerts.map(({ id }) => notifications.cancel(id)),
      ...missingAlerts.map((alert) => notifications.schedule(alert)),
    ]);
    this.hasScheduledBefore = true;
  }
}
