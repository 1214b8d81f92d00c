import { createDateBuckets, createHourBuckets, findBestIndex } from './buckets';
import { getPeriodRange } from './period';

function createSession(timeZone: string, ...intervals: [string, string][]) {
  return { timeZone, intervals: intervals.map(([startedAt, endedAt]) => ({ startedAt, endedAt })) };
}

/** The non-empty hours, in minutes. */
function getMinutesByHour(...sessions: ReturnType<typeof createSession>[]) {
  const buckets = createHourBuckets('2027-01-13', sessions);
  return Object.fromEntries(
    buckets.flatMap(({ focusSec }, hour) => (focusSec > 0 ? [[hour, focusSec / 60]] : [])),
  );
}

describe('createHourBuckets', () => {
  test('gives 24 hours for a day with no sessions', () => {
    expect(createHourBuckets('2027-01-13', [])).toHaveLength(24);
  });

  test('splits a session at the hour', () => {
    const session = createSession('Europe/Istanbul', [
      '2027-01-13T09:50+03:00',
      '2027-01-13T10:15+03:00',
    ]);

    expect(getMinutesByHour(session)).toEqual({ 9: 10, 10: 15 });
  });

  test('leaves a pause out', () => {
    const session = createSession(
      'Europe/Istanbul',
      ['2027-01-13T09:50+03:00', '2027-01-13T09:55+03:00'],
      ['2027-01-13T11:10+03:00', '2027-01-13T11:30+03:00'],
    );

    expect(getMinutesByHour(session)).toEqual({ 9: 5, 11: 20 });
  });

  test('reads each session in its own zone', () => {
    const istanbul = createSession('Europe/Istanbul', ['2027-01-13T05:00Z', '2027-01-13T05:25Z']);
    const london = createSession('Europe/London', ['2027-01-13T15:00Z', '2027-01-13T15:25Z']);

    expect(getMinutesByHour(istanbul, london)).toEqual({ 8: 25, 15: 25 });
  });

  test('counts overlap once, for the session that started first', () => {
    const first = createSession('Europe/Istanbul', ['2027-01-13T07:00Z', '2027-01-13T07:25Z']);
    const second = createSession('Europe/London', ['2027-01-13T07:10Z', '2027-01-13T07:35Z']);

    expect(getMinutesByHour(second, first)).toEqual({ 10: 25, 7: 10 });
  });

  test.each([
    ['Asia/Kolkata', '+05:30'],
    ['Asia/Kathmandu', '+05:45'],
  ])('splits at the local hour in %s', (timeZone, offset) => {
    const session = createSession(timeZone, [
      `2027-01-13T09:20${offset}`,
      `2027-01-13T10:10${offset}`,
    ]);

    expect(getMinutesByHour(session)).toEqual({ 9: 40, 10: 10 });
  });

  test('leaves the hour that Berlin skips empty', () => {
    const session = createSession('Europe/Berlin', [
      '2027-03-28T01:50+01:00',
      '2027-03-28T03:15+02:00',
    ]);

    expect(getMinutesByHour(session)).toEqual({ 1: 10, 3: 15 });
  });

  test('adds both occurrences of the hour that Berlin repeats', () => {
    const session = createSession('Europe/Berlin', [
      '2027-10-31T02:10+02:00',
      '2027-10-31T03:10+01:00',
    ]);

    expect(getMinutesByHour(session)).toEqual({ 2: 110, 3: 10 });
  });

  test('follows a clock change in the middle of an hour', () => {
    const session = createSession('Pacific/Chatham', [
      '2027-09-26T02:30+12:45',
      '2027-09-26T04:10+13:45',
    ]);

    expect(getMinutesByHour(session)).toEqual({ 2: 15, 3: 15, 4: 10 });
  });
});

describe('createDateBuckets', () => {
  const totals = { '2022-12-31': 1, '2023-01-01': 10, '2027-02-01': 100, '2027-02-28': 1000 };

  test.each([
    ['week', [100, 0, 0, 0, 0, 0, 0]],
    ['month', [100, ...Array(26).fill(0), 1000]],
    ['year', [0, 1100, ...Array(10).fill(0)]],
    ['fiveYears', [10, 0, 0, 0, 1100]],
  ] as const)('groups the %s', (period, expectedValues) => {
    const buckets = createDateBuckets(totals, getPeriodRange(period, '2027-02-03'));

    expect(buckets.map((bucket) => bucket.focusSec)).toEqual(expectedValues);
  });
});

test.each([
  [[0, 0], null],
  [[5, 9, 9], 1],
])('the best of %j has the index %p', (values, expectedIndex) => {
  const buckets = values.map((focusSec) => ({ localDate: '2027-01-13', focusSec }));

  expect(findBestIndex(buckets)).toBe(expectedIndex);
});
