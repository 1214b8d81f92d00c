import type { Device } from './device';
import { MAX_DELAY_MS } from './faulty-network';
import type { World } from './world';

const ROUND_TRIP_MS = 2_000;
const MAX_BACKOFF_MS = 60_000;

/** Lets every delayed message arrive and every backoff expire. */
async function waitForRetries({ scheduler }: World): Promise<void> {
  for (const delayMs of [MAX_DELAY_MS, MAX_DELAY_MS, MAX_BACKOFF_MS]) {
    await scheduler.runFor(ROUND_TRIP_MS);
    await scheduler.skipTo(scheduler.nowMs + delayMs);
  }
  await scheduler.runFor(ROUND_TRIP_MS);
}

/**
 * Ends the faults, then does only what a user would: opens the app, signs in, stops the timer and
 * comes back later. Nobody presses Retry, and a running process is not restarted.
 */
export async function healDevices(world: World, devices: Device[]): Promise<void> {
  const { scheduler, model } = world;
  world.log('healing');
  world.faultRates = null;
  for (const device of devices) {
    device.isDiskFull = false;
    device.phone.network.setConnected(true);
    device.setForeground(false);
    await device.openApp();
  }
  await waitForRetries(world);
  // One at a time, because a new sign-in code replaces the account's previous one.
  for (const device of devices) {
    await device.signIn();
    await scheduler.runFor(ROUND_TRIP_MS);
  }
  devices.forEach((device) => device.sendCommand({ type: 'stop' }));
  await scheduler.runFor(ROUND_TRIP_MS);

  // A session from a fast clock is accepted once the server's clock has passed its date.
  const lastDateMs = Math.max(...model.listDates().map((localDate) => Date.parse(localDate)));
  await scheduler.skipTo(Math.max(scheduler.nowMs, lastDateMs + 2 * 86_400_000));
  await waitForRetries(world);
  for (const isForeground of [false, true]) {
    devices.forEach((device) => device.setForeground(isForeground));
  }
  await scheduler.runFor(ROUND_TRIP_MS);
}
