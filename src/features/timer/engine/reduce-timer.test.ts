import { getLocalDate } from '@/shared/time';

import { createPresetPlan, POMODORO_PLAN } from './plan';
import { reduceTimer } from './reduce-timer';
import { getRemainingSec, IDLE_STATE } from './state';

const THESIS = {
  id: 'thesis-id',
  name: 'Thesis',
  workMin: 50,
  breakMin: 10,
  longBreakMin: 30,
  longEvery: 4,
  rounds: 2,
};

/** `time` is `HH:MM[:SS]` on 13 January 2027 in Istanbul, or a full timestamp. */
function parseTime(time) {
  return Date.parse(time.includes('T') ? time : `2027-01-13T${time}+03:00`) / 1000;
}

function createTimer({ plan = POMODORO_PLAN, ...options } = {}) {
  let blockCount = 0;
  const context = {
    previousSec: 0,
    timeZone: 'Europe/Istanbul',
    isOffline: false,
    shouldAutoStart: true,
    createBlockId: () => `0000000${++blockCount}-0000-4000-8000-000000000000`,
    ...options,
  };
  const timer = {
    context,
    state: IDLE_STATE,
    sessions: [],
    send(type, time) {
      const nowSec = parseTime(time);
      const transition = reduceTimer(timer.state, { type, plan }, { ...context, nowSec });
      timer.state = transition.state;
      timer.sessions.push(...transition.sessions);
      context.previousSec = nowSec;
      return transition;
    },
    restart(time) {
      context.previousSec = 0;
      timer.send('reopen', time);
    },
    finishPhase: () =>
      timer.send('tick', new Date(timer.state.phaseEndsAtSec * 1000).toISOString()),
    getRemainingMin: () => getRemainingSec(timer.state, context.previousSec) / 60,
    listTotals: () => timer.sessions.map(({ localDate, focusSec }) => [localDate, focusSec]),
    listRanges: () => timer.sessions.map((s) => [parseTime(s.startedAt), parseTime(s.endedAt)]),
  };
  return timer;
}

function startTimer(time = '10:00', options) {
  const timer = createTimer(options);
  timer.send('start', time);
  return timer;
}

function listPhases(timer) {
  const phases = [];
  while (timer.state.status === 'running') {
    phases.push(`${timer.state.phase.kind} ${timer.getRemainingMin()}`);
    timer.finishPhase();
  }
  return phases.join(', ');
}

describe('the cycle', () => {
  test('Pomodoro takes breaks of 5, 5, 5 and 15 minutes, then waits for Start', () => {
    const timer = startTimer();
    expect(listPhases(timer)).toBe(
      'work 25, short 5, work 25, short 5, work 25, short 5, work 25, long 15',
    );
    expect(timer.state).toEqual(IDLE_STATE);
  });

  test('a preset ends after its last round with a summary and no break', () => {
    const timer = startTimer('10:00', { plan: createPresetPlan(THESIS) });
    expect(listPhases(timer)).toBe('work 50, short 10, work 50');
    expect(timer.state.finishedRun).toMatchObject({ completedBlockCount: 2, loggedSec: 6000 });
  });

  test("a preset's sessions carry its id and name", () => {
    const timer = startTimer('10:00', { plan: createPresetPlan(THESIS) });
    timer.finishPhase();
    expect(timer.sessions).toMatchObject([
      { mode: 'custom', presetId: 'thesis-id', presetName: 'Thesis' },
    ]);
  });

  test('a break of 0 is skipped in the foreground', () => {
    const timer = startTimer('10:00', { plan: createPresetPlan({ ...THESIS, breakMin: 0 }) });
    expect(listPhases(timer)).toBe('work 50, work 50');
  });

  test('a break of 0 starts no block while the app is closed', () => {
    const timer = startTimer('10:00', { plan: createPresetPlan({ ...THESIS, breakMin: 0 }) });
    timer.restart('12:00');
    expect(timer.state).toMatchObject({ status: 'waiting', run: { completedBlockCount: 1 } });
  });

  test('the next block waits for Start when automatic start is off', () => {
    const timer = startTimer('10:00', { shouldAutoStart: false });
    expect(listPhases(timer)).toBe('work 25, short 5');
    expect(timer.state.status).toBe('waiting');
  });

  test('a tick inside a phase returns the same state object', () => {
    const timer = startTimer();
    const { state } = timer;
    expect(timer.send('tick', '10:05').state).toBe(state);
  });
});

describe('commands', () => {
  test('Skip during work logs the elapsed time and starts the break', () => {
    const timer = startTimer();
    timer.send('skip', '10:10');
    expect(timer.listTotals()).toEqual([['2027-01-13', 600]]);
    expect(timer.state).toMatchObject({
      phase: { kind: 'short' },
      run: { completedBlockCount: 1 },
    });
  });

  test('Skip during a break starts the next block', () => {
    const timer = startTimer('10:00', { shouldAutoStart: false });
    timer.finishPhase();
    timer.send('skip', '10:26');
    expect(timer.state).toMatchObject({ status: 'running', phase: { kind: 'work' } });
  });

  test('Skip in the second that work ends does not skip the break too', () => {
    const timer = startTimer();
    timer.send('skip', '10:25');
    expect(timer.state.phase.kind).toBe('short');
  });

  test('Stop logs a paused block without the pause, and resets the run', () => {
    const timer = startTimer();
    timer.send('pause', '10:10');
    timer.send('stop', '10:40');
    expect(timer.listRanges()).toEqual([[parseTime('10:00'), parseTime('10:10')]]);
    expect(timer.state).toEqual(IDLE_STATE);
  });

  test.each([
    ['10:00:59', 0],
    ['10:01:00', 1],
  ])('Stop at %s logs %i sessions', (time, expectedCount) => {
    const timer = startTimer();
    expect(timer.send('stop', time).hasDiscardedBlock).toBe(expectedCount === 0);
    expect(timer.sessions).toHaveLength(expectedCount);
  });

  test('a block that ends offline has the source "offline"', () => {
    const timer = startTimer('10:00', { isOffline: true });
    expect(timer.finishPhase().sessions[0].source).toBe('offline');
  });
});

