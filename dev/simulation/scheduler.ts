import { setImmediate as drainMicrotasks } from 'node:timers/promises';

interface Task {
  dueMs: number;
  run(): unknown;
}

export interface SchedulerHooks {
  /** Called when the time enters a new second, before any task of that instant. */
  onNewSecond(): void;
  /** Called when every task of an instant has run. */
  onSettled(): void;
}

/**
 * A virtual event loop. At each instant the app's timers run first, then I/O. Time stands still
 * while an I/O task awaits, so a real server's latency does not change a history.
 */
export class Scheduler {
  private readonly timers = new Map<number, Task>();
  private readonly ioTasks = new Map<number, Task>();
  private lastId = 0;

  constructor(
    public nowMs: number,
    private readonly hooks: SchedulerHooks,
  ) {}

  /** Replaces the global timer functions and `Date.now`. Returns the function that restores them. */
  installGlobals(): () => void {
    const originalTimers = { setTimeout, clearTimeout, setInterval, clearInterval };
    const originalNow = Date.now;
    const clearTimer = (id: number): boolean => this.timers.delete(id);
    Date.now = () => this.nowMs;
    Object.assign(globalThis, {
      setTimeout: (run: () => void, delayMs = 0) => this.addTask(this.timers, delayMs, run),
      setInterval: (run: () => void, periodMs: number) => this.addInterval(periodMs, run),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
    });
    return () => {
      Object.assign(globalThis, originalTimers);
      Date.now = originalNow;
    };
  }

  scheduleIo(delayMs: number, run: () => unknown): void {
    this.addTask(this.ioTasks, delayMs, run);
  }

  /** Runs every task of the next `durationMs`, each at its own time. */
  async runFor(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await drainMicrotasks();
    do {
      const dueTimes = [this.timers, this.ioTasks].map(
        (tasks) => findEarliestTask(tasks)?.[1].dueMs ?? endMs,
      );
      await this.skipTo(Math.min(endMs, ...dueTimes));
    } while (this.nowMs < endMs);
  }

  /** Moves to `timeMs` in one step. Each overdue task runs late, and once. */
  async skipTo(timeMs: number): Promise<void> {
    const isNewSecond = Math.floor(timeMs / 1000) > Math.floor(this.nowMs / 1000);
    this.nowMs = timeMs;
    if (isNewSecond) this.hooks.onNewSecond();
    for (let task = this.takeDueTask(); task; task = this.takeDueTask()) {
      await task.run();
      await drainMicrotasks();
    }
    this.hooks.onSettled();
  }

  private addTask(tasks: Map<number, Task>, delayMs: number, run: () => unknown): number {
    tasks.set(++this.lastId, { dueMs: this.nowMs + Math.max(0, delayMs), run });
    return this.lastId;
  }

  private addInterval(periodMs: number, run: () => void): number {
    const repeat = (): void => {
      this.timers.set(id, { dueMs: this.nowMs + periodMs, run: repeat });
      run();
    };
    const id = this.addTask(this.timers, periodMs, repeat);
    return id;
  }

  private takeDueTask(): Task | undefined {
    for (const tasks of [this.timers, this.ioTasks]) {
      const [id, task] = findEarliestTask(tasks) ?? [];
      if (id === undefined || !task || task.dueMs > this.nowMs) continue;
      tasks.delete(id);
      return task;
    }
    return undefined;
  }
}

function findEarliestTask(tasks: Map<number, Task>): [number, Task] | undefined {
  let earliest: [number, Task] | undefined;
  tasks.forEach((task, id) => {
    if (!earliest || task.dueMs < earliest[1].dueMs) earliest = [id, task];
  });
  return earliest;
}
