import type { Stats } from '@/shared/api';

import type { TestUser } from '../api';
import type { Device } from './device';
import { countTotals, type Totals } from './model/history-model';
import { toSessionKey } from './session-keys';
import type { World } from './world';

function compareTotals(owner: string, actual: Totals, expected: Totals): void {
  for (const localDate of Object.keys({ ...actual, ...expected })) {
    const excessSec = (actual[localDate] ?? 0) - (expected[localDate] ?? 0);
    if (excessSec === 0) continue;
    const outcome = excessSec < 0 ? 'lost' : 'doubled';
    throw new Error(`Seconds were ${outcome}: ${Math.abs(excessSec)} on ${localDate}, ${owner}.`);
  }
}

/** Throws unless the server and both devices agree with the model. Counts what was compared. */
export async function checkFinalState(
  { backend, model, counts }: World,
  devices: Device[],
  user: TestUser,
): Promise<void> {
  const sessions = model.listExpectedSessions(devices.map((device) => device.model));
  const expectedTotals = countTotals(sessions);

  const { dailyTotals } = await backend.send<Stats>(user, 'GET /stats?period=fiveYears');
  const serverTotals = dailyTotals.map(({ localDate, focusSec }) => [localDate, focusSec]);
  compareTotals('on the server', Object.fromEntries(serverTotals), expectedTotals);
  for (const { account, index } of devices) {
    if (!account) throw new Error(`Device ${index} is signed out after healing.`);
    compareTotals(`on device ${index}`, account.history.store.getState().totals, expectedTotals);
    const commands = account.scope.outbox.getEntries().map(({ command }) => command.type);
    if (commands.length > 0) throw new Error(`Device ${index} still holds ${commands.join()}.`);
  }

  // A total is a union, which hides a session that is stored twice.
  const dates = model.listDates().sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const serverSessions = from ? await backend.listSessions(user, from, to) : [];
  const actualKeys = serverSessions.map(toSessionKey).sort().join('; ');
  const expectedKeys = sessions
    .map(({ key }) => key)
    .sort()
    .join('; ');
  if (actualKeys !== expectedKeys) {
    throw new Error(`The sessions differ: the server has [${actualKeys}], not [${expectedKeys}].`);
  }

  counts.add('sessions', sessions.length);
  counts.add(
    'sessions of a block split at midnight',
    sessions.filter((session) => session.isSplit).length,
  );
  Object.values(expectedTotals).forEach((totalSec) => counts.add('seconds', totalSec));
}