describe('recovery', () => {
  test('a block with no ticks keeps its deadline', () => {
    const timer = startTimer();
    timer.send('reopen', '10:20');
    expect(timer.getRemainingMin()).toBe(5);
    timer.finishPhase();
    expect(timer.listTotals()).toEqual([['2027-01-13', 1500]]);
  });

  test('the break starts at the deadline of a block that ended while the app was closed', () => {
    const timer = startTimer();
    timer.restart('10:27');
    expect([timer.state.phase.kind, timer.getRemainingMin()]).toEqual(['short', 3]);
  });

  test('a run that was left for 13 hours logs one block on its date and resets', () => {
    const timer = startTimer('22:00');
    timer.restart('2027-01-14T11:00+03:00');
    expect(timer.listTotals()).toEqual([['2027-01-13', 1500]]);
    expect(timer.state).toEqual(IDLE_STATE);
  });

  test('a pause never expires', () => {
    const timer = startTimer();
    timer.send('pause', '10:10');
    timer.restart('2027-02-13T10:00+03:00');
    expect([timer.state.status, timer.getRemainingMin()]).toEqual(['paused', 15]);
  });

  test('logging a block twice yields the same session ids', () => {
    const timer = startTimer('23:50');
    const runningState = timer.state;
    const firstIds = timer.finishPhase().sessions.map((session) => session.id);
    timer.state = runningState;
    const { sessions } = timer.send('reopen', '2027-01-14T02:00+03:00');
    expect(sessions.map((session) => session.id)).toEqual(firstIds);
    expect(new Set(firstIds).size).toBe(2);
  });
});

describe('clock jumps', () => {
  test('a jump back keeps the remaining time and the original timeline', () => {
    const timer = startTimer();
    timer.send('tick', '10:05');
    timer.send('tick', '07:05');
    expect(timer.getRemainingMin()).toBe(20);
    timer.finishPhase();
    expect(timer.listRanges()).toEqual([[parseTime('10:00'), parseTime('10:25')]]);
    expect(timer.sessions[0].focusSec).toBe(1500);
  });

  test('after a kill, an earlier clock resumes from the last stored transition', () => {
    const timer = startTimer();
    timer.restart('07:00');
    expect(timer.getRemainingMin()).toBe(25);
    timer.finishPhase();
    expect(timer.listRanges()).toEqual([[parseTime('10:00'), parseTime('10:25')]]);
  });

  test('a jump back during a pause loses no time to overlap', () => {
    const timer = startTimer();
    timer.send('pause', '10:10');
    timer.send('resume', '10:05');
    timer.finishPhase();
    expect(timer.listTotals()).toEqual([['2027-01-13', 1500]]);
  });

  test('a jump forward credits one block, up to its deadline', () => {
    const timer = startTimer();
    timer.send('tick', '15:00');
    expect(timer.listRanges()).toEqual([[parseTime('10:00'), parseTime('10:25')]]);
  });
});

describe('the midnight split', () => {
  test.each([
    ['23:50', 600, 900],
    ['23:59:30', 30, 1470],
  ])('a block from %s gives %i s and %i s', (time, firstSec, secondSec) => {
    const timer = startTimer(time);
    timer.finishPhase();
    expect(timer.listTotals()).toEqual([
      ['2027-01-13', firstSec],
      ['2027-01-14', secondSec],
    ]);
  });

  test('a pause across midnight counts on neither date', () => {
    const timer = startTimer('23:50');
    timer.send('pause', '23:55');
    timer.send('resume', '2027-01-14T00:10+03:00');
    timer.finishPhase();
    expect(timer.listTotals()).toEqual([
      ['2027-01-13', 300],
      ['2027-01-14', 1200],
    ]);
  });

  test('a zone that skips midnight splits where its date changes', () => {
    const timer = startTimer('2026-09-06T03:50Z', { timeZone: 'America/Santiago' });
    timer.finishPhase();
    expect(timer.listTotals()).toEqual([
      ['2026-09-05', 600],
      ['2026-09-06', 900],
    ]);
  });

  test("a block from 01:50 on Berlin's spring-forward night ends at 03:15 with 1,500 s", () => {
    const timer = startTimer('2027-03-28T01:50+01:00', { timeZone: 'Europe/Berlin' });
    timer.finishPhase();
    expect(timer.listTotals()).toEqual([['2027-03-28', 1500]]);
    expect(parseTime(timer.sessions[0].endedAt)).toBe(parseTime('2027-03-28T03:15+02:00'));
  });

  test('a block keeps the zone in which it started', () => {
    const timer = startTimer('01:00');
    timer.context.timeZone = 'America/New_York';
    timer.finishPhase();
    expect(getLocalDate(parseTime('01:00') * 1000, 'America/New_York')).toBe('2027-01-12');
    expect(timer.sessions).toMatchObject([
      { localDate: '2027-01-13', timeZone: 'Europe/Istanbul' },
    ]);
  });
});
