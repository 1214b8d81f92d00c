import type { AccountRuntime } from '@/runtime/account-runtime';

import type { Device } from './device';
import type { Totals } from './model/history-model';
import type { ModelState } from './model/timer-model';
import type { World } from './world';

function describeModelTimer({ run, phase }: ModelState): string {
  if (!phase) return run ? 'waiting' : 'idle';
  if (phase.runningSinceSec === null) return `${phase.kind}, ${phase.remainingSec} s left`;
  return `${phase.kind} until ${phase.runningSinceSec + phase.remainingSec}`;
}

function describeAppTimer({ timer }: AccountRuntime): string {
  const { state } = timer.store.getState();
  if (state.status === 'paused') return `${state.phase.kind}, ${state.remainingSec} s left`;
  if (state.status === 'running') return `${state.phase.kind} until ${state.phaseEndsAtSec}`;
  return state.status;
}

/** Returns a function that throws when the timer or a total on `device` contradicts the model. */
export function createDisplayCheck(device: Device, { model, log }: World): () => void {
  let checked: { account: AccountRuntime; totals: Totals; state: ModelState } | undefined;
  const peaksByDate = new Map<string, number>();

  function checkTotal(localDate: string, totalSec: number): void {
    const { minSec, maxSec, maxDipSec } = model.getDisplayBounds(device.model, localDate);
    const peakSec = Math.max(totalSec, peaksByDate.get(localDate) ?? 0);
    peaksByDate.set(localDate, peakSec);
    const floorSec = Math.max(minSec, peakSec - maxDipSec);
    if (totalSec >= floorSec && totalSec <= maxSec) return;
    throw new Error(
      `The total ${totalSec < floorSec ? 'dipped' : 'doubled'}: device ${device.index} shows ` +
        `${totalSec} s on ${localDate}, expected ${floorSec} to ${maxSec}.`,
    );
  }

  return () => {
    const { account } = device;
    if (!account) return;
    const { state } = device.model.timer;
    const [actual, expected] = [describeAppTimer(account), describeModelTimer(state)];
    if (actual !== expected) {
      throw new Error(
        `The timer differs: device ${device.index} shows ${actual}, not ${expected}.`,
      );
    }

    const { totals } = account.history.store.getState();
    if (checked?.totals === totals && checked.state === state) return;
    // A kill can lose a pulled total, so a peak holds only while the account stays open.
    if (checked?.account !== account) peaksByDate.clear();
    log(`device ${device.index} shows ${JSON.stringify(totals)}`);
    checked = { account, totals, state };
    for (const localDate of new Set([...model.listDates(), ...Object.keys(totals)])) {
      checkTotal(localDate, totals[localDate] ?? 0);
    }
  };
}
