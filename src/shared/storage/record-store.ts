import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/shared/adapters/types';

import { createWriteQueue, type WriteQueue } from './write-queue';

/** A stored format. A record is the JSON `{"version": …, "value": …}`. */
export interface RecordFormat<Value> {
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

export interface StorageStatus {
  hasWriteFailure: boolean;
  /** A record failed validation and was moved under `backup/`. */
  hasDamagedRecord: boolean;
}

/** Reads come from memory. Writes reach the device in call order. */
export interface RecordStore {
  status: StoreApi<StorageStatus>;
  listNames(namePrefix: string): string[];
  /** Returns undefined for a missing record, and for an invalid one, which it sets aside. */
  read<Value>(name: string, format: RecordFormat<Value>): Value | undefined;
  /** Does nothing when the stored value is equal. */
  write<Value>(name: string, format: RecordFormat<Value>, value: Value): void;
  remove(name: string): void;
  /** Removes every record, backups included. */
  clear(): void;
  /** Resolves when every write is stored, or when one has failed. */
  flush(): Promise<void>;
  /**
   * Ignores later writes, and returns a store with the same records. Queued writes are still
   * retried, whereas `close` drops them.
   */
  handOver(): RecordStore;
  close(): void;
}

/** Loads every record under `keyPrefix`. Rejects when the device's storage is unreadable. */
export async function openRecordStore(
  { storage, createUuid }: Pick<Adapters, 'storage' | 'createUuid'>,
  keyPrefix: string,
): Promise<RecordStore> {
  const items = await storage.getItemsByPrefix(keyPrefix);
  const jsonByName = new Map(items.map(([key, json]) => [key.slice(keyPrefix.length), json]));
  const status = createStore<StorageStatus>(() => ({
    hasWriteFailure: false,
    hasDamagedRecord: false,
  }));
  const queue = createWriteQueue((hasWriteFailure) => status.setState({ hasWriteFailure }));
  return createRecordStore({ storage, createUuid, keyPrefix, jsonByName, status, queue });
}

/** What a store shares with the one that it hands over to. */
interface LoadedRecords extends Pick<Adapters, 'storage' | 'createUuid'> {
  keyPrefix: string;
  jsonByName: Map<string, string>;
  status: StoreApi<StorageStatus>;
  queue: WriteQueue;
}

function createRecordStore(loadedRecords: LoadedRecords): RecordStore {
  const { storage, createUuid, keyPrefix, jsonByName, status, queue } = loadedRecords;
  let isHandedOver = false;

  function writeJson(name: string, json: string): void {
    if (isHandedOver || jsonByName.get(name) === json) return;
    jsonByName.set(name, json);
    queue.add(() => storage.setItem(keyPrefix + name, json));
  }

  function removeNames(names: string[]): void {
    if (isHandedOver) return;
    const keys = names.filter((name) => jsonByName.delete(name)).map((name) => keyPrefix + name);
    if (keys.length > 0) queue.add(() => storage.removeItems(keys));
  }

  return {
    status,
    listNames: (namePrefix) => [...jsonByName.keys()].filter((name) => name.startsWith(namePrefix)),
    read(name, { version, schema }) {
      const json = jsonByName.get(name);
      if (json === undefined) return undefined;
      const recordSchema = v.object({ version: v.literal(version), value: schema });
      const result = v.safeParse(v.pipe(v.string(), v.parseJson(), recordSchema), json);
      if (result.success) return result.output.value;
      writeJson(`backup/${name}/${createUuid()}`, json);
      removeNames([name]);
      status.setState({ hasDamagedRecord: true });
      return undefined;
    },
    write: (name, { version }, value) => writeJson(name, JSON.stringify({ version, value })),
    remove: (name) => removeNames([name]),
    clear: () => removeNames([...jsonByName.keys()]),
    flush: queue.flush,
    handOver() {
      isHandedOver = true;
      return createRecordStore(loadedRecords);
    },
    close: queue.close,
  };
}
