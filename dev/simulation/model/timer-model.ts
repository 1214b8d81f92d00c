import { splitBlock, type ModelSession } from './session';

const ABANDONED_RUN_SEC = 12 * 3600;

export interface ModelPlan {
  workMin: number;
  breakMin: number;
  longBreakMin: number;
  longEvery: number;
  /** Null for Pomodoro. */
  rounds: number | null;
}

export type ModelEvent =
  | { type: 'start'; plan: ModelPlan }
  | { type: 'tick' | 'reopen' | 'pause' | 'resume' | 'skip' | 'stop' };

interface Phase {
  kind: 'work' | 'short' | 'long';
  /** As of `runningSinceSec`. */
  remainingSec: number;
  /** On the device's clock; null while paused. */
  runningSinceSec: number | null;
  timeZone: string;
  seconds: number[];
  /** The next second of the block's own timeline, which never runs backward. */
  nextSecond: number;
  /** That timeline minus the device's clock. */
  shiftSec: number;
}

/** Replaced on each change and never mutated, so an earlier value is a snapshot. */
export interface ModelState {
  run: { plan: ModelPlan; blockCount: number } | null;
  phase: Phase | null;
  sessions: ModelSession[];
}

interface ModelDevice {
  index: number;
  getClockSec(): number;
  getTimeZone(): string;
}

/** The timer's rules, written apart from the engine: a block is the list of its seconds. */
export class TimerModel {
  state: ModelState = { run: null, phase: null, sessions: [] };
  private nowSec = 0;

  constructor(private readonly device: ModelDevice) {}

  /** Forgets the last clock reading, as the app does when it reloads the stored timer. */
  restoreState(state: ModelState): void {
    this.state = state;
    this.nowSec = 0;
  }

  /** The time left in a running phase; null when none runs. */
  getRunningRemainingSec(): number | null {
    const { phase } = this.state;
    if (!phase || phase.runningSinceSec === null) return null;
    return phase.runningSinceSec + phase.remainingSec - this.device.getClockSec();
  }

  applyEvent(event: ModelEvent): void {
    const hasPhaseEnded = this.followClock(event.type !== 'reopen');
    const { run, phase } = this.state;
    if (event.type === 'start' && !phase) {
      if (!run) this.update({ run: { plan: event.plan, blockCount: 0 } });
      this.startPhase('work', this.nowSec);
    }
    if (event.type === 'pause') this.pausePhase(this.nowSec);
    if (event.type === 'resume' && phase?.runningSinceSec === null) this.resumePhase();
    if (event.type === 'skip' && !hasPhaseEnded) this.endPhase(this.nowSec, 'skipped');
    if (event.type === 'stop' && run) {
      this.endPhase(this.nowSec, 'unattended');
      this.resetRun();
    }
  }

  /** Returns whether a phase reached its deadline. */
  private followClock(isAttended: boolean): boolean {
    const previousSec = this.nowSec;
    this.nowSec = this.device.getClockSec();
    const runningSinceSec = this.state.phase?.runningSinceSec ?? null;
    if (runningSinceSec === null) return false;

    const lastKnownSec = Math.max(previousSec, runningSinceSec);
    if (this.nowSec < lastKnownSec) {
      this.pausePhase(lastKnownSec);
      this.resumePhase();
      return false;
    }
    let hasPhaseEnded = false;
    for (let leftSec; (leftSec = this.getRunningRemainingSec() ?? 1) <= 0; hasPhaseEnded = true) {
      this.endPhase(this.nowSec + leftSec, isAttended ? 'attended' : 'unattended');
    }
    if (hasPhaseEnded && this.nowSec - runningSinceSec > ABANDONED_RUN_SEC) this.resetRun();
    return hasPhaseEnded;
  }

  private endPhase(endSec: number, ending: 'attended' | 'unattended' | 'skipped'): void {
    this.pausePhase(endSec);
    const { run, phase, sessions } = this.state;
    if (!run || !phase) return;
    const { plan } = run;
    this.update({ phase: null });

    if (phase.kind === 'work') {
      const blockCount = run.blockCount + 1;
      const newSessions = splitBlock(this.device.index, phase.seconds, phase.timeZone);
      this.update({ run: { plan, blockCount }, sessions: [...sessions, ...newSessions] });
      if (blockCount === plan.rounds) return this.resetRun();
      const breakKind = blockCount % plan.longEvery === 0 ? 'long' : 'short';
      if (getLengthSec(plan, breakKind) > 0) return this.startPhase(breakKind, endSec);
    } else if (phase.kind === 'long' && plan.rounds === null) {
      if (ending !== 'skipped') return this.resetRun();
      this.update({ run: { plan, blockCount: 0 } });
    }
    if (ending !== 'unattended') this.startPhase('work', this.nowSec);
  }

  private startPhase(kind: Phase['kind'], startSec: number): void {
    if (!this.state.run) return;
    const remainingSec = getLengthSec(this.state.run.plan, kind);
    const block = { timeZone: this.device.getTimeZone(), seconds: [], nextSecond: startSec };
    this.update({
      phase: { kind, remainingSec, runningSinceSec: startSec, ...block, shiftSec: 0 },
    });
  }

  private pausePhase(timeSec: number): void {
    const { phase } = this.state;
    if (!phase || phase.runningSinceSec === null) return;
    const length = timeSec - phase.runningSinceSec;
    const newSeconds = Array.from({ length }, (_, index) => phase.nextSecond + index);
    this.update({
      phase: {
        ...phase,
        runningSinceSec: null,
        remainingSec: phase.remainingSec - length,
        seconds: phase.seconds.concat(newSeconds),
        nextSecond: phase.nextSecond + length,
      },
    });
  }

  private resumePhase(): void {
    const { phase } = this.state;
    if (!phase) return;
    const nextSecond = Math.max(phase.nextSecond, this.nowSec + phase.shiftSec);
    const shiftSec = nextSecond - this.nowSec;
    this.update({ phase: { ...phase, runningSinceSec: this.nowSec, nextSecond, shiftSec } });
  }

  private resetRun(): void {
    this.update({ run: null, phase: null });
  }

  private update(changes: Partial<ModelState>): void {
    this.state = { ...this.state, ...changes };
  }
}

function getLengthSec(plan: ModelPlan, kind: Phase['kind']): number {
  if (kind === 'work') return plan.workMin * 60;
  return (kind === 'long' ? plan.longBreakMin : plan.breakMin) * 60;
}
