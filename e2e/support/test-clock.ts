import type { BrowserContext } from '@playwright/test';

import type { BackendControls } from './backend';

/** One clock for the server and every open phone. It runs in real time until it is frozen. */
export class TestClock {
  private readonly contexts: BrowserContext[] = [];
  private offsetMs: number;
  private frozenTimeMs: number | undefined;

  constructor(
    startTimeMs: number,
    private readonly server: BackendControls,
  ) {
    this.offsetMs = startTimeMs - Date.now();
  }

  getTimeMs(): number {
    return this.frozenTimeMs ?? Date.now() + this.offsetMs;
  }

  async addContext(context: BrowserContext): Promise<void> {
    this.contexts.push(context);
    await context.clock.install({ time: this.getTimeMs() });
    if (this.frozenTimeMs !== undefined) await context.clock.setFixedTime(this.frozenTimeMs);
  }

  /**
   * From now on, `Date.now()` in the pages moves only with `advance`, which makes durations exact.
   * Timers and animations keep running.
   */
  async freeze(timeMs = Math.ceil(this.getTimeMs() / 1000) * 1000): Promise<void> {
    this.frozenTimeMs = timeMs;
    await this.server.setClock(timeMs);
    await Promise.all(this.contexts.map(({ clock }) => clock.setFixedTime(timeMs)));
  }

  /** Each due timer fires once. One call ends at most one work block, so advance phase by phase. */
  async advance({ hours = 0, minutes = 0, seconds = 0 }): Promise<void> {
    const durationMs = ((hours * 60 + minutes) * 60 + seconds) * 1000;
    this.offsetMs += durationMs;
    // The server moves first, so that it never refuses a session with `clock_ahead`.
    if (this.frozenTimeMs === undefined) await this.server.setClock(this.getTimeMs());
    else await this.freeze(this.frozenTimeMs + durationMs);
    await Promise.all(this.contexts.map(({ clock }) => clock.fastForward(durationMs)));
  }
}
