import { act, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { AdaptersContext } from '@/shared/adapters';
import type { ProfileUpdate } from '@/shared/api/types';

import type { MemoryApi, TestUser } from '../api';
import { createFakeAdapters, type FakeAdapters } from '../fakes';
import { START_TIME } from './start-time';

export interface TestDevice {
  adapters: FakeAdapters;
  api: MemoryApi;
}

export interface SignedInDevice extends TestDevice {
  user: TestUser;
}

export interface RenderedApp {
  getPathname(): string;
  /** Unmounts the app. Rendering the same device again is a cold start. */
  kill(): void;
}

/** Starts Jest's fake timers at `now`. The device's and the server's clocks follow them. */
export function createDevice(now: string = START_TIME): TestDevice {
  jest.useFakeTimers({ now: new Date(now) });
  const adapters = createFakeAdapters();
  return { adapters, api: adapters.api };
}

export function createSignedInDevice({
  now,
  ...profile
}: ProfileUpdate & { now?: string } = {}): SignedInDevice {
  const device = createDevice(now);
  const user = device.api.createUser({ username: 'defne', displayName: 'Defne', ...profile });
  void device.adapters.tokenStorage.setToken(user.token);
  return { ...device, user };
}

/** Runs the timers that are due within `durationMs`, and the promises between them. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves both clocks by `durationMs` without running a timer, as a suspended phone does. */
export function skipTime(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Moves both clocks by `minutes`, and runs only the timers of the last second. */
export async function passMinutes(minutes: number): Promise<void> {
  skipTime(minutes * 60_000 - 1000);
  await advanceTime(1000);
}

/** Renders the real routes on `device`, and resolves when startup has settled. */
export async function renderApp({ adapters }: TestDevice, initialUrl = '/'): Promise<RenderedApp> {
  function AdaptersProvider({ children }: PropsWithChildren): ReactElement {
    return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  }

  const result = renderRouter('./src/app', { initialUrl, wrapper: AdaptersProvider });
  await advanceTime(0);
  return { getPathname: () => result.getPathname(), kill: () => result.unmount() };
}
