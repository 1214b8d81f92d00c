import { setTimeout as sleep } from 'node:timers/promises';

import { Backend } from '../../e2e/support/backend';
import { runBuild } from '../../e2e/support/build';
import { SERVER_BINARY } from '../../e2e/support/paths';
import { startServerProcess, type ServerProcess } from '../../e2e/support/server-process';
import { createServerControls } from '../server-controls';
import { runAndReport, selectSeeds } from './report';

const HISTORY_COUNT = 200;

let serverProcess: ServerProcess;

beforeAll(async () => {
  await runBuild(SERVER_BINARY, 'server', ['go', 'build', '-o', SERVER_BINARY, './dev']);
  serverProcess = await startServerProcess({ SEED: 'false' });
});

afterAll(() => serverProcess.stop());

function createBackend(): Backend {
  return new Backend(serverProcess.url, createServerControls(serverProcess.url, sleep));
}

test('no second is lost or doubled against the Go server', async () => {
  const histories = selectSeeds(HISTORY_COUNT).map((seed) => ({ seed, createBackend }));
  expect(await runAndReport('Go server', histories)).toEqual([]);
});
