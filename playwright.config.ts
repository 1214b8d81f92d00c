import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { ContractOptions } from './e2e/support/contract-fixtures';
import type { ServerOptions } from './e2e/support/server-fixtures';
import { BUILD_DIRECTORY } from './e2e/support/paths';

export default defineConfig<ContractOptions, ServerOptions>({
  testDir: 'e2e',
  outputDir: path.join(BUILD_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--no-first-run',
        // Phones do not hint glyphs, and hinting makes the spaces between words uneven.
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'build-server', testMatch: 'build-server.setup.ts', timeout: 600_000 },
    { name: 'build-app', testMatch: 'build-app.setup.ts', timeout: 600_000 },
    ...(['memory', 'server'] as const).map((backendName) => ({
      name: `contract-${backendName}`,
      testMatch: '*.contract.ts',
      dependencies: ['build-server'],
      use: { backendName },
    })),
    { name: 'e2e', testMatch: '*.spec.ts', dependencies: ['build-server', 'build-app'] },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.browser-bench.ts',
      dependencies: ['build-server', 'build-app'],
      timeout: 600_000,
      workers: 1,
    },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      dependencies: ['build-server', 'build-app'],
      timeout: 300_000,
      use: { isSeeded: true, deviceScaleFactor: 2 },
    },
  ],
});
