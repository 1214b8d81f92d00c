import { screen } from '@testing-library/react-native';

import type { LocalDate } from '@/shared/time';

import { pressAndSettle } from './press-and-settle';
import {
  advanceTime,
  createSignedInDevice,
  renderApp,
  skipTime,
  type SignedInDevice,
} from './render-app';

/** A signed-in device whose account has one session per date, from 06:00 in Istanbul. */
export function createFocusDevice(
  minutesByDate: Record<LocalDate, number>,
  now?: string,
): SignedInDevice {
  const device = createSignedInDevice({ now });
  const sessions = Object.entries(minutesByDate).map(([localDate, minutes]) => ({
    startedAt: `${localDate}T06:00:00+03:00`,
    focusSec: minutes * 60,
  }));
  device.api.addSessions(device.user, sessions);
  return device;
}

export function expectLabel(label: string | RegExp): void {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

/** Syncs once, goes offline, works a 25-minute block and kills the app. It stays offline. */
export async function logPendingBlock(device: SignedInDevice): Promise<void> {
  const app = await renderApp(device);
  device.adapters.http.setMode('offline');
  await pressAndSettle('Start');
  skipTime(25 * 60_000);
  await advanceTime(1000);
  app.kill();
}
