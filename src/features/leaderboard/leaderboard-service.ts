import * as v from 'valibot';

import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import { localDateSchema, publicUserSchema, type LeaderboardPeriod } from '@/shared/api';
import type { Command } from '@/shared/outbox';
import { createStoredQuery, type StoredQuery } from '@/shared/query';
import { getPeriodStart } from '@/shared/time';

import { dropRemovedFriend } from './standings';

const QUERY_KEY = 'leaderboard';

const leaderboardSchema = v.object({
  /** The first date of the day, week or month that was current when the request was sent. */
  periodStart: localDateSchema,
  entries: v.array(v.object({ rank: v.number(), user: publicUserSchema, focusSec: v.number() })),
});

export type StoredLeaderboard = v.InferOutput<typeof leaderboardSchema>;

/** The server's three leaderboards, each stored with the period that it belongs to. */
export class LeaderboardService {
  readonly queries: Record<LeaderboardPeriod, StoredQuery<StoredLeaderboard>>;

  constructor(private readonly scope: AccountScope) {
    this.queries = {
      day: this.createQuery('day'),
      week: this.createQuery('week'),
      month: this.createQuery('month'),
    };
  }

  start(): Unsubscribe {
    const { outbox, today } = this.scope;
    const subscriptions = [
      today.subscribe(() => void this.refresh()),
      outbox.onAcknowledged(['applyFriendAction'], ({ command }) => this.storeCommand(command)),
      // Sessions, friend actions and profile edits all change it. One refetch follows each pass.
      outbox.store.subscribe((state, previous) => {
        if (previous.isSending && !state.isSending && !state.failure) void this.refresh();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Refetches the period on screen now, and the others when they are next shown. */
  refresh(): Promise<void> {
    return this.scope.queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
  }

  private createQuery(period: LeaderboardPeriod): StoredQuery<StoredLeaderboard> {
    const { api, today } = this.scope;
    return createStoredQuery(this.scope, {
      queryKey: [QUERY_KEY, period],
      format: { version: 1, schema: leaderboardSchema },
      async fetchData() {
        const periodStart = getPeriodStart(period, today.getState().localDate);
        return { periodStart, ...(await api.getLeaderboard(period)) };
      },
    });
  }

  private storeCommand(command: Command): void {
    for (const query of Object.values(this.queries)) {
      const stored = query.getData();
      if (stored) query.setData({ ...stored, entries: dropRemovedFriend(stored.entries, command) });
    }
  }
}
