import { POMODORO_PLAN, type Plan } from '@/features/timer';

import { createFakeUuid } from '../fakes/uuid';
import type { Random } from './random';
import type { FaultRates } from './world';

/** A history starts shortly before one of these instants, in its zone. */
const BOUNDARIES = [
  { timeZone: 'Europe/Istanbul', time: '2027-01-13T12:00:00+03:00' },
  { timeZone: 'Europe/Istanbul', time: '2027-01-18T00:00:00+03:00' },
  { timeZone: 'Asia/Kathmandu', time: '2027-02-01T00:00:00+05:45' },
  { timeZone: 'Pacific/Kiritimati', time: '2027-01-01T00:00:00+14:00' },
  { timeZone: 'Pacific/Pago_Pago', time: '2028-02-29T00:00:00-11:00' },
  // Daylight saving starts, and ends.
  { timeZone: 'Europe/Berlin', time: '2027-03-28T02:00:00+01:00' },
  { timeZone: 'Europe/Berlin', time: '2027-10-31T03:00:00+02:00' },
  // Midnight is skipped, and the hour before it is repeated.
  { timeZone: 'America/Santiago', time: '2026-09-06T00:00:00-04:00' },
  { timeZone: 'America/Santiago', time: '2027-04-04T00:00:00-03:00' },
];

export const TIME_ZONES = [...new Set(BOUNDARIES.map(({ timeZone }) => timeZone))];

export function chooseStart(random: Random): { timeZone: string; startMs: number } {
  const { timeZone, time } = random.pickItem(BOUNDARIES);
  return { timeZone, startMs: Date.parse(time) - random.getInteger(0, 30 * 60_000) };
}

/** Rates differ between histories, because a frequent fault can hide the effect of a rare one. */
export function chooseFaultRates(random: Random): FaultRates {
  return {
    kill: random.pickItem([0, 0.02, 0.1]),
    failedWrite: random.pickItem([0, 0.05, 0.3]),
    request: random.pickItem([0.05, 0.3, 0.6]),
  };
}

export function choosePlan(random: Random): Plan {
  if (random.hasChance(0.3)) return POMODORO_PLAN;
  return {
    preset: { id: createFakeUuid(), name: 'Reading' },
    workMin: random.pickItem([1, 2, 5, 10, 50]),
    breakMin: random.pickItem([0, 1, 5]),
    longBreakMin: random.pickItem([0, 3]),
    longEvery: random.getInteger(1, 3),
    rounds: random.getInteger(1, 5),
  };
}
