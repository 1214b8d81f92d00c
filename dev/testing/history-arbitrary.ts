import fc from 'fast-check';

import type { SessionFields } from '../api';

const TIME_ZONES = [
  'Europe/Istanbul',
  'Europe/Berlin',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const MAX_FOCUS_SEC = 3 * 3600;
const DAY_SEC = 86_400;

export interface RandomHistory {
  now: string;
  /** The device's zone at `now`. */
  timeZone: string;
  sessions: SessionFields[];
}

const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);

const sessionArbitrary = fc.record({
  // Recent sessions are dense enough to overlap, and old ones reach past the five years.
  ageSec: fc.oneof(...[1, 14, 400, 2200].map((dayCount) => fc.noBias(fc.nat(dayCount * DAY_SEC)))),
  focusSec: fc.noBias(fc.integer({ min: 1, max: MAX_FOCUS_SEC })),
  timeZone: timeZoneArbitrary,
});

/** Finished sessions of mixed zones, seen at some instant of 2027 or 2028. */
export const historyArbitrary: fc.Arbitrary<RandomHistory> = fc
  .record({
    nowOffsetSec: fc.noBias(fc.nat(730 * DAY_SEC)),
    timeZone: timeZoneArbitrary,
    sessions: fc.array(sessionArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
  })
  .map(({ nowOffsetSec, timeZone, sessions }) => {
    const nowMs = Date.parse('2027-01-01T00:00:00Z') + nowOffsetSec * 1000;
    return {
      now: new Date(nowMs).toISOString(),
      timeZone,
      sessions: sessions.map(({ ageSec, ...fields }) => ({
        ...fields,
        startedAt: new Date(nowMs - (ageSec + fields.focusSec) * 1000).toISOString(),
      })),
    };
  });
