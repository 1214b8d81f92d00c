import { HistoryService } from '@/features/history';
import { TimerService } from '@/features/timer';
import type * as accountRuntime from '@/runtime/account-runtime';
import { openAccountScope, startAccountScope } from '@/shared/account';

type StartParameters = Parameters<typeof accountRuntime.startAccountRuntime>;
type CoreRuntime = Pick<accountRuntime.AccountRuntime, 'scope' | 'history' | 'timer' | 'stop'> & {
  alerts: Pick<accountRuntime.AccountRuntime['alerts'], 'cancelAlerts'>;
};

/** The account's runtime without the features that log no time, whose requests slow a history. */
export async function startAccountRuntime(
  ...[{ adapters, auth, settings }, credentials, loadedRecords]: StartParameters
): Promise<CoreRuntime> {
  const scope = await openAccountScope(
    adapters,
    credentials,
    (failure) => auth.rejectToken(credentials.token, failure),
    loadedRecords,
  );
  const history = new HistoryService(scope);
  const timer = new TimerService(scope, history, settings);
  const stopFunctions = [history.start(), timer.start(), startAccountScope(scope)];
  const alerts = { cancelAlerts: () => Promise.resolve() };
  return { scope, history, timer, alerts, stop: () => stopFunctions.forEach((stop) => stop()) };
}
