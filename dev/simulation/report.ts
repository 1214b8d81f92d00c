import { listSeeds, runHistories } from './run-histories';
import type { HistoryOptions } from './world';

/** `SEEDS=17` runs one history and prints its trace on a failure; `SEEDS=100-199` runs a range. */
export function selectSeeds(defaultCount: number): number[] {
  const range = process.env.SEEDS ?? `1-${defaultCount}`;
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(range) ?? [];
  const count = Number(last) - Number(first) + 1;
  if (!(count > 0))
    throw new Error(`SEEDS must be a number or an ascending range, not "${range}".`);
  return listSeeds(count, Number(first));
}

/** Prints the counts of the run, and resolves with its failures. */
export async function runAndReport(title: string, histories: HistoryOptions[]): Promise<string[]> {
  const { counts, failures } = await runHistories(histories);
  const rows = [...counts]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([name, count]) => `${count.toLocaleString('en').padStart(12)}  ${name}`);
  process.stdout.write([title, ...rows, '', ''].join('\n'));
  return failures;
}
