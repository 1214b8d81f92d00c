import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { localDateSchema, sessionSchema, type Session } from '@/shared/api';
import type { RecordFormat, RecordStore } from '@/shared/storage';
import type { LocalDate } from '@/shared/time';

import type { TotalsCopy } from './daily-totals';

const TOTALS_RECORD_NAME = 'history/totals';
const DAY_RECORD_PREFIX = 'history/day/';
const MAX_STORED_DAY_COUNT = 31;

const TOTALS_FORMAT: RecordFormat<TotalsCopy> = {
  version: 1,
  schema: v.object({
    totals: v.record(localDateSchema, v.number()),
    acknowledgedEntryId: v.nullable(v.string()),
  }),
};
const DAY_FORMAT: RecordFormat<Session[]> = { version: 1, schema: v.array(sessionSchema) };

export interface HistoryCopyState extends TotalsCopy {
  sessionsByDate: ReadonlyMap<LocalDate, Session[]>;
  /** False until totals are first stored on this device. */
  hasTotals: boolean;
}

/** The device's copy of the server's history: every daily total, and some days' sessions. */
export class HistoryCopy {
  readonly store;

  constructor(private readonly records: RecordStore) {
    const copy = records.read(TOTALS_RECORD_NAME, TOTALS_FORMAT);
    const dayRecordNames = records.listNames(DAY_RECORD_PREFIX).sort();
    this.store = createStore<HistoryCopyState>(() => ({
      totals: copy?.totals ?? {},
      acknowledgedEntryId: copy?.acknowledgedEntryId ?? null,
      hasTotals: copy !== undefined,
      sessionsByDate: new Map(
        dayRecordNames.map((name) => [
          name.slice(DAY_RECORD_PREFIX.length),
          records.read(name, DAY_FORMAT) ?? [],
        ]),
      ),
    }));
  }

  getDaySessions(localDate: LocalDate): Session[] {
    return this.store.getState().sessionsByDate.get(localDate) ?? [];
  }

  saveTotals(copy: TotalsCopy): void {
    this.records.write(TOTALS_RECORD_NAME, TOTALS_FORMAT, copy);
    this.store.setState({ ...copy, hasTotals: true });
  }

  /** Stores a day's sessions, and evicts the least recently stored day other than `today`. */
  saveDaySessions(localDate: LocalDate, sessions: Session[], today: LocalDate): void {
    const sessionsByDate = new Map(this.store.getState().sessionsByDate);
    sessionsByDate.delete(localDate);
    sessionsByDate.set(localDate, sessions);
    this.records.write(DAY_RECORD_PREFIX + localDate, DAY_FORMAT, sessions);
    for (const storedDate of sessionsByDate.keys()) {
      if (sessionsByDate.size <= MAX_STORED_DAY_COUNT) break;
      if (storedDate === today) continue;
      sessionsByDate.delete(storedDate);
      this.records.remove(DAY_RECORD_PREFIX + storedDate);
    }
    this.store.setState({ sessionsByDate });
  }
}
