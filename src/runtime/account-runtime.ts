import { AlertService } from '@/features/alerts';
import type { AuthService } from '@/features/auth';
import { FriendService } from '@/features/friends';
import { HistoryService } from '@/features/history';
import { LeaderboardService } from '@/features/leaderboard';
import { NoticeService } from '@/features/notices';
import { startPresence } from '@/features/presence';
import { PresetService } from '@/features/presets';
import { ProfileService } from '@/features/profile';
import { startPush } from '@/features/push';
import type { SettingsService } from '@/features/settings';
import { TimerService } from '@/features/timer';
import {
  openAccountScope,
  startAccountScope,
  type AccountScope,
  type Credentials,
} from '@/shared/account';
import type { Adapters } from '@/shared/adapters';
import type { RecordStore } from '@/shared/storage';

/** The running services of one signed-in account. */
export interface AccountRuntime {
  scope: AccountScope;
  history: HistoryService;
  timer: TimerService;
  profile: ProfileService;
  presets: PresetService;
  alerts: AlertService;
  friends: FriendService;
  leaderboard: LeaderboardService;
  notices: NoticeService;
  stop(): void;
}

interface DeviceServices {
  adapters: Adapters;
  auth: AuthService;
  settings: SettingsService;
}

/** Loads the account's storage and starts its services. It waits for no request. */
export async function startAccountRuntime(
  { adapters, auth, settings }: DeviceServices,
  credentials: Credentials,
  loadedRecords?: RecordStore,
): Promise<AccountRuntime> {
  const scope = await openAccountScope(
    adapters,
    credentials,
    (failure) => auth.rejectToken(credentials.token, failure),
    loadedRecords,
  );
  const history = new HistoryService(scope);
  const timer = new TimerService(scope, history, settings);
  const profile = new ProfileService(scope, settings);
  const presets = new PresetService(scope);
  const alerts = new AlertService({ scope, timer, history, profile, settings });
  const friends = new FriendService(scope);
  const leaderboard = new LeaderboardService(scope);
  const notices = new NoticeService(scope);

  // The timer logs a recovered block into the history, and the rest read the restored timer.
  const stopFunctions = [
    history.start(),
    timer.start(),
    profile.start(),
    presets.start(),
    alerts.start(),
    friends.start(),
    leaderboard.start(),
    notices.start(),
    startPresence(scope, timer),
    startPush({ scope, history, friends, leaderboard, notices }),
    startAccountScope(scope),
  ];

  return {
    scope,
    history,
    timer,
    profile,
    presets,
    alerts,
    friends,
    leaderboard,
    notices,
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
}
