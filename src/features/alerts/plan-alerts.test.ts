import { DEFAULT_SETTINGS } from '@/features/settings';
import { createPresetPlan, IDLE_STATE, POMODORO_PLAN, reduceTimer } from '@/features/timer';
import { getLocalization } from '@/shared/i18n';
import { addDays, getWallClock } from '@/shared/time';

import { createFakeUuid } from '../../../dev/fakes/uuid';
import { buildPreset } from '../../../dev/testing/presets';
import { planAlerts } from './plan-alerts';

const ISTANBUL = 'Europe/Istanbul';
const TODAY = '2027-01-13';
const START = { type: 'start', plan: POMODORO_PLAN };

function parseTimeMs(time, localDate = TODAY) {
  return Date.parse(`${localDate}T${time}+03:00`);
}

/** Applies each `[time, event]` to an idle timer, and plans at the last time. */
function planAfter(steps, { settings, ...inputs } = {}) {
  let timerState = IDLE_STATE;
  let previousSec = 0;
  for (const [time, event] of steps) {
    const nowSec = parseTimeMs(time) / 1000;
    const context = { nowSec, previousSec, timeZone: ISTANBUL, createBlockId: createFakeUuid };
    timerState = reduceTimer(timerState, event, context).state;
    previousSec = nowSec;
  }
  return planAlerts({
    timerState,
    totals: {},
    dailyGoalMin: 120,
    settings: { ...DEFAULT_SETTINGS, language: 'en', ...settings },
    deliveredIds: [],
    nowMs: previousSec * 1000,
    timeZone: ISTANBUL,
    ...inputs,
  });
}

function planPresetStart(fields) {
  return planAfter([['10:00', { type: 'start', plan: createPresetPlan(buildPreset(fields)) }]]);
}

describe('phase alerts', () => {
  test('a block has an alert for its end and for the end of its break', () => {
    expect(planAfter([['10:00', START]])).toMatchObject([
      { body: 'Block done. Step away for 5 min.', hasStartAction: false },
      { title: 'Your break is over', hasStartAction: true },
    ]);
  });

  test('the fourth block announces the long break and the end of the cycle', () => {
    const skips = Array(6).fill(['10:00', { type: 'skip' }]);
    expect(planAfter([['10:00', START], ...skips])).toMatchObject([
      { title: 'Time for a long break', trigger: { timeMs: parseTimeMs('10:25') } },
      { body: expect.stringContaining('full cycle'), trigger: { timeMs: parseTimeMs('10:40') } },
    ]);
  });

  test('a block before a break of 0 has one alert, with the Start action', () => {
    expect(planPresetStart({ breakMin: 0 })).toMatchObject([
      { kind: 'workEnd', title: 'Block done', hasStartAction: true },
    ]);
  });

  test('the last round announces the total of the run', () => {
    expect(planPresetStart({ rounds: 1 })).toMatchObject([
      { body: 'You focused for 50 min. Well done.', hasStartAction: false },
    ]);
  });
});

describe('the goal-near alert', () => {
  function listGoalTimes(steps, focusSec, inputs) {
    return planAfter(steps, { totals: { [TODAY]: focusSec }, ...inputs })
      .filter(({ kind }) => kind === 'goalNear')
      .map(({ trigger }) => trigger.timeMs);
  }

  test.each([
    ['inside the block', 86 * 60, ['10:10']],
    ['at the end of the block', 71 * 60, ['10:25']],
    ['in the first minute, before the block counts', 96 * 60 - 10, ['10:01']],
    ['after the block', 71 * 60 - 1, []],
    ['before the block', 96 * 60, []],
  ])('with 80%% crossed %s', (_, focusSec, expectedTimes) => {
    expect(listGoalTimes([['10:00', START]], focusSec)).toEqual(
      expectedTimes.map((time) => parseTimeMs(time)),
    );
  });

  test('moves by the length of a pause', () => {
    const steps = [
      ['10:00', START],
      ['10:05', { type: 'pause' }],
      ['10:20', { type: 'resume' }],
    ];
    expect(listGoalTimes(steps, 86 * 60)).toEqual([parseTimeMs('10:25')]);
  });

  test('follows a clock that is set back', () => {
    const steps = [
      ['10:00', START],
      ['10:05', { type: 'tick' }],
      ['07:05', { type: 'tick' }],
    ];
    expect(listGoalTimes(steps, 86 * 60)).toEqual([parseTimeMs('07:10')]);
  });

  test("does not add the time after midnight to yesterday's total", () => {
    expect(listGoalTimes([['23:50', START]], 80 * 60)).toEqual([]);
  });

  test('is planned for both dates of a block that spans midnight', () => {
    expect(listGoalTimes([['23:50', START]], 7 * 60, { dailyGoalMin: 15 })).toEqual([
      parseTimeMs('23:55'),
      parseTimeMs('00:12', '2027-01-14'),
    ]);
  });

  test('is planned for the new date although it was delivered before midnight', () => {
    const inputs = { dailyGoalMin: 15, deliveredIds: [`goalNear/${TODAY}`] };
    expect(listGoalTimes([['23:50', START]], 7 * 60, inputs)).toEqual([
      parseTimeMs('00:12', '2027-01-14'),
    ]);
  });
});

describe('motivational messages', () => {
  function planMessages(nowMs, timeZone = ISTANBUL, language = 'en') {
    return planAfter([], {
      nowMs,
      timeZone,
      settings: { hasMotivationalMessages: true, language },
    });
  }

  test.each([
    ['Europe/Berlin', '2027-03-28T00:30Z', '2027-03-28'],
    ['Europe/Berlin', '2027-03-25T00:30Z', '2027-03-25'],
    ['America/Santiago', '2026-09-03T12:00Z', '2026-09-03'],
    ['Asia/Kathmandu', '2027-01-12T20:00Z', '2027-01-13'],
  ])('fall once a day at 14:00 in %s from %s', (timeZone, now, firstDate) => {
    const wallClocks = planMessages(Date.parse(now), timeZone).map(({ trigger }) =>
      getWallClock(trigger.timeMs, timeZone),
    );
    expect(wallClocks).toEqual(
      Array.from({ length: 7 }, (_, dayIndex) => ({
        localDate: addDays(firstDate, dayIndex),
        hour: 14,
        minute: 0,
        second: 0,
      })),
    );
  });

  test('start tomorrow when they are turned on in the evening', () => {
    expect(planMessages(parseTimeMs('23:00'))[0].trigger.timeMs).toBe(
      parseTimeMs('14:00', '2027-01-14'),
    );
  });

  test.each(['en', 'tr'])('repeat no text within 14 days in %s', (language) => {
    const alerts = [TODAY, addDays(TODAY, 7)].flatMap((localDate) =>
      planMessages(parseTimeMs('10:00', localDate), ISTANBUL, language),
    );
    const texts = alerts.map(({ body }) => body);
    expect(new Set(texts).size).toBe(14);
    expect(texts).toContain(getLocalization(language).t('alerts.motivation14'));
  });
});
