import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/shared/adapters/types';

import { createMemoryEnvironment, createServerEnvironment } from '../environment';
import type { BackendName, Environment } from '../environment';
import type { FakeClock, TransportMode } from '../fakes';

const CLOCK_OFFSET_KEY = 'dev/clock-offset-ms';

export interface DevState {
  backend: BackendName;
  environment: Environment;
  mode: TransportMode;
  latencyMs: number;
  clockOffsetMs: number;
  /** While false, the app is unmounted, which stands for a kill. */
  isAppOpen: boolean;
  /** Restores the clock offset of the previous page load, and opens the app. */
  start(): Promise<void>;
  setBackend(backend: BackendName): Promise<void>;
  setMode(mode: TransportMode): void;
  setLatencyMs(latencyMs: number): void;
  setClockOffsetMs(clockOffsetMs: number): Promise<void>;
  signIn(email: string): Promise<void>;
  /** Closes the app, runs `whileClosed`, and opens the app again. */
  restartApp(whileClosed?: () => Promise<void>): Promise<void>;
}

export function createDevStore(device: Adapters, clock: FakeClock): StoreApi<DevState> {
  const serverEnvironment = createServerEnvironment(device);
  let memoryEnvironment: Environment | undefined;

  return createStore<DevState>((set, get) => ({
    backend: 'server',
    environment: serverEnvironment,
    mode: 'online',
    latencyMs: 0,
    clockOffsetMs: 0,
    isAppOpen: false,

    async start() {
      const [storedItem] = await device.storage.getItemsByPrefix(CLOCK_OFFSET_KEY);
      const clockOffsetMs = serverEnvironment.hasControls ? Number(storedItem?.[1] ?? 0) : 0;
      clock.advanceMs(clockOffsetMs);
      set({ clockOffsetMs, isAppOpen: true });
      if (clockOffsetMs !== 0) await serverEnvironment.setClock(clock.getTimeMs());
    },
    setBackend: (backend) =>
      get().restartApp(async () => {
        const environment =
          backend === 'server'
            ? serverEnvironment
            : (memoryEnvironment ??= createMemoryEnvironment(device));
        environment.http.setMode(get().mode);
        environment.http.setLatencyMs(get().latencyMs);
        set({ backend, environment });
        if (get().clockOffsetMs === 0) return;
        if (environment.hasControls) return environment.setClock(clock.getTimeMs());
        // This server's clock cannot follow, so it would refuse each session with `clock_ahead`.
        clock.advanceMs(-get().clockOffsetMs);
        set({ clockOffsetMs: 0 });
      }),
    setMode(mode) {
      get().environment.http.setMode(mode);
      set({ mode });
    },
    setLatencyMs(latencyMs) {
      get().environment.http.setLatencyMs(latencyMs);
      set({ latencyMs });
    },
    async setClockOffsetMs(clockOffsetMs) {
      // The server moves first, so that it never refuses a session with `clock_ahead`.
      await get().environment.setClock(Date.now() + clockOffsetMs);
      clock.advanceMs(clockOffsetMs - get().clockOffsetMs);
      set({ clockOffsetMs });
      await device.storage.setItem(CLOCK_OFFSET_KEY, String(clockOffsetMs));
    },
    async signIn(email) {
      const { environment, restartApp } = get();
      const token = await environment.signIn(email);
      await restartApp(() => environment.adapters.tokenStorage.setToken(token));
    },
    async restartApp(whileClosed) {
      set({ isAppOpen: false });
      // Lets React unmount the app before anything changes under it.
      await new Promise((resolve) => setTimeout(resolve, 100));
      try {
        await whileClosed?.();
      } finally {
        set({ isAppOpen: true });
      }
    },
  }));
}
