import { getEntityKey } from './command';
import type { OutboxEntry } from './entry';

/**
 * Chooses the entry to send next: the oldest pending one of its entity that is not in `busyIds`.
 * Entries with fewer failures go first, so one that always fails cannot starve the others; among
 * equals, sessions go first.
 */
export function selectNextEntry(
  entries: OutboxEntry[],
  busyIds: Set<string>,
  failureCounts: Map<string, number>,
): OutboxEntry | undefined {
  const seenEntityKeys = new Set<string>();
  let best: { entry: OutboxEntry; priority: number } | undefined;
  for (const entry of entries) {
    const entityKey = getEntityKey(entry.command);
    if (entry.refusal || seenEntityKeys.has(entityKey)) continue;
    seenEntityKeys.add(entityKey);
    if (busyIds.has(entry.id)) continue;
    const isSession = entry.command.type === 'createSession';
    const priority = (failureCounts.get(entry.id) ?? 0) * 2 + (isSession ? 0 : 1);
    if (priority === 0) return entry;
    if (!best || priority < best.priority) best = { entry, priority };
  }
  return best?.entry;
}
