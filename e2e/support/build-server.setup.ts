import { test as setup } from '@playwright/test';

import { runBuild } from './build';
import { SERVER_BINARY } from './paths';

setup("build the server's dev entry", async () => {
  await runBuild(SERVER_BINARY, 'server', ['go', 'build', '-o', SERVER_BINARY, './dev']);
});
