import { getPeriodRange } from '@/features/statistics';

import { getShadeLevel, listWeeks, selectInitialDate } from './month-grid';

test.each([
  [0, 0],
  [1, 1],
  [2399, 1],
  [2400, 2],
  [4799, 2],
  [4800, 3],
  [7199, 3],
  [7200, 4],
])('%i s of a 2-hour goal has shade level %i', (focusSec, expectedLevel) => {
  expect(getShadeLevel(focusSec, 7200)).toBe(expectedLevel);
});

test('the first of the month is under its weekday, counted from Monday', () => {
  const [firstWeek] = listWeeks(getPeriodRange('month', '2027-01-13'));

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

test.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
])('the month of %s has %i rows', (localDate, expectedRowCount) => {
  expect(listWeeks(getPeriodRange('month', localDate))).toHaveLength(expectedRowCount);
});

test.each([
  ['the current month opens on today', '2027-01-01', '2027-01-13'],
  ['a past month opens on its last day with focus time', '2026-12-01', '2026-12-20'],
  ['an empty past month opens on its last day', '2026-11-01', '2026-11-30'],
])('%s', (_, monthStart, expectedDate) => {
  const totals = { '2026-12-05': 60, '2026-12-20': 60, '2027-01-02': 60 };
  const month = getPeriodRange('month', monthStart);

  expect(selectInitialDate(month, totals, '2027-01-13')).toBe(expectedDate);
});
