import { getPeriodRange } from './period';
import { findEarliestDate, summarizePeriod } from './summary';

const WEDNESDAY = '2027-01-13';
const GOAL_SEC = 7200;

function summarizeWeek(totals: Record<string, number>, localDate = WEDNESDAY) {
  return summarizePeriod(totals, getPeriodRange('week', localDate), WEDNESDAY, GOAL_SEC);
}

test('the average divides by the days elapsed, empty days and today included', () => {
  const summary = summarizeWeek({ '2027-01-11': 120 * 60, '2027-01-13': 60 * 60 });

  expect(summary).toMatchObject({ totalSec: 180 * 60, averagePerDaySec: 60 * 60 });
});

test('the average of a past period divides by its full length', () => {
  expect(summarizeWeek({ '2027-01-04': 7000 }, '2027-01-04').averagePerDaySec).toBe(1000);
});

test('there is no change from an empty previous period', () => {
  expect(summarizeWeek({ '2027-01-11': 7200 }).changePercent).toBeNull();
});

test.each([
  [36_000, 43_200, 20],
  [3000, 4000, 33],
  [3000, 1000, -67],
  [3000, 3000, 0],
  [3000, 0, -100],
])('from %i s last Sunday to %i s this week is %i percent', (previousSec, currentSec, percent) => {
  const summary = summarizeWeek({ '2027-01-10': previousSec, '2027-01-11': currentSec });

  expect(summary.changePercent).toBe(percent);
});

test('a day reaches the goal at exactly the goal', () => {
  const summary = summarizeWeek({ '2027-01-11': GOAL_SEC, '2027-01-12': GOAL_SEC - 1 });

  expect(summary.goalDayCount).toBe(1);
});

test('a day is active from one minute', () => {
  expect(summarizeWeek({ '2027-01-11': 60, '2027-01-12': 59 }).activeDayCount).toBe(1);
});

test('time logged on a later date in another zone is in the total', () => {
  expect(summarizeWeek({ '2027-01-14': 1500 }).totalSec).toBe(1500);
});

test('the earliest date does not depend on key order', () => {
  expect(findEarliestDate({ '2027-01-11': 60, '2024-05-01': 60, '2026-02-03': 60 })).toBe(
    '2024-05-01',
  );
});
