import { measureUnionSec, splitByLocalDate } from './interval';
import { addDays, getMonthStart, getWeekdayIndex } from './local-date';
import { getWallClock } from './wall-clock';

function toSec(timestamp) {
  return Date.parse(timestamp) / 1000;
}

test('a second that two intervals cover counts once', () => {
  const intervals = [
    { startSec: 600, endSec: 2100 },
    { startSec: 0, endSec: 1500 },
    { startSec: 100, endSec: 200 },
  ];
  expect(measureUnionSec(intervals)).toBe(2100);
});

test.each([
  ['America/Santiago', '2026-09-06T04:00Z'],
  ['Asia/Beirut', '2026-03-28T22:00Z'],
  ['Africa/Cairo', '2026-04-23T22:00Z'],
  ['Asia/Kathmandu', '2027-01-13T18:15Z'],
])('the date in %s changes at %s', (timeZone, boundary) => {
  const boundarySec = toSec(boundary);
  const interval = { startSec: boundarySec - 600, endSec: boundarySec + 900 };
  expect([...splitByLocalDate([interval], timeZone).values()]).toEqual([
    [{ startSec: interval.startSec, endSec: boundarySec }],
    [{ startSec: boundarySec, endSec: interval.endSec }],
  ]);
});

test('an interval that ends at midnight stays on one date', () => {
  const interval = { startSec: toSec('2027-01-13T20:35Z'), endSec: toSec('2027-01-13T21:00Z') };
  expect([...splitByLocalDate([interval], 'Europe/Istanbul').keys()]).toEqual(['2027-01-13']);
});

test('the wall clock shows midnight as hour 0', () => {
  expect(getWallClock(Date.parse('2027-01-13T21:00Z'), 'Europe/Istanbul')).toEqual({
    localDate: '2027-01-14',
    hour: 0,
    minute: 0,
    second: 0,
  });
});

test('date arithmetic crosses leap days and years', () => {
  expect([addDays('2028-02-28', 1), getMonthStart('2027-01-31', -1)]).toEqual([
    '2028-02-29',
    '2026-12-01',
  ]);
});

test('the week starts on Monday', () => {
  expect(['2027-01-11', '2027-01-17'].map(getWeekdayIndex)).toEqual([0, 6]);
});
