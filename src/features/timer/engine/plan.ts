import * as v from 'valibot';

import type { Preset } from '@/shared/api';

export const planSchema = v.object({
  /** Null for Pomodoro. */
  preset: v.nullable(v.object({ id: v.string(), name: v.string() })),
  workMin: v.number(),
  breakMin: v.number(),
  longBreakMin: v.number(),
  longEvery: v.number(),
  /** Null for Pomodoro, whose run ends after its long break. */
  rounds: v.nullable(v.number()),
});

export type Plan = v.InferOutput<typeof planSchema>;
export type BreakKind = 'short' | 'long';
export type PhaseKind = 'work' | BreakKind;

export const POMODORO_PLAN: Plan = {
  preset: null,
  workMin: 25,
  breakMin: 5,
  longBreakMin: 15,
  longEvery: 4,
  rounds: null,
};

export function createPresetPlan({ id, name, ...durations }: Preset): Plan {
  const { workMin, breakMin, longBreakMin, longEvery, rounds } = durations;
  return { preset: { id, name }, workMin, breakMin, longBreakMin, longEvery, rounds };
}

export function getPhaseLengthSec(plan: Plan, kind: PhaseKind): number {
  return { work: plan.workMin, short: plan.breakMin, long: plan.longBreakMin }[kind] * 60;
}

/** The break after `completedBlockCount` blocks; null after the last round. Its length can be 0. */
export function getBreakKind(plan: Plan, completedBlockCount: number): BreakKind | null {
  if (completedBlockCount === plan.rounds) return null;
  return completedBlockCount % plan.longEvery === 0 ? 'long' : 'short';
}

/** Whether the run is over once a break of this `kind` ends. */
export function isLastBreak(plan: Plan, kind: BreakKind): boolean {
  return plan.rounds === null && kind === 'long';
}
