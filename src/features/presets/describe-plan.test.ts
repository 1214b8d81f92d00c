import { createPresetPlan, POMODORO_PLAN } from '@/features/timer';
import { getLocalization } from '@/shared/i18n';

import { buildPreset } from '../../../dev/testing/presets';
import { describePlan, listRunPhases } from './describe-plan';

function buildPlan(fields) {
  return createPresetPlan(buildPreset(fields));
}

test.each([
  ['Pomodoro', POMODORO_PLAN, [25, 5, 25, 5, 25, 5, 25, 15]],
  ['a preset', buildPlan({ longEvery: 2, rounds: 4 }), [50, 10, 50, 30, 50, 10, 50]],
  ['a break of 0', buildPlan({ breakMin: 0, longEvery: 2, rounds: 3 }), [50, 50, 30, 50]],
  ['one round', buildPlan({ rounds: 1 }), [50]],
])('the phases of %s', (_, plan, expectedMinutes) => {
  expect(listRunPhases(plan).map(({ lengthSec }) => lengthSec / 60)).toEqual(expectedMinutes);
});

test.each([
  [POMODORO_PLAN, '25 min work · 5 min break'],
  [buildPlan(), '50 min work · 10 min break · 2 rounds'],
  [buildPlan({ longEvery: 1 }), '50 min work · 30 min break · 2 rounds'],
  [buildPlan({ rounds: 1 }), '50 min work · 1 round'],
])('a description names only the breaks that occur: %#', (plan, expectedText) => {
  expect(describePlan(plan, getLocalization('en').t).replaceAll('\u00A0', ' ')).toBe(expectedText);
});
