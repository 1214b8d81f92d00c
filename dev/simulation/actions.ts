import { QueryObserver } from '@tanstack/react-query';

import type { Device, TimerCommand } from './device';
import { choosePlan, TIME_ZONES } from './scenarios';
import type { World } from './world';

const SCREEN_VISIT_MS = 20_000;

type Action = (device: Device, world: World) => unknown;

/** Every user action starts by opening the app, and by signing in if it asks for that. */
function requireApp(action: Action): Action {
  return async (device, world) => {
    await device.openApp();
    await device.signIn();
    return action(device, world);
  };
}

const pressTimerButton: Action = (device, { random, log }) => {
  const { phase } = device.model.timer.state;
  const toggle = phase?.runningSinceSec === null ? 'resume' : 'pause';
  const command: TimerCommand = phase
    ? { type: random.pickItem([toggle, toggle, 'skip', 'stop'] as const) }
    : { type: 'start', plan: choosePlan(random) };
  log(JSON.stringify(command));
  device.sendCommand(command);
};

const deleteSession: Action = (device, { random, model, counts, log }) => {
  const sessions = model.listDates().flatMap((date) => {
    return device.account?.history.listSessions(date) ?? [];
  });
  if (sessions.length === 0) return;
  const session = random.pickItem(sessions);
  counts.add(`deletions of a ${session.isPending ? 'pending' : 'synced'} session`);
  log(`${session.id} on ${session.localDate}, ${session.focusSec} s`);
  device.deleteSession(session);
};

/** Observes the query of a statistics period or of a calendar day, as its screen does. */
const visitScreen: Action = ({ account }, { random, model, scheduler }) => {
  if (!account) return;
  const { history, scope } = account;
  const dates = [scope.today.getState().localDate, ...model.listDates()];
  const query = random.hasChance(0.5)
    ? history.getTotalsQuery(random.pickItem(['day', 'week', 'month'] as const))
    : history.getDaySessionsQuery(random.pickItem(dates));
  const leaveScreen = new QueryObserver(scope.queryClient, query).subscribe(() => undefined);
  scheduler.scheduleIo(SCREEN_VISIT_MS, leaveScreen);
};

const leaveApp: Action = (device) => device.setForeground(false);

const killApp: Action = (device, { counts }) => {
  if (device.runtime) counts.add('kills at another moment');
  device.killApp();
};

const toggleConnection: Action = ({ phone: { network } }, { counts }) => {
  if (network.isConnected()) counts.add('offline spells');
  network.setConnected(!network.isConnected());
};

const fillDisk: Action = (device, { random, scheduler, counts }) => {
  counts.add('full-disk spells');
  device.isDiskFull = true;
  scheduler.scheduleIo(random.getInteger(1, 3600) * 1000, () => (device.isDiskFull = false));
};

const revokeToken: Action = async ({ phone }, { backend, counts }) => {
  const token = await phone.tokenStorage.getToken();
  if (token === null) return;
  const { status } = await backend.createClient({ token }).post('/auth/signout');
  if (status === 204) counts.add('revoked tokens');
};

const jumpClock: Action = ({ phone }, { random, counts, log }) => {
  const isForward = random.hasChance(0.5);
  const jumpSec = random.getInteger(1, random.pickItem([90, 3600, 30 * 3600]));
  counts.add(`clock jumps ${isForward ? 'forward' : 'back'}`);
  log(`${isForward ? '+' : '-'}${jumpSec} s`);
  phone.clock.advanceMs((isForward ? jumpSec : -jumpSec) * 1000);
};

const changeZone: Action = ({ phone }, { random, counts }) => {
  counts.add('zone changes');
  phone.locale.setTimeZone(random.pickItem(TIME_ZONES));
};

const ACTIONS: [name: string, weight: number, action: Action][] = [
  ['pressTimerButton', 14, requireApp(pressTimerButton)],
  ['deleteSession', 3, requireApp(deleteSession)],
  ['visitScreen', 4, requireApp(visitScreen)],
  ['leaveApp', 2, leaveApp],
  ['killApp', 1, killApp],
  ['toggleConnection', 2, toggleConnection],
  ['fillDisk', 1, fillDisk],
  ['revokeToken', 1, revokeToken],
  ['jumpClock', 2, jumpClock],
  ['changeZone', 1, changeZone],
];
const WEIGHTED_ACTIONS = ACTIONS.flatMap(([name, weight, action]) =>
  Array.from({ length: weight }, () => ({ name, action })),
);

export async function performRandomAction(device: Device, world: World): Promise<void> {
  const { name, action } = world.random.pickItem(WEIGHTED_ACTIONS);
  world.log(`device ${device.index}: ${name}`);
  await action(device, world);
}
