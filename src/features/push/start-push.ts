import type { FriendService } from '@/features/friends';
import type { HistoryService } from '@/features/history';
import type { LeaderboardService } from '@/features/leaderboard';
import type { NoticeService } from '@/features/notices';
import type { AccountScope } from '@/shared/account';
import type { Unsubscribe } from '@/shared/adapters';
import type { PushEvent } from '@/shared/api';

import { createCoalescedTask, type CoalescedTask } from './coalesced-task';

const REFETCH_COOLDOWN_MS = 3000;

type ReadName = 'friends' | 'notices' | 'leaderboard' | 'history';

const READS_BY_EVENT_TYPE: Record<PushEvent['type'], ReadName[]> = {
  friend_requested: ['friends', 'notices'],
  friend_accepted: ['friends', 'notices', 'leaderboard'],
  friend_removed: ['friends', 'notices', 'leaderboard'],
  presence_changed: ['friends'],
  sessions_changed: ['history', 'leaderboard'],
};

interface PushServices {
  scope: AccountScope;
  history: HistoryService;
  friends: FriendService;
  leaderboard: LeaderboardService;
  notices: NoticeService;
}

/** Registers the push channel, and refetches the reads that each event affects. */
export function startPush(services: PushServices): Unsubscribe {
  const { scope, history, friends, leaderboard, notices } = services;
  const refetches: Record<ReadName, CoalescedTask> = {
    friends: createCoalescedTask(() => friends.refresh(), REFETCH_COOLDOWN_MS),
    notices: createCoalescedTask(() => notices.refresh(), REFETCH_COOLDOWN_MS),
    leaderboard: createCoalescedTask(() => leaderboard.refresh(), REFETCH_COOLDOWN_MS),
    history: createCoalescedTask(() => history.refreshScreens(), REFETCH_COOLDOWN_MS),
  };
  const channel = scope.adapters.createPushChannel({
    authToken: scope.token,
    registerDevice: (deviceToken) => scope.api.registerDevice(deviceToken),
    unregisterDevice: (deviceToken) => scope.api.unregisterDevice(deviceToken),
  });
  const unsubscribe = channel.onReceive(({ type }) =>
    READS_BY_EVENT_TYPE[type].forEach((name) => refetches[name].requestRun()),
  );
  // Registration needs no profile. If it fails, the 15-second refresh covers the missed events.
  channel.register().catch(() => undefined);

  return () => {
    unsubscribe();
    Object.values(refetches).forEach((refetch) => refetch.stop());
    void channel.unregister();
  };
}
