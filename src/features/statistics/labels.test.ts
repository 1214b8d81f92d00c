import { getLocalization } from '@/shared/i18n';

import { createBarLabels, formatCompactDuration, formatRangeTitle } from './labels';
import { getPeriodRange } from './period';

test.each([
  ['day', '2027-01-13', 'Today', 'Bugün'],
  ['day', '2027-01-12', 'Yesterday', 'Dün'],
  ['day', '2027-01-11', 'Monday, Jan 11', '11 Ocak Pazartesi'],
  ['day', '2026-12-31', 'December 31, 2026', '31 Aralık 2026'],
  ['week', '2027-01-13', 'Jan 11 – 17', '11 – 17 Oca'],
  ['week', '2027-01-01', 'Dec 28 – Jan 3', '28 Ara – 3 Oca'],
  ['week', '2026-12-09', 'Dec 7 – 13, 2026', '7 – 13 Ara 2026'],
  ['month', '2027-01-13', 'January 2027', 'Ocak 2027'],
  ['year', '2027-01-13', '2027', '2027'],
  ['fiveYears', '2027-01-13', '2023 – 2027', '2023 – 2027'],
] as const)('on 2027-01-13, the %s of %s is titled "%s" and "%s"', (period, date, en, tr) => {
  const range = getPeriodRange(period, date);

  expect(formatRangeTitle(range, '2027-01-13', getLocalization('en'))).toBe(en);
  expect(formatRangeTitle(range, '2027-01-13', getLocalization('tr'))).toBe(tr);
});

test.each([
  ['day', 0, '0 min'],
  ['day', 30, '30 s'],
  ['week', 12_000, '200 min'],
  ['year', 1500, '25 min'],
  ['year', 12_600, '3.5 h'],
] as const)('a %s bar of %i s reads "%s"', (period, focusSec, expectedValue) => {
  const bucket = { localDate: '2027-01-13', focusSec };

  expect(createBarLabels(period, bucket, 0, getLocalization('en')).value).toBe(expectedValue);
});

test.each([
  [0, '0 min'],
  [1500, '25 min'],
  [5400, '1h 30m'],
  [7200, '2h'],
  [7259, '2h'],
  [7260, '2h 01m'],
])('the compact duration of %i s is "%s"', (durationSec, expectedText) => {
  expect(formatCompactDuration(durationSec, getLocalization('en'))).toBe(expectedText);
});
