import * as v from 'valibot';

import { parseInput } from '../http';
import type { Routes } from '../route';
import { listDailyTotals, listSessions } from './daily-totals';
import { listFriendAccounts } from './friendships';
import { getProfile, toPublicUser } from './profile';
import { getPeriodStart, getToday } from './stats';

const querySchema = v.object({ period: v.picklist(['day', 'week', 'month']) });

export const leaderboardRoutes: Routes = {
  'GET /leaderboard'({ database, account, query }) {
    const { period } = parseInput(querySchema, query);
    const collator = new Intl.Collator(getProfile(account).language);

    const standings = [account, ...listFriendAccounts(database, account)].map((member) => {
      const today = getToday(database, member);
      const from = getPeriodStart(period, today);
      const totals = listDailyTotals(member, from, today);
      const endTimes = listSessions(member, from, today).map(({ endedAt }) => Date.parse(endedAt));
      return {
        user: toPublicUser(member),
        focusSec: totals.reduce((sum, { focusSec }) => sum + focusSec, 0),
        lastEndMs: Math.max(0, ...endTimes),
      };
    });
    standings.sort(
      (first, second) =>
        second.focusSec - first.focusSec ||
        first.lastEndMs - second.lastEndMs ||
        collator.compare(first.user.displayName, second.user.displayName),
    );

    const entries = standings.map(({ user, focusSec }, index) => ({
      rank: index + 1,
      user,
      focusSec,
    }));
    return { status: 200, body: { entries } };
  },
};
