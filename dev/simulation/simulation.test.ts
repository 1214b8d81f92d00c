import { createMemoryBackend } from '../../e2e/support/memory-backend';
import { listKillVariants, listSeeds, runHistories } from './run-histories';
import { runHistory } from './run-history';
import { removeAtomicWrite, removeIdempotency } from './sabotage';

const SEEDS = listSeeds(40);

function createHistory(seed, overrides = {}) {
  return { seed, createBackend: createMemoryBackend, ...overrides };
}

/** The first failure that matches `pattern`, in a history that passes without `sabotage`. */
async function findFailure(sabotage, pattern) {
  for (const seed of listSeeds(200)) {
    const { failure } = await runHistory(createHistory(seed, sabotage));
    if (!failure?.match(pattern)) continue;
    if ((await runHistory(createHistory(seed))).failure === null) return failure;
  }
  return null;
}

test('no second is lost or doubled under random faults', async () => {
  const { failures, counts } = await runHistories(SEEDS.map((seed) => createHistory(seed)));
  expect(failures).toEqual([]);
  expect(counts.get('sessions')).toBeGreaterThan(SEEDS.length);
});

test('no second is lost or doubled by a kill on either side of any write', async () => {
  const histories = await listKillVariants(createHistory(2, { actionCount: 6 }));
  const { failures, counts } = await runHistories(histories);
  expect(failures).toEqual([]);
  expect(counts.get('sessions')).toBeGreaterThan(0);
});

test('a seed reproduces its history', async () => {
  const first = await runHistory(createHistory(1));
  const second = await runHistory(createHistory(1));
  expect(second.trace).toEqual(first.trace);
});

test('the simulation fails when uploads are not idempotent', async () => {
  const createBackend = (startTimeMs) => removeIdempotency(createMemoryBackend(startTimeMs));
  expect(await findFailure({ createBackend }, /Seconds were doubled/)).not.toBeNull();
});

test('the simulation fails when a transition and its sessions are separate writes', async () => {
  expect(
    await findFailure({ wrapStorage: removeAtomicWrite }, /dipped|Seconds were lost/),
  ).not.toBeNull();
});
