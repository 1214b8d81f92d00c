import type { DailyTotals } from '@/features/history';
import {
  getBlockIntervals,
  getUnfinishedBlock,
  MIN_BLOCK_SEC,
  type TimerState,
} from '@/features/timer';
import type { Localization } from '@/shared/i18n';
import { getLocalDate, splitByLocalDate, type Interval } from '@/shared/time';

import { createDateTrigger, type AlertContent } from './alert-content';

const GOAL_NEAR_PERCENT = 80;

/** The time at which `intervals` add up to `durationSec`; Infinity when they never do. */
function findTimeAfter(intervals: Interval[], durationSec: number): number {
  let remainingSec = durationSec;
  for (const { startSec, endSec } of intervals) {
    if (startSec + remainingSec <= endSec) return startSec + remainingSec;
    remainingSec -= endSec - startSec;
  }
  return Infinity;
}

/** An alert for each local date on which the running block crosses 80% of the goal. */
export function listGoalNearAlerts(
  state: TimerState,
  totals: DailyTotals,
  dailyGoalMin: number,
  { t, formatDuration }: Localization,
): AlertContent[] {
  const block = state.status === 'running' && getUnfinishedBlock(state, state.phaseEndsAtSec);
  if (!block) return [];
  const goalSec = dailyGoalMin * 60;
  const thresholdSec = (goalSec * GOAL_NEAR_PERCENT) / 100;
  const duration = formatDuration(Math.ceil((goalSec - thresholdSec) / 60) * 60);
  const intervals = getBlockIntervals(block);
  // A block counts toward the goal only once it has reached the minimum length.
  const countedFromSec = findTimeAfter(intervals, MIN_BLOCK_SEC);

  return [...splitByLocalDate(intervals, block.timeZone)].flatMap(([localDate, dayIntervals]) => {
    const missingSec = thresholdSec - (totals[localDate] ?? 0);
    const timeSec = Math.max(findTimeAfter(dayIntervals, missingSec), countedFromSec);
    if (missingSec <= 0 || timeSec === Infinity) return [];
    // From midnight on, "today's goal" would mean the next day's.
    if (getLocalDate(timeSec * 1000, block.timeZone) !== localDate) return [];
    return {
      id: `goalNear/${localDate}`,
      kind: 'goalNear',
      title: t('alerts.goalNearTitle'),
      body: t('alerts.goalNearBody', { duration }),
      trigger: createDateTrigger(timeSec - block.clockOffsetSec),
      hasStartAction: false,
    };
  });
}
