import { writeFile } from 'node:fs/promises';

import { test as base } from '@playwright/test';

import { createServerControls, type ServerControls } from '../../dev/server-controls';
import { START_TIME } from '../../dev/testing/start-time';
import { Backend } from './backend';
import { startServerProcess, type ServerProcess } from './server-process';

export interface ServerOptions {
  /** Whether the database has the test logins. */
  isSeeded: boolean;
}

interface ServerFixtures {
  /** An option: the instant at which the test's clocks start. */
  startTime: string;
  server: Backend<ServerControls>;
}

/** The server's clock is global, so each worker has its own server and database. */
export const test = base.extend<ServerFixtures, ServerOptions & { serverProcess: ServerProcess }>({
  isSeeded: [false, { option: true, scope: 'worker' }],
  startTime: [START_TIME, { option: true }],

  serverProcess: [
    async ({ isSeeded }, provide) => {
      // The seeded history ends at the server's start time, which must be the tests'.
      const settings = { SEED: String(isSeeded), CLOCK_START: START_TIME };
      const serverProcess = await startServerProcess(settings);
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ serverProcess, startTime }, provide, testInfo) {
    const controls = createServerControls(serverProcess.url);
    await controls.setClock(Date.parse(startTime));
    await provide(new Backend(serverProcess.url, controls));

    const output = serverProcess.takeOutput();
    if (testInfo.status !== 'passed') await writeFile(testInfo.outputPath('server.log'), output);
  },
});
