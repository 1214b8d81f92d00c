import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AuthService, type AuthState } from '@/features/auth';
import { SettingsService } from '@/features/settings';
import type { Adapters } from '@/shared/adapters';
import { openRecordStore, type RecordStore } from '@/shared/storage';

import { startAccountRuntime, type AccountRuntime } from './account-runtime';

export interface AppRuntime {
  auth: AuthService;
  settings: SettingsService;
  store: StoreApi<{ account: AccountRuntime | null }>;
  stop(): void;
}

/**
 * Loads the device's storage and the signed-in account, if any, with no request.
 * `onStorageError` reports that a later sign-in could not read its account's storage.
 */
export async function startAppRuntime(
  adapters: Adapters,
  onStorageError: () => void,
): Promise<AppRuntime> {
  const auth = new AuthService(adapters);
  const [deviceRecords] = await Promise.all([
    openRecordStore(adapters, 'device/'),
    auth.restoreSignIn(),
  ]);
  const settings = new SettingsService(deviceRecords, adapters.locale.getLanguage());
  const store = createStore<{ account: AccountRuntime | null }>(() => ({ account: null }));
  // Records outlive a sign-out, so a write that the device refused is retried and not lost.
  const recordsByUserId = new Map<string, RecordStore>();

  async function switchAccount({ credentials, signOutReason }: AuthState): Promise<void> {
    const { account } = store.getState();
    if (account) {
      const { records, userId } = account.scope;
      account.stop();
      store.setState({ account: null });
      await account.alerts.cancelAlerts();
      if (signOutReason === 'accountDeleted') {
        records.clear();
        // The system also evicts these files, so a failure must not block the next sign-in.
        adapters.fileCache.clear().catch(() => undefined);
        await records.flush();
      }
      recordsByUserId.set(userId, records.handOver());
      // The token goes last: after a kill, its 401 makes the next launch finish this cleanup.
      await auth.clearStoredToken();
    }
    if (credentials) {
      const records = recordsByUserId.get(credentials.userId);
      store.setState({
        account: await startAccountRuntime({ adapters, auth, settings }, credentials, records),
      });
    }
  }

  // Switches run in order, so a 401 during the start of an account closes that account.
  let lastSwitch = switchAccount(auth.store.getState());
  const unsubscribeFromAuth = auth.store.subscribe((state) => {
    lastSwitch = lastSwitch.then(() => switchAccount(state)).catch(onStorageError);
  });
  await lastSwitch;

  focusManager.setFocused(adapters.lifecycle.isForeground());
  const unsubscribeFromLifecycle = adapters.lifecycle.subscribe((isForeground) =>
    focusManager.setFocused(isForeground),
  );

  return {
    auth,
    settings,
    store,
    stop() {
      unsubscribeFromAuth();
      unsubscribeFromLifecycle();
      const { account } = store.getState();
      account?.stop();
      account?.scope.records.close();
      recordsByUserId.forEach((records) => records.close());
      deviceRecords.close();
    },
  };
}
