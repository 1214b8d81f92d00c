import type { KeyValueStorage } from '@/shared/adapters/types';

import type { Backend } from '../../e2e/support/backend';
import type { HistoryModel } from './model/history-model';
import type { Random } from './random';
import type { Scheduler } from './scheduler';

export interface KillPoint {
  /** Counts the storage writes of both devices before healing, from 0. */
  writeIndex: number;
  isAfterEffect: boolean;
}

export interface HistoryOptions {
  seed: number;
  actionCount?: number;
  createBackend(startTimeMs: number): Backend;
  /** One kill in addition to the random ones. */
  killPoint?: KillPoint;
  wrapStorage?(storage: KeyValueStorage): KeyValueStorage;
}

/** Probabilities per storage write or per request. */
export interface FaultRates {
  kill: number;
  failedWrite: number;
  request: number;
}

/** Event counts by name, for the report. */
export class Counts extends Map<string, number> {
  add(name: string, amount = 1): void {
    this.set(name, (this.get(name) ?? 0) + amount);
  }
}

/** Everything that the two devices of one history share. */
export interface World {
  options: HistoryOptions;
  random: Random;
  scheduler: Scheduler;
  /** The server with no fault in front of it. */
  backend: Backend;
  model: HistoryModel;
  /** The model's key for each session id that a device has asked to delete. */
  deletedKeysById: Map<string, string>;
  email: string;
  /** Null once healing has begun. */
  faultRates: FaultRates | null;
  counts: Counts;
  /** What happened, in order, for the message of a failure. */
  log(message: string): void;
}
