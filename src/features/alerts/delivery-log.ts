import * as v from 'valibot';

import type { LocalAlert } from '@/shared/adapters';
import type { RecordFormat, RecordStore } from '@/shared/storage';

import { isOncePerDate } from './alert-content';

interface LogEntry {
  id: string;
  timeMs: number;
}

const RECORD_NAME = 'alertDeliveries';
const RECORD_FORMAT: RecordFormat<LogEntry[]> = {
  version: 1,
  schema: v.array(v.object({ id: v.string(), timeMs: v.number() })),
};
/** Longer than one date lasts across all time zones. */
const RETENTION_MS = 3 * 86_400_000;

// The system does not tell a closed app about a delivery. So the log holds the trigger time of each
// scheduled once-per-date alert, and an entry that is still there at that time counts as delivered.

function listDeliveredEntries(records: RecordStore, nowMs: number): LogEntry[] {
  const entries = records.read(RECORD_NAME, RECORD_FORMAT) ?? [];
  return entries.filter(({ timeMs }) => timeMs <= nowMs && timeMs > nowMs - RETENTION_MS);
}

export function listDeliveredIds(records: RecordStore, nowMs: number): string[] {
  return listDeliveredEntries(records, nowMs).map(({ id }) => id);
}

/** Replaces the log's future entries with those of `alerts`. */
export function logScheduledAlerts(
  records: RecordStore,
  alerts: LocalAlert[],
  nowMs: number,
): void {
  const scheduledEntries = alerts
    .filter(isOncePerDate)
    .flatMap(({ id, trigger }) => (trigger.type === 'date' ? { id, timeMs: trigger.timeMs } : []));
  const entries = [...listDeliveredEntries(records, nowMs), ...scheduledEntries];
  records.write(RECORD_NAME, RECORD_FORMAT, entries);
}
