import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT } from './paths';

/** With `E2E_REUSE_BUILD=1`, an existing `outputPath` is kept. */
export async function runBuild(outputPath: string, directory: string, argv: [string, ...string[]]) {
  if (process.env.E2E_REUSE_BUILD === '1' && existsSync(outputPath)) return;
  const [command, ...commandArguments] = argv;
  await promisify(execFile)(command, commandArguments, {
    cwd: path.join(REPOSITORY_ROOT, directory),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
