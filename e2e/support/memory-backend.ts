import { createMemoryApi, MEMORY_API_URL } from '../../dev/api';
import { Backend } from './backend';

export function createMemoryBackend(startTimeMs: number): Backend {
  const api = createMemoryApi();
  api.clock.setTimeMs(startTimeMs);
  const controls: Backend['controls'] = {
    setClock: async (timeMs) => api.clock.setTimeMs(timeMs),
    async receiveCode(email, requestCode) {
      await requestCode();
      return api.getLastCode(email);
    },
  };
  return new Backend(MEMORY_API_URL, controls, api.adapter);
}
