import * as fc from 'fast-check';
import * as v from 'valibot';

import { createPresetPlan, getPhaseLengthSec, POMODORO_PLAN } from './plan';
import { reduceTimer } from './reduce-timer';
import { getRemainingSec, IDLE_STATE, isInPhase, timerStateSchema } from './state';

const TIME_ZONES = ['Europe/Istanbul', 'America/Santiago', 'Asia/Kathmandu', 'Europe/Berlin'];
/** Shortly before a midnight or a daylight-saving change in one of the zones. */
const START_TIMES = ['2027-01-13T20:30Z', '2026-09-06T03:30Z', '2027-03-28T00:30Z'];

const plans = fc.oneof(
  fc.constant(POMODORO_PLAN),
  fc
    .record({
      workMin: fc.integer({ min: 1, max: 180 }),
      breakMin: fc.integer({ min: 0, max: 3 }),
      longBreakMin: fc.integer({ min: 0, max: 20 }),
      longEvery: fc.integer({ min: 1, max: 4 }),
      rounds: fc.integer({ min: 1, max: 6 }),
    })
    .map((durations) => createPresetPlan({ id: 'preset', name: 'Preset', ...durations })),
);

const steps = fc.array(
  fc.record({
    action: fc.constantFrom('start', 'pause', 'resume', 'skip', 'stop', 'tick', 'reopen', 'kill'),
    delaySec: fc.oneof(fc.nat(90), fc.nat(2000), fc.nat(60_000)),
    timeZone: fc.constantFrom(...TIME_ZONES),
  }),
  { minLength: 10, maxLength: 60 },
);

/** Drives the engine, and separately counts the seconds during which each block was running. */
function runSteps(plan, startTime, stepList) {
  const workedByBlockId = new Map();
  const sessions = [];
  const states = [];
  let state = IDLE_STATE;
  let nowSec = Date.parse(startTime) / 1000;
  let blockCount = 0;

  for (const { action, delaySec, timeZone } of [...stepList, { action: 'stop', delaySec: 0 }]) {
    if (state.status === 'running' && state.phase.kind === 'work') {
      const { id } = state.phase.block;
      const workedSec = (workedByBlockId.get(id) ?? 0) + delaySec;
      workedByBlockId.set(id, Math.min(workedSec, plan.workMin * 60));
    }
    const previousSec = action === 'kill' ? 0 : nowSec;
    if (action === 'kill') state = JSON.parse(JSON.stringify(state));
    nowSec += delaySec;
    const transition = reduceTimer(
      state,
      { type: action === 'kill' ? 'reopen' : action, plan },
      {
        nowSec,
        previousSec,
        timeZone: timeZone ?? 'UTC',
        isOffline: false,
        shouldAutoStart: true,
        createBlockId: () => `${String(++blockCount).padStart(8, '0')}-0000-4000-8000-000000000000`,
      },
    );
    state = transition.state;
    sessions.push(...transition.sessions);
    states.push({ state, nowSec });
  }
  return { workedSecs: [...workedByBlockId.values()], sessions, states };
}

function checkRuns(checkRun) {
  fc.assert(
    fc.property(plans, fc.constantFrom(...START_TIMES), steps, (...input) =>
      checkRun(runSteps(...input)),
    ),
    { seed: 20270111, numRuns: 300 },
  );
}

function sum(values) {
  return values.reduce((total, value) => total + value, 0);
}

test('logged seconds equal the seconds worked in blocks of a minute or more', () => {
  checkRuns(({ workedSecs, sessions }) => {
    expect(sum(sessions.map((session) => session.focusSec))).toBe(
      sum(workedSecs.filter((workedSec) => workedSec >= 60)),
    );
  });
});

test('every session lies within its local date and has a unique id', () => {
  checkRuns(({ sessions }) => {
    for (const { startedAt, endedAt, localDate, timeZone } of sessions) {
      const dates = [Date.parse(startedAt), Date.parse(endedAt) - 1000].map((timeMs) =>
        new Date(timeMs).toLocaleDateString('sv-SE', { timeZone }),
      );
      expect(dates).toEqual([localDate, localDate]);
    }
    expect(new Set(sessions.map((session) => session.id)).size).toBe(sessions.length);
  });
});

test('every state is storable, with a remaining time inside its phase', () => {
  checkRuns(({ states }) => {
    for (const { state, nowSec } of states) {
      expect(v.is(timerStateSchema, state)).toBe(true);
      if (!isInPhase(state)) continue;
      const remainingSec = getRemainingSec(state, nowSec);
      expect(remainingSec).toBeGreaterThan(0);
      expect(remainingSec).toBeLessThanOrEqual(getPhaseLengthSec(state.run.plan, state.phase.kind));
    }
  });
});
