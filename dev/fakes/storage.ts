import type { KeyValueStorage, TokenStorage } from '@/shared/adapters/types';

export type StorageWrite =
  { type: 'set'; key: string; value: string } | { type: 'remove'; keys: string[] };
export type StorageOperation = StorageWrite | { type: 'read'; keyPrefix: string };

/** Runs before an operation takes effect. It throws to fail the operation, or awaits to delay it. */
export type StorageInterceptor = (operation: StorageOperation) => Promise<void> | undefined;

export interface FakeStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** The writes that took effect, oldest first. */
  readonly writeLog: StorageWrite[];
  setInterceptor(interceptor: StorageInterceptor | null): void;
}

export interface FakeTokenStorage extends TokenStorage {
  setReadable(isReadable: boolean): void;
}

/** Passing the `items` of an earlier storage reopens it. */
export function createFakeStorage(items = new Map<string, string>()): FakeStorage {
  const writeLog: StorageWrite[] = [];
  let intercept: StorageInterceptor | null = null;

  return {
    items,
    writeLog,
    setInterceptor(interceptor) {
      intercept = interceptor;
    },
    async getItemsByPrefix(keyPrefix) {
      await intercept?.({ type: 'read', keyPrefix });
      return [...items].filter(([key]) => key.startsWith(keyPrefix));
    },
    async setItem(key, value) {
      const write = { type: 'set', key, value } as const;
      await intercept?.(write);
      items.set(key, value);
      writeLog.push(write);
    },
    async removeItems(keys) {
      const write = { type: 'remove', keys } as const;
      await intercept?.(write);
      keys.forEach((key) => items.delete(key));
      writeLog.push(write);
    },
  };
}

export function createFakeTokenStorage(initialToken: string | null = null): FakeTokenStorage {
  let storedToken = initialToken;
  let isStoreReadable = true;

  return {
    async getToken() {
      if (!isStoreReadable) throw new Error('The token storage is unreadable.');
      return storedToken;
    },
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
    setReadable(isReadable) {
      isStoreReadable = isReadable;
    },
  };
}
