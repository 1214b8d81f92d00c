import { createEmitter, type Emitter } from '@/shared/emitter';
import type { ApiSchemas, Preset, PushEvent, Session, User } from '@/shared/api/types';

export type Profile = Omit<User, 'id' | 'email' | 'createdAt'>;

export interface StoredPresence {
  state: ApiSchemas['PresenceState'];
  since: string;
  phaseEndsAt: string | null;
  sentAtMs: number;
  expiresAtMs: number;
}

export interface StoredNotice {
  id: string;
  type: ApiSchemas['NoticeType'];
  fromUserId: string;
  friendshipId: string;
  read: boolean;
  createdAt: string;
}

export interface Account {
  id: string;
  email: string;
  createdAt: string;
  profile: Profile | null;
  sessions: Map<string, Session>;
  /** The local date of each deleted session; null for an id that was never stored. */
  sessionTombstones: Map<string, string | null>;
  historyVersion: number;
  presets: Preset[];
  presetTombstones: Set<string>;
  presence: StoredPresence | null;
  /** Newest first. */
  notices: StoredNotice[];
  /** Keyed by the id of the blocked user. */
  blocks: Map<string, { friendshipId: string; createdAt: string }>;
  deviceTokens: Set<string>;
  events: Emitter<PushEvent>;
}

export interface Friendship {
  id: string;
  requesterId: string;
  addresseeId: string;
  status: 'pending' | 'accepted' | 'declined' | 'canceled' | 'removed';
  createdAtMs: number;
  updatedAt: string;
}

export interface SignInCode {
  code: string;
  expiresAtMs: number;
  wrongAttemptCount: number;
}

export interface Database {
  getTimeMs(): number;
  accounts: Map<string, Account>;
  userIdsByToken: Map<string, string>;
  codesByEmail: Map<string, SignInCode>;
  friendships: Map<string, Friendship>;
}

export function createDatabase(getTimeMs: () => number): Database {
  return {
    getTimeMs,
    accounts: new Map(),
    userIdsByToken: new Map(),
    codesByEmail: new Map(),
    friendships: new Map(),
  };
}

export function getTimestamp(database: Database): string {
  return new Date(database.getTimeMs()).toISOString();
}

export function getAccount(database: Database, userId: string): Account {
  const account = database.accounts.get(userId);
  if (!account) throw new Error(`No account has the id ${userId}.`);
  return account;
}

export function insertAccount(database: Database, id: string, email: string): Account {
  const account: Account = {
    id,
    email,
    createdAt: getTimestamp(database),
    profile: null,
    sessions: new Map(),
    sessionTombstones: new Map(),
    historyVersion: 0,
    presets: [],
    presetTombstones: new Set(),
    presence: null,
    notices: [],
    blocks: new Map(),
    deviceTokens: new Set(),
    events: createEmitter(),
  };
  database.accounts.set(id, account);
  return account;
}
