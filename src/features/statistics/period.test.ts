import { getPeriodRange, listDates, selectRefreshPeriod, shiftRange } from './period';

test.each([
  ['day', '2027-01-13', '2027-01-13', '2027-01-14'],
  ['week', '2027-01-11', '2027-01-11', '2027-01-18'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-04'],
  ['month', '2027-12-31', '2027-12-01', '2028-01-01'],
  ['year', '2027-06-15', '2027-01-01', '2028-01-01'],
  ['fiveYears', '2027-01-13', '2023-01-01', '2028-01-01'],
] as const)('the %s of %s runs from %s until %s', (period, localDate, start, end) => {
  expect(getPeriodRange(period, localDate)).toEqual({ period, start, end });
});

test.each([
  ['day', '2027-03-30', '2027-03-31'],
  ['week', '2027-03-22', '2027-03-29'],
  ['month', '2027-02-01', '2027-03-01'],
  ['year', '2026-01-01', '2027-01-01'],
  ['fiveYears', '2018-01-01', '2023-01-01'],
] as const)('the %s before that of 2027-03-31 runs from %s until %s', (period, start, end) => {
  expect(shiftRange(getPeriodRange(period, '2027-03-31'), -1)).toEqual({ period, start, end });
});

test('a leap February has 29 dates', () => {
  expect(listDates(getPeriodRange('month', '2028-02-10'))).toHaveLength(29);
});

test.each([
  ['2027-01-12', 'day'],
  ['2027-01-11', 'week'],
  ['2027-01-04', 'week'],
  ['2027-01-03', 'month'],
  ['2026-12-01', 'month'],
  ['2026-11-30', 'year'],
  ['2026-01-01', 'year'],
  ['2025-12-31', 'fiveYears'],
  ['2013-01-01', 'fiveYears'],
])('on 2027-01-13, a view from %s refreshes %s', (earliestDate, expectedPeriod) => {
  expect(selectRefreshPeriod(earliestDate, '2027-01-13')).toBe(expectedPeriod);
});
