import { getBreakKind, getPhaseLengthSec, type PhaseKind, type Plan } from '@/features/timer';
import type { Translate } from '@/shared/i18n';

export interface PlannedPhase {
  kind: PhaseKind;
  lengthSec: number;
}

/** The phases of one whole run, in order, without breaks of length 0. */
export function listRunPhases(plan: Plan): PlannedPhase[] {
  const blockCount = plan.rounds ?? plan.longEvery;
  return Array.from({ length: blockCount }, (_, index) => getBreakKind(plan, index + 1))
    .flatMap((breakKind): PhaseKind[] => (breakKind ? ['work', breakKind] : ['work']))
    .map((kind) => ({ kind, lengthSec: getPhaseLengthSec(plan, kind) }))
    .filter(({ lengthSec }) => lengthSec > 0);
}

export function getPlanName({ preset }: Plan, t: Translate): string {
  return preset?.name ?? t('presets.pomodoro');
}

/** `50 min work · 10 min break · 4 rounds`. The break is the run's first, if it has one. */
export function describePlan(plan: Plan, t: Translate): string {
  const firstBreak = listRunPhases(plan).find(({ kind }) => kind !== 'work');
  return [
    t('presets.workSummary', { minutes: plan.workMin }),
    firstBreak && t('presets.breakSummary', { minutes: firstBreak.lengthSec / 60 }),
    plan.rounds && t('presets.roundCount', { count: plan.rounds }),
  ]
    .flatMap((part) => (part ? part.replaceAll(' ', '\u00A0') : []))
    .join(' · ');
}
