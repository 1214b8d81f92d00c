import type { Device } from './device';
import type { World } from './world';

/** Runs this long in full around a skip, so that writes and requests interleave as they would. */
const SETTLE_MS = 600;
const MAX_SKIP_COUNT = 3;

/** The next instant at which a phase ends on a device whose user is watching. */
function findNextDeadlineMs({ scheduler }: World, devices: Device[]): number {
  const remainingSecs = devices
    .filter((device) => device.isAttended)
    .map((device) => device.model.timer.getRunningRemainingSec() ?? Infinity);
  return (Math.floor(scheduler.nowMs / 1000) + Math.max(1, Math.min(...remainingSecs))) * 1000;
}

/** Skips the ticks between deadlines. It stops early after `MAX_SKIP_COUNT` deadlines. */
async function skipTime(world: World, devices: Device[], durationMs: number): Promise<void> {
  const { scheduler, random } = world;
  const endMs = scheduler.nowMs + durationMs;
  for (let skipCount = 0; skipCount < MAX_SKIP_COUNT && scheduler.nowMs < endMs; skipCount++) {
    await scheduler.runFor(SETTLE_MS);
    const targetMs = Math.min(endMs, findNextDeadlineMs(world, devices));
    await scheduler.skipTo(Math.max(scheduler.nowMs, targetMs));
  }
  await scheduler.runFor(random.getInteger(0, SETTLE_MS));
}

/** The time between two actions: from less than one storage write to more than a day. */
export async function passRandomTime(world: World, devices: Device[]): Promise<void> {
  const { scheduler, random } = world;
  const fraction = random.getFraction();
  if (fraction < 0.25) return scheduler.runFor(random.getInteger(0, 300));
  if (fraction < 0.45) return scheduler.runFor(random.getInteger(300, 8_000));
  if (fraction < 0.97) return skipTime(world, devices, random.getInteger(30_000, 8 * 60_000));
  devices.forEach((device) => device.setForeground(false));
  return skipTime(world, devices, random.getInteger(3_600_000, 40 * 3_600_000));
}
