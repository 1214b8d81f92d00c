import * as v from 'valibot';

import type { RecordFormat, RecordStore } from '@/shared/storage';

import { commandSchema, type Command } from './command';

const entrySchema = v.object({
  id: v.string(),
  sequence: v.number(),
  command: commandSchema,
  hasWaitedForConnection: v.boolean(),
  /** Set by a 4xx. A refused entry is not sent again until the user retries it. */
  refusal: v.nullable(v.object({ code: v.string(), message: v.string() })),
});

export type OutboxEntry = v.InferOutput<typeof entrySchema>;

const ENTRY_FORMAT: RecordFormat<OutboxEntry> = { version: 1, schema: entrySchema };
const NAME_PREFIX = 'outbox/';

export function readEntries(records: RecordStore): OutboxEntry[] {
  return records
    .listNames(NAME_PREFIX)
    .flatMap((name) => records.read(name, ENTRY_FORMAT) ?? [])
    .sort((a, b) => a.sequence - b.sequence);
}

export function writeEntry(records: RecordStore, entry: OutboxEntry): void {
  records.write(NAME_PREFIX + entry.id, ENTRY_FORMAT, entry);
}

export function removeEntry(records: RecordStore, entryId: string): void {
  records.remove(NAME_PREFIX + entryId);
}

/** The commands that are waiting for the server, in order, without the refused ones. */
export function getPendingCommands(entries: OutboxEntry[]): Command[] {
  return entries.filter((entry) => !entry.refusal).map((entry) => entry.command);
}
