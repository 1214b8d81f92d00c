import { performRandomAction } from './actions';
import { Device } from './device';
import { createDisplayCheck } from './display-check';
import { checkFinalState } from './final-check';
import { healDevices } from './heal';
import { HistoryModel } from './model/history-model';
import { passRandomTime } from './pass-time';
import { createRandom } from './random';
import { chooseFaultRates, chooseStart } from './scenarios';
import { Scheduler } from './scheduler';
import { Counts, type HistoryOptions, type World } from './world';

const DEFAULT_ACTION_COUNT = 24;

export interface HistoryResult {
  counts: Counts;
  /** The first contradiction of the model; null when there was none. */
  failure: string | null;
  trace: string[];
}

/** Runs two devices of a new account through the actions and faults that `options.seed` gives. */
export async function runHistory(options: HistoryOptions): Promise<HistoryResult> {
  const { seed, actionCount = DEFAULT_ACTION_COUNT } = options;
  const random = createRandom(seed);
  const { timeZone, startMs } = chooseStart(random);
  const devices: Device[] = [];
  const displayChecks: (() => void)[] = [];
  const trace: string[] = [];
  const counts = new Counts();
  const scheduler = new Scheduler(startMs, {
    onNewSecond: () =>
      devices.forEach((device) => device.isAttended && device.model.applyEvent({ type: 'tick' })),
    onSettled: () => displayChecks.forEach((checkDisplay) => checkDisplay()),
  });

  const originalRandom = Math.random;
  Math.random = createRandom(~seed).getFraction;
  // axios formats a stack trace for each failed request, which is slow with source maps.
  const originalStackTraceLimit = Error.stackTraceLimit;
  Error.stackTraceLimit = 0;
  const restoreGlobals = scheduler.installGlobals();
  try {
    const backend = options.createBackend(startMs);
    await backend.controls.setClock(startMs);
    const user = await backend.createUser({ timeZone });
    const world: World = {
      options,
      random,
      scheduler,
      backend,
      counts,
      model: new HistoryModel(),
      deletedKeysById: new Map(),
      email: user.email,
      faultRates: chooseFaultRates(random),
      log: (message) => trace.push(`${scheduler.nowMs / 1000} ${message}`),
    };
    for (const index of [0, 1]) {
      const { token } = await backend.createAccount(user.email);
      const device = new Device(world, index, token);
      device.phone.locale.setTimeZone(timeZone);
      devices.push(device);
      displayChecks.push(createDisplayCheck(device, world));
    }

    let device = random.pickItem(devices);
    for (let actionIndex = 0; actionIndex < actionCount; actionIndex++) {
      // Consecutive actions tend to be on one device, where they interact the most.
      if (random.hasChance(0.4)) device = random.pickItem(devices);
      await performRandomAction(device, world);
      await scheduler.runFor(0);
      await passRandomTime(world, devices);
    }
    await healDevices(world, devices);
    await checkFinalState(world, devices, user);
    return { counts, failure: null, trace };
  } catch (error) {
    return { counts, failure: error instanceof Error ? error.message : String(error), trace };
  } finally {
    devices.forEach((device) => device.runtime?.stop());
    restoreGlobals();
    Math.random = originalRandom;
    Error.stackTraceLimit = originalStackTraceLimit;
  }
}
