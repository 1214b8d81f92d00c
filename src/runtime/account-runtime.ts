import type { AuthService } from '@/features/auth';
import { HistoryService } from '@/features/history';
import { ProfileService } from '@/features/profile';
import type { SettingsService } from '@/features/settings';
import { TimerService } from '@/features/timer';
import {
  openAccountScope,
  startAccountScope,
  type AccountScope,
  type Credentials,
} from '@/shared/account';
import type { Adapters } from '@/shared/adapters';

/** The running services of one signed-in account. */
export interface AccountRuntime {
  scope: AccountScope;
  history: HistoryService;
  timer: TimerService;
  profile: ProfileService;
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
): Promise<AccountRuntime> {
  const scope = await openAccountScope(adapters, credentials, (failure) =>
    auth.rejectToken(credentials.token, failure),
  );
  const history = new HistoryService(scope);
  const timer = new TimerService(scope, history, settings);
  const profile = new ProfileService(scope, settings);

  const stopFunctions = [history.start(), timer.start(), profile.start(), startAccountScope(scope)];

  return {
    scope,
    history,
    timer,
    profile,
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
}
