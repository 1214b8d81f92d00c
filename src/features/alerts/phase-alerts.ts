import {
  getPhaseLengthSec,
  reduceTimer,
  type RunningState,
  type TimerState,
} from '@/features/timer';
import type { Localization } from '@/shared/i18n';

import { createDateTrigger, type AlertContent } from './alert-content';

/** What the engine makes of `state` at its deadline, when nobody is looking at the phone. */
function predictNextState(state: RunningState): TimerState {
  return reduceTimer(
    state,
    { type: 'reopen' },
    {
      nowSec: state.phaseEndsAtSec,
      previousSec: state.resumedAtSec,
      // An unattended phase end starts no block, so these values are not used.
      timeZone: 'UTC',
      isOffline: false,
      shouldAutoStart: false,
      createBlockId: () => '',
    },
  ).state;
}

function describePhaseEnd(
  isWork: boolean,
  nextState: TimerState,
  { t, formatDuration }: Localization,
): Pick<AlertContent, 'title' | 'body' | 'hasStartAction'> {
  if (nextState.status === 'running') {
    const { kind } = nextState.phase;
    const duration = formatDuration(getPhaseLengthSec(nextState.run.plan, kind));
    const title = t(kind === 'long' ? 'alerts.longBreakTitle' : 'alerts.shortBreakTitle');
    return { title, body: t('alerts.breakBody', { duration }), hasStartAction: false };
  }
  if (nextState.status === 'idle' && nextState.finishedRun) {
    const body = t('alerts.runEndBody', {
      duration: formatDuration(nextState.finishedRun.loggedSec),
    });
    return { title: t('alerts.runEndTitle'), body, hasStartAction: false };
  }
  return {
    title: t(isWork ? 'alerts.blockEndTitle' : 'alerts.breakEndTitle'),
    body: t(nextState.status === 'idle' ? 'alerts.cycleEndBody' : 'alerts.waitingBody'),
    hasStartAction: true,
  };
}

/** One alert for the end of the running phase, and one for each that follows by itself. */
export function listPhaseAlerts(state: TimerState, localization: Localization): AlertContent[] {
  if (state.status !== 'running') return [];
  const nextState = predictNextState(state);
  const isWork = state.phase.kind === 'work';
  const kind = isWork ? 'workEnd' : 'breakEnd';
  return [
    {
      id: kind,
      kind,
      trigger: createDateTrigger(state.phaseEndsAtSec),
      ...describePhaseEnd(isWork, nextState, localization),
    },
    ...listPhaseAlerts(nextState, localization),
  ];
}
