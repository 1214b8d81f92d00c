import type { StorageWrite } from '../fakes/storage';
import type { DeviceHistory, HistoryModel } from './model/history-model';
import type { ModelSession } from './model/session';
import type { ModelEvent, ModelState, TimerModel } from './model/timer-model';

/**
 * What the model knows of one device. It keeps the timer's state after each transition, because a
 * kill takes the device back to the last one that was stored.
 */
export class DeviceModel implements DeviceHistory {
  private readonly snapshots: ModelState[];
  private deletions: { sessionId: string; key: string }[] = [];

  constructor(
    readonly timer: TimerModel,
    private readonly history: HistoryModel,
  ) {
    this.snapshots = [timer.state];
  }

  get sessions(): ModelSession[] {
    return this.timer.state.sessions;
  }

  get deletedKeys(): string[] {
    return this.deletions.map(({ key }) => key);
  }

  applyEvent(event: ModelEvent): void {
    const previousState = this.timer.state;
    this.timer.applyEvent(event);
    if (this.timer.state === previousState) return;
    this.snapshots.push(this.timer.state);
    this.sessions.forEach((session) => this.history.recordSession(session));
  }

  recordDeletion(sessionId: string, key: string): void {
    this.deletions.push({ sessionId, key });
    this.history.recordDeletionRequest(key);
  }

  /** Drops the transitions and deletions that `writeLog` does not hold. */
  rollBack(writeLog: StorageWrite[]): void {
    const writes = writeLog.filter((write) => write.type === 'set');
    const timerStates = writes
      .filter(({ key }) => key.endsWith('/timer'))
      .map(({ value }) => JSON.stringify(JSON.parse(value).value.state));
    const storedCount = timerStates.filter((json, index) => json !== timerStates[index - 1]).length;
    const snapshot = this.snapshots[storedCount];
    if (!snapshot) throw new Error('The app stored more timer transitions than the model made.');
    this.snapshots.length = storedCount + 1;
    this.timer.restoreState(snapshot);
    this.deletions = this.deletions.filter(({ sessionId }) =>
      writes.some(({ value }) => value.includes(`"sessionId":"${sessionId}"`)),
    );
  }
}
