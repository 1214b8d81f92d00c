import { getLocalDate } from '@/shared/time';

import { countBestStreak, countCurrentStreak } from './streak';

function createTotals(...dates: string[]) {
  return Object.fromEntries(dates.map((localDate) => [localDate, 1500]));
}

describe('countCurrentStreak', () => {
  test('includes today once it has focus time', () => {
    const totals = createTotals('2027-01-11', '2027-01-12', '2027-01-13');

    expect(countCurrentStreak(totals, '2027-01-13')).toBe(3);
  });

  test('counts through yesterday while today is empty', () => {
    expect(countCurrentStreak(createTotals('2027-01-11', '2027-01-12'), '2027-01-13')).toBe(2);
  });

  test('is 0 after a whole day without focus', () => {
    expect(countCurrentStreak(createTotals('2027-01-10', '2027-01-11'), '2027-01-13')).toBe(0);
  });

  test.each([
    [59, 1],
    [60, 3],
  ])('with %i s yesterday, is %i', (focusSec, expectedStreak) => {
    const totals = { ...createTotals('2027-01-11', '2027-01-13'), '2027-01-12': focusSec };

    expect(countCurrentStreak(totals, '2027-01-13')).toBe(expectedStreak);
  });

  test('continues across the 23-hour day on which Berlin moves its clocks forward', () => {
    const startTimes = [
      '2027-03-27T23:30+01:00',
      '2027-03-28T01:50+01:00',
      '2027-03-29T00:10+02:00',
    ];
    const dates = startTimes.map((time) => getLocalDate(Date.parse(time), 'Europe/Berlin'));

    expect(countCurrentStreak(createTotals(...dates), '2027-03-29')).toBe(3);
  });

  test.each([
    ['the new year', '2026-12-30', '2026-12-31', '2027-01-01'],
    ['a leap day', '2028-02-28', '2028-02-29', '2028-03-01'],
  ])('continues across %s', (_, ...dates) => {
    expect(countCurrentStreak(createTotals(...dates), dates[2])).toBe(3);
  });
});

describe('countBestStreak', () => {
  test('is 0 for an empty history', () => {
    expect(countBestStreak({})).toBe(0);
  });

  test('finds the longest run in any key order', () => {
    const totals = createTotals(
      '2027-01-13',
      '2026-05-02',
      '2026-05-03',
      '2027-01-12',
      '2026-05-01',
    );

    expect(countBestStreak(totals)).toBe(3);
  });

  test('is broken by a day under one minute', () => {
    const totals = { ...createTotals('2027-01-11', '2027-01-13'), '2027-01-12': 59 };

    expect(countBestStreak(totals)).toBe(1);
  });
});
