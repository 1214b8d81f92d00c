import { startAppRuntime, type AppRuntime } from '@/runtime/app-runtime';
import type { AccountRuntime } from '@/runtime/account-runtime';

import type { TestDevice } from './render-app';

export interface RunningServices extends Omit<AccountRuntime, 'stop'> {
  auth: AppRuntime['auth'];
  settings: AppRuntime['settings'];
  /** Stops the services. Starting the same device again is a cold start. */
  kill(): void;
}

/** Starts the services of a signed-in `device` without rendering, and lets startup settle. */
export async function startServices({ adapters }: TestDevice): Promise<RunningServices> {
  const { auth, settings, store, stop } = await startAppRuntime(adapters, () => {
    throw new Error('The account storage is unreadable.');
  });
  const { account } = store.getState();
  if (!account) throw new Error('startServices needs a device with a stored token.');
  await jest.advanceTimersByTimeAsync(0);
  return { ...account, auth, settings, kill: stop };
}
