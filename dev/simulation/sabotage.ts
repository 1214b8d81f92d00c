import type { KeyValueStorage } from '@/shared/adapters/types';

import { Backend } from '../../e2e/support/backend';
import { createDeviceUuid } from './session-keys';

/** Makes the server store a replayed upload as a new session. */
export function removeIdempotency({ url, controls, adapter }: Backend): Backend {
  const seenIds = new Set<string>();
  return new Backend(url, controls, (config) => {
    if (config.method !== 'post' || config.url !== '/sessions') return adapter(config);
    const session = JSON.parse(config.data);
    const id = seenIds.has(session.id) ? createDeviceUuid(Number(session.id[0])) : session.id;
    seenIds.add(session.id);
    return adapter({ ...config, data: JSON.stringify({ ...session, id }) });
  });
}

/** Stores the timer's next state without its finished sessions, which then need a second write. */
export function removeAtomicWrite(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    setItem(key, json) {
      if (!key.endsWith('/timer')) return storage.setItem(key, json);
      const { version, value } = JSON.parse(json);
      return storage.setItem(
        key,
        JSON.stringify({ version, value: { ...value, finishedSessions: [] } }),
      );
    },
  };
}
