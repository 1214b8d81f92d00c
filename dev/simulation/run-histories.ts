import { runHistory } from './run-history';
import { Counts, type HistoryOptions } from './world';

const MAX_LISTED_FAILURE_COUNT = 10;

export interface RunResult {
  counts: Counts;
  /** The first failures, each with the seed that reproduces it. */
  failures: string[];
}

export function listSeeds(count: number, firstSeed = 1): number[] {
  return Array.from({ length: count }, (_, index) => firstSeed + index);
}

/** Runs one history at a time, because each replaces the global timers. */
export async function runHistories(histories: HistoryOptions[]): Promise<RunResult> {
  const counts = new Counts([['failed histories', 0]]);
  const failures: string[] = [];
  for (const options of histories) {
    const result = await runHistory(options);
    counts.add('histories');
    result.counts.forEach((count, name) => counts.add(name, count));
    if (result.failure === null) continue;
    counts.add('failed histories');
    const killPoint = options.killPoint ? ` ${JSON.stringify(options.killPoint)}` : '';
    const trace = histories.length === 1 ? result.trace : [];
    failures.push([`Seed ${options.seed}${killPoint}: ${result.failure}`, ...trace].join('\n'));
  }
  return { counts, failures: failures.slice(0, MAX_LISTED_FAILURE_COUNT) };
}

/** The history of `options` once for each side of each of its storage writes, with a kill there. */
export async function listKillVariants(options: HistoryOptions): Promise<HistoryOptions[]> {
  const { counts } = await runHistory(options);
  return listSeeds(counts.get('storage writes') ?? 0, 0).flatMap((writeIndex) =>
    [false, true].map((isAfterEffect) => ({
      ...options,
      killPoint: { writeIndex, isAfterEffect },
    })),
  );
}
