import * as v from 'valibot';

import type { Presence } from '@/shared/api/types';

import type { Account, Database } from '../database';
import { NO_CONTENT, parseInput, Refusal } from '../http';
import type { Routes } from '../route';
import { timestampSchema } from '../schemas';
import { listFriendAccounts } from './friendships';

const PRESENCE_LIFETIME_MS = 3 * 60_000;
const MAX_TRANSIT_MS = 30_000;
const MAX_PHASE_LEAD_MS = 185 * 60_000;

const updateSchema = v.object({
  state: v.picklist(['working', 'break', 'idle']),
  since: timestampSchema,
  phaseEndsAt: v.nullish(timestampSchema, null),
  isBackground: v.optional(v.boolean()),
  sentAt: v.optional(timestampSchema),
});

export function getPresence(database: Database, { presence }: Account): Presence {
  if (!presence || presence.state === 'idle' || presence.expiresAtMs <= database.getTimeMs()) {
    return { state: 'idle', since: null, phaseEndsAt: null, expiresAt: null };
  }
  const { state, since, phaseEndsAt, expiresAtMs } = presence;
  return { state, since, phaseEndsAt, expiresAt: new Date(expiresAtMs).toISOString() };
}

/** The server's clock minus the device's, or 0 when the difference could be transit time. */
function getClockSkewMs(nowMs: number, sentAt: string | undefined): number {
  const differenceMs = sentAt ? nowMs - Date.parse(sentAt) : 0;
  return Math.abs(differenceMs) > MAX_TRANSIT_MS ? Math.round(differenceMs / 1000) * 1000 : 0;
}

function shiftTimestamp(timestamp: string, offsetMs: number): string {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

export const presenceRoutes: Routes = {
  'PUT /presence'({ database, account, body }) {
    const { state, isBackground, sentAt, ...deviceTimes } = parseInput(updateSchema, body);
    const nowMs = database.getTimeMs();
    const skewMs = getClockSkewMs(nowMs, sentAt);
    const since = shiftTimestamp(deviceTimes.since, skewMs);
    const phaseEndsAt = deviceTimes.phaseEndsAt && shiftTimestamp(deviceTimes.phaseEndsAt, skewMs);
    if (phaseEndsAt && Date.parse(phaseEndsAt) > nowMs + MAX_PHASE_LEAD_MS) {
      throw new Refusal('invalid_field', 'phaseEndsAt');
    }
    const sentAtMs = sentAt ? Math.min(Date.parse(sentAt), nowMs) : nowMs;
    if (account.presence && sentAtMs < account.presence.sentAtMs) return NO_CONTENT;

    const previous = getPresence(database, account);
    const expiresAtMs =
      isBackground && phaseEndsAt ? Date.parse(phaseEndsAt) : nowMs + PRESENCE_LIFETIME_MS;
    account.presence = { state, since, phaseEndsAt, sentAtMs, expiresAtMs };
    if (previous.state !== state || previous.phaseEndsAt !== phaseEndsAt) {
      for (const friend of listFriendAccounts(database, account)) {
        friend.events.emit({ type: 'presence_changed' });
      }
    }
    return NO_CONTENT;
  },
};
