import { getBackoffMs } from '@/shared/backoff';

export interface WriteQueue {
  add(write: () => Promise<void>): void;
  /** Resolves when every queued write is stored, or when one has failed. It never rejects. */
  flush(): Promise<void>;
  /** Drops the queued writes and ignores later ones. */
  close(): void;
}

/**
 * Runs storage writes one at a time, in order. A failed write is retried and never overtaken, so
 * after a kill the storage holds a prefix of the writes.
 */
export function createWriteQueue(onFailureChange: (hasFailure: boolean) => void): WriteQueue {
  const writes: (() => Promise<void>)[] = [];
  let activeRun: Promise<void> | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  async function runWrites(): Promise<void> {
    clearTimeout(retryTimeout);
    try {
      for (let write = writes[0]; write; write = writes[0]) {
        await write();
        writes.shift();
      }
      failureCount = 0;
    } catch {
      failureCount += 1;
      if (!isClosed) retryTimeout = setTimeout(() => void flush(), getBackoffMs(failureCount));
    }
    activeRun = undefined;
    onFailureChange(failureCount > 0);
  }

  function flush(): Promise<void> {
    if (writes.length > 0) activeRun ??= runWrites();
    return activeRun ?? Promise.resolve();
  }

  return {
    add(write) {
      if (isClosed) return;
      writes.push(async () => write());
      void flush();
    },
    flush,
    close() {
      isClosed = true;
      writes.length = 0;
      clearTimeout(retryTimeout);
    },
  };
}
