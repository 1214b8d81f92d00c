import { useEffect, useState } from 'react';

import { useAdapters } from '@/shared/adapters';

import { startAppRuntime, type AppRuntime } from './app-runtime';

export type RuntimeStatus =
  | { type: 'loading' }
  | { type: 'unreadable'; retry(): void }
  | { type: 'ready'; runtime: AppRuntime };

/** Starts the app's services once. Unreadable storage is reported, never treated as empty. */
export function useAppRuntime(): RuntimeStatus {
  const adapters = useAdapters();
  const [attemptCount, setAttemptCount] = useState(0);
  const [status, setStatus] = useState<RuntimeStatus>({ type: 'loading' });

  useEffect(() => {
    function reportStorageError(): void {
      setStatus({ type: 'unreadable', retry: () => setAttemptCount(attemptCount + 1) });
    }

    const startup = startAppRuntime(adapters, reportStorageError).then((runtime) => {
      setStatus({ type: 'ready', runtime });
      return runtime;
    }, reportStorageError);
    return () => void startup.then((runtime) => runtime?.stop());
  }, [adapters, attemptCount]);

  return status;
}
