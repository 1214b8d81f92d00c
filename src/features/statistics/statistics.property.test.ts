import fc from 'fast-check';

import type { StatsPeriod } from '@/shared/api';
import { getLocalDate } from '@/shared/time';

import { createMemoryApi } from '../../../dev/api';
import { createFakeClock } from '../../../dev/fakes';
import { historyArbitrary, type RandomHistory } from '../../../dev/testing/history-arbitrary';
import { createDateBuckets, createHourBuckets, type Bucket } from './buckets';
import { getPeriodRange, PERIODS, shiftRange } from './period';
import { summarizePeriod } from './summary';

const PARAMETERS = { seed: 20270113, numRuns: 60 };

/** The totals come from the in-memory API, whose union shares no code with the app's. */
function uploadHistory({ now, timeZone, sessions }: RandomHistory) {
  const api = createMemoryApi(createFakeClock(() => Date.parse(now)));
  const user = api.createUser({ timeZone });
  api.addSessions(user, sessions);
  return {
    today: getLocalDate(Date.parse(now), timeZone),
    sessions: api.listSessions(user),
    totals: Object.fromEntries(
      api.listDailyTotals(user).map(({ localDate, focusSec }) => [localDate, focusSec]),
    ),
  };
}

function checkHistories(assertion: (history: ReturnType<typeof uploadHistory>) => void) {
  fc.assert(fc.property(historyArbitrary.map(uploadHistory), assertion), PARAMETERS);
}

function sumBuckets(buckets: Bucket[]) {
  return buckets.reduce((sumSec, bucket) => sumSec + bucket.focusSec, 0);
}

test('the hourly bars of each day sum to its total', () => {
  checkHistories(({ sessions, totals }) => {
    for (const [localDate, totalSec] of Object.entries(totals)) {
      const daySessions = sessions.filter((session) => session.localDate === localDate);
      expect(sumBuckets(createHourBuckets(localDate, daySessions))).toBe(totalSec);
    }
  });
});

test('the bars of each period sum to its total', () => {
  checkHistories(({ totals, today }) => {
    for (const period of PERIODS) {
      const range = getPeriodRange(period, today);
      const { totalSec } = summarizePeriod(totals, range, today, 7200);
      expect(sumBuckets(createDateBuckets(totals, range))).toBe(totalSec);
    }
  });
});

test.each<[StatsPeriod, StatsPeriod]>([
  ['week', 'day'],
  ['month', 'day'],
  ['year', 'month'],
  ['fiveYears', 'year'],
])('each bar of a %s equals the total of its %s', (period, barPeriod) => {
  checkHistories(({ totals, today }) => {
    for (const { localDate, focusSec } of createDateBuckets(
      totals,
      getPeriodRange(period, today),
    )) {
      const barRange = getPeriodRange(barPeriod, localDate);
      expect(summarizePeriod(totals, barRange, barRange.start, 7200).totalSec).toBe(focusSec);
    }
  });
});

test('the compared total is the one that the back arrow shows', () => {
  checkHistories(({ totals, today }) => {
    for (const period of PERIODS) {
      const range = getPeriodRange(period, today);
      const { totalSec } = summarizePeriod(totals, shiftRange(range, -1), today, 7200);
      expect(summarizePeriod(totals, range, today, 7200).previousTotalSec).toBe(totalSec);
    }
  });
});

test('the current and the previous five years hold every second', () => {
  checkHistories(({ totals }) => {
    const range = getPeriodRange('fiveYears', '2029-12-31');
    const { totalSec, previousTotalSec } = summarizePeriod(totals, range, '2029-12-31', 7200);
    expect(totalSec + previousTotalSec).toBe(Object.values(totals).reduce((a, b) => a + b));
  });
});
