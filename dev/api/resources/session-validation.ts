import * as v from 'valibot';

import type { Session } from '@/shared/api/types';

import { parseInput, Refusal } from '../http';
import * as schemas from '../schemas';

const HOUR_MS = 3_600_000;
const MAX_CLOCK_LEAD_MS = 5 * 60_000;
const EARLIEST_START_MS = Date.UTC(2020, 0, 1);

const intervalSchema = v.object({
  startedAt: schemas.timestampSchema,
  endedAt: schemas.timestampSchema,
});
const uploadSchema = v.object({
  ...intervalSchema.entries,
  id: schemas.uuidSchema,
  mode: v.picklist(['pomodoro', 'custom']),
  presetId: v.nullish(schemas.uuidSchema, null),
  presetName: v.nullish(schemas.createNameSchema(1, 40), null),
  focusSec: schemas.createIntegerSchema(1, 10_800),
  localDate: schemas.localDateSchema,
  source: v.picklist(['live', 'recovered', 'offline']),
  timeZone: v.optional(schemas.timeZoneSchema),
  intervals: v.optional(v.pipe(v.array(intervalSchema), v.maxLength(1000))),
});

export function parseSession(body: unknown, defaultTimeZone: string): Session {
  const { timeZone = defaultTimeZone, intervals = [], ...upload } = parseInput(uploadSchema, body);
  if (intervals.length === 0) {
    const endedAt = new Date(Date.parse(upload.startedAt) + upload.focusSec * 1000).toISOString();
    intervals.push({ startedAt: upload.startedAt, endedAt });
  }
  return { ...upload, timeZone, intervals };
}

function hasConsistentIntervals({ startedAt, endedAt, focusSec, intervals }: Session): boolean {
  let previousEndMs = Date.parse(startedAt);
  let totalMs = 0;
  for (const interval of intervals) {
    const startMs = Date.parse(interval.startedAt);
    const endMs = Date.parse(interval.endedAt);
    if (startMs < previousEndMs || endMs <= startMs) return false;
    previousEndMs = endMs;
    totalMs += endMs - startMs;
  }
  return previousEndMs <= Date.parse(endedAt) && Math.abs(totalMs - focusSec * 1000) <= 1000;
}

export function validateSession(session: Session, nowMs: number): void {
  const startMs = Date.parse(session.startedAt);
  const endMs = Date.parse(session.endedAt);
  const sinceUtcMidnightMs = startMs - Date.parse(session.localDate);

  if (startMs < EARLIEST_START_MS) throw new Refusal('invalid_session', 'startedAt');
  if (session.focusSec * 1000 > endMs - startMs) throw new Refusal('invalid_session', 'focusSec');
  // The date must be that of `startedAt` at some UTC offset from -12 to +14 hours.
  if (sinceUtcMidnightMs < -14 * HOUR_MS || sinceUtcMidnightMs >= 36 * HOUR_MS) {
    throw new Refusal('invalid_session', 'localDate');
  }
  if (!hasConsistentIntervals(session)) throw new Refusal('invalid_session', 'intervals');
  if (endMs > nowMs + MAX_CLOCK_LEAD_MS) throw new Refusal('clock_ahead', 'endedAt');
}
