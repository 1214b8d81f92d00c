/** @jest-environment ./dev/testing/system-zone-environment.js */
import { getLocalization } from '@/shared/i18n';

import { measureUnionSec, splitByLocalDate } from './interval';
import { getWallClock } from './wall-clock';

describe.each([
  ['UTC', 0],
  ['America/Nuuk', 120],
  ['America/Santiago', 180],
  ['Pacific/Kiritimati', -840],
])('under the system zone %s', (systemZone, januaryOffsetMin) => {
  beforeEach(() => {
    globalThis.setSystemTimeZone(systemZone);
    expect(new Date('2027-01-13').getTimezoneOffset()).toBe(januaryOffsetMin);
  });

  test("a block across Santiago's skipped midnight gives 600 s and 900 s", () => {
    const startSec = Date.parse('2026-09-06T03:50Z') / 1000;
    const pieces = splitByLocalDate([{ startSec, endSec: startSec + 1500 }], 'America/Santiago');
    expect([...pieces].map(([date, intervals]) => [date, measureUnionSec(intervals)])).toEqual([
      ['2026-09-05', 600],
      ['2026-09-06', 900],
    ]);
  });

  test("Istanbul's clock is right during Nuuk's daylight-saving gap", () => {
    expect(getWallClock(Date.parse('2026-03-28T23:30+03:00'), 'Europe/Istanbul')).toMatchObject({
      localDate: '2026-03-28',
      hour: 23,
    });
  });

  test('a local date is formatted as the same date', () => {
    expect(getLocalization('tr').formatDate('2026-09-06', 'full')).toBe('6 Eylül 2026');
  });
});
