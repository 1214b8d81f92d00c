import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/shared/adapters/types';
import { toApiFailure, type Api, type ApiFailure } from '@/shared/api';
import { getBackoffMs } from '@/shared/backoff';
import { createEmitter } from '@/shared/emitter';
import type { RecordStore } from '@/shared/storage';

import { sendCommand, type Command, type CommandOf, type ResponseOf } from './command';
import { readEntries, removeEntry, writeEntry, type OutboxEntry } from './entry';
import { selectNextEntry } from './select-next-entry';

const MAX_CONCURRENT_REQUESTS = 4;
/** A pass ends after this many failures, so an outage costs few requests however long the queue. */
const MAX_FAILURES_PER_PASS = 4;

export interface OutboxState {
  entries: OutboxEntry[];
  isSending: boolean;
  /** Why entries are still pending after the last pass. */
  failure: ApiFailure | null;
  /** Uploaded sessions that had to wait for a connection, since `clearSavedOfflineCount`. */
  savedOfflineCount: number;
}

export interface Acknowledgement<Type extends Command['type']> {
  entryId: string;
  command: CommandOf<Type>;
  response: ResponseOf<Type>;
}

interface UntypedAcknowledgement {
  entryId: string;
  command: Command;
  response: unknown;
}

function hasCommandType<Type extends Command['type']>(
  acknowledgement: UntypedAcknowledgement,
  types: Type[],
): acknowledgement is Acknowledgement<Type> {
  return types.some((type) => type === acknowledgement.command.type);
}

interface OutboxDependencies {
  records: RecordStore;
  api: Api;
  createUuid(): string;
}

/** The persisted queue that every write passes through. It sends in passes, with backoff between. */
export class Outbox {
  readonly store;
  private readonly acknowledgements = createEmitter<UntypedAcknowledgement>();
  private readonly inFlightIds = new Set<string>();
  private readonly passFailures = new Map<string, ApiFailure>();
  private readonly failureCounts = new Map<string, number>();
  private failedPassCount = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;

  constructor(private readonly dependencies: OutboxDependencies) {
    this.store = createStore<OutboxState>(() => ({
      entries: readEntries(dependencies.records),
      isSending: false,
      failure: null,
      savedOfflineCount: 0,
    }));
  }

  getEntries(): OutboxEntry[] {
    return this.store.getState().entries;
  }

  start(): void {
    this.isStarted = true;
    this.sendPending();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.retryTimeout);
    this.store.setState({ isSending: false });
  }

  /** Adds `command` and returns its entry's id. An `id` that is already queued adds nothing. */
  enqueue(command: Command, id = this.dependencies.createUuid()): string {
    const entries = this.getEntries();
    if (entries.some((entry) => entry.id === id)) return id;
    const sequence = (entries.at(-1)?.sequence ?? 0) + 1;
    const entry = { id, sequence, command, hasWaitedForConnection: false, refusal: null };
    writeEntry(this.dependencies.records, entry);
    this.store.setState({ entries: [...entries, entry] });
    this.sendPending();
    return id;
  }

  /** Starts a pass now, without waiting for the backoff. */
  sendPending(): void {
    clearTimeout(this.retryTimeout);
    this.passFailures.clear();
    this.continuePass();
  }

  retryRefused(entryId: string): void {
    this.updateEntries((entry) => entry.id === entryId, { refusal: null });
    this.sendPending();
  }

  discard(entryId: string): void {
    removeEntry(this.dependencies.records, entryId);
    this.failureCounts.delete(entryId);
    this.store.setState({ entries: this.getEntries().filter((entry) => entry.id !== entryId) });
  }

  clearSavedOfflineCount(): void {
    this.store.setState({ savedOfflineCount: 0 });
  }

  /** Resolves when the current pass has ended, whatever its outcome. */
  waitUntilIdle(): Promise<void> {
    if (!this.store.getState().isSending) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe(({ isSending }) => {
        if (isSending) return;
        unsubscribe();
        resolve();
      });
    });
  }

  /** Resolves when the current pass has ended, with the entry unless it was acknowledged. */
  async waitForAttempt(entryId: string): Promise<OutboxEntry | undefined> {
    await this.waitUntilIdle();
    return this.getEntries().find(({ id }) => id === entryId);
  }

  /** `listener` runs before the entry is removed, so what it writes is stored first. */
  onAcknowledged<Type extends Command['type']>(
    types: Type[],
    listener: (acknowledgement: Acknowledgement<Type>) => void,
  ): Unsubscribe {
    return this.acknowledgements.subscribe((acknowledgement) => {
      if (hasCommandType(acknowledgement, types)) listener(acknowledgement);
    });
  }

  private continuePass(): void {
    if (!this.isStarted) return;
    while (
      this.inFlightIds.size < MAX_CONCURRENT_REQUESTS &&
      this.passFailures.size < MAX_FAILURES_PER_PASS
    ) {
      const busyIds = new Set([...this.inFlightIds, ...this.passFailures.keys()]);
      const entry = selectNextEntry(this.getEntries(), busyIds, this.failureCounts);
      if (!entry) break;
      void this.sendEntry(entry);
    }
    if (this.inFlightIds.size === 0) this.endPass();
    else if (!this.store.getState().isSending) this.store.setState({ isSending: true });
  }

  private endPass(): void {
    const failure = [...this.passFailures.values()].at(-1) ?? null;
    this.failedPassCount = failure ? this.failedPassCount + 1 : 0;
    if (failure) {
      const retryAfterMs = (failure.retryAfterSec ?? 0) * 1000;
      const delayMs = Math.max(getBackoffMs(this.failedPassCount), retryAfterMs);
      this.retryTimeout = setTimeout(() => this.sendPending(), delayMs);
    }
    this.store.setState({ isSending: false, failure });
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const { records, api } = this.dependencies;
    this.inFlightIds.add(entry.id);
    await records.flush();
    try {
      const response = await sendCommand(api, entry.command);
      if (this.isStarted) this.acknowledge(entry, response);
    } catch (error) {
      if (this.isStarted) this.recordFailure(entry, toApiFailure(error));
    }
    this.inFlightIds.delete(entry.id);
    this.continuePass();
  }

  private acknowledge({ id, command }: OutboxEntry, response: unknown): void {
    if (this.getEntries().some((entry) => entry.id === id && entry.hasWaitedForConnection)) {
      this.store.setState((state) => ({ savedOfflineCount: state.savedOfflineCount + 1 }));
    }
    this.acknowledgements.emit({ entryId: id, command, response });
    this.discard(id);
  }

  private recordFailure({ id }: OutboxEntry, failure: ApiFailure): void {
    if (failure.kind === 'refused') {
      const { code, message } = failure;
      this.updateEntries((entry) => entry.id === id, { refusal: { code, message } });
      return;
    }
    this.passFailures.set(id, failure);
    this.failureCounts.set(id, (this.failureCounts.get(id) ?? 0) + 1);
    if (failure.kind === 'unreachable') {
      this.updateEntries(
        (entry) => entry.command.type === 'createSession' && !entry.hasWaitedForConnection,
        { hasWaitedForConnection: true },
      );
    }
  }

  private updateEntries(
    shouldUpdate: (entry: OutboxEntry) => boolean,
    changes: Partial<OutboxEntry>,
  ): void {
    if (!this.getEntries().some(shouldUpdate)) return;
    const entries = this.getEntries().map((entry) => {
      if (!shouldUpdate(entry)) return entry;
      const updatedEntry = { ...entry, ...changes };
      writeEntry(this.dependencies.records, updatedEntry);
      return updatedEntry;
    });
    this.store.setState({ entries });
  }
}
