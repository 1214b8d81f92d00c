import { POMODORO_PLAN } from '@/features/timer';

import { advanceTime, createSignedInDevice, skipTime } from '../../../dev/testing/render-app';
import { startServices } from '../../../dev/testing/start-services';

const BLOCK_MS = 25 * 60_000;

let adapters;
let app;

beforeEach(async () => {
  const device = createSignedInDevice();
  adapters = device.adapters;
  app = await startServices(device);
  app.timer.dispatch({ type: 'start', plan: POMODORO_PLAN });
});

afterEach(() => app.kill());

test.each([
  [{}, 1, ['success']],
  [{ hasSound: false }, 0, ['success']],
  [{ hasVibration: false }, 1, []],
])('a phase end with %j plays %i chimes and the haptics %j', async (settings, count, kinds) => {
  app.settings.update(settings);
  skipTime(BLOCK_MS);
  await advanceTime(2000);
  expect(adapters.sound.getChimeCount()).toBe(count);
  expect(adapters.haptics.triggeredKinds).toEqual(kinds);
});

test('a phase found ended on reopening plays nothing', () => {
  adapters.lifecycle.setForeground(false);
  skipTime(BLOCK_MS);
  adapters.lifecycle.setForeground(true);
  expect(adapters.sound.getChimeCount()).toBe(0);
  expect(adapters.haptics.triggeredKinds).toEqual([]);
});

test('Skip plays no chime', () => {
  app.timer.dispatch({ type: 'skip' });
  expect(adapters.sound.getChimeCount()).toBe(0);
});

test('the screen stays on only with the setting, and only while the timer runs', () => {
  expect(adapters.screenLock.isKeptAwake()).toBe(false);
  app.settings.update({ shouldKeepScreenOn: true });
  expect(adapters.screenLock.isKeptAwake()).toBe(true);
  app.timer.dispatch({ type: 'pause' });
  expect(adapters.screenLock.isKeptAwake()).toBe(false);
});
