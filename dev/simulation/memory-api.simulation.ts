import { createMemoryBackend } from '../../e2e/support/memory-backend';
import { runAndReport, selectSeeds } from './report';
import { listKillVariants } from './run-histories';

jest.mock('@/runtime/account-runtime', () => jest.requireActual('./core-runtime'));

const HISTORY_COUNT = 10_000;
const KILL_SWEEP_COUNT = 10;

const histories = selectSeeds(HISTORY_COUNT).map((seed) => ({
  seed,
  createBackend: createMemoryBackend,
}));

test('no second is lost or doubled against the in-memory API', async () => {
  expect(await runAndReport('In-memory API', histories)).toEqual([]);
});

test('no second is lost or doubled by a kill on either side of any write', async () => {
  const variants = [];
  for (const history of histories.slice(0, KILL_SWEEP_COUNT)) {
    variants.push(...(await listKillVariants(history)));
  }
  expect(await runAndReport('Kill at every write', variants)).toEqual([]);
});
