import * as v from 'valibot';

import type { Presence } from '@/shared/api/types';

import type { Account, Database } from '../database';
import { NO_CONTENT, parseInput, Refusal } from '../http';
import type { Routes } from '../route';
import { timestampSchema } from '../schemas';
import { listFriendAccounts } from './friendships';

const PRESENCE_LIFETIME_MS = 3 * 60_000;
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

export const presenceRoutes: Routes = {
  'PUT /presence'({ database, account, body }) {
    const { state, since, phaseEndsAt, isBackground, sentAt } = parseInput(updateSchema, body);
    const nowMs = database.getTimeMs();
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
