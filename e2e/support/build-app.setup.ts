import path from 'node:path';

import { test as setup } from '@playwright/test';

import { runBuild } from './build';
import { WEB_DIRECTORY } from './paths';

setup("export the app's dev entry for the browser", async () => {
  const exportArguments = ['--platform', 'web', '--no-minify', '--output-dir', WEB_DIRECTORY];
  const indexPath = path.join(WEB_DIRECTORY, 'index.html');
  await runBuild(indexPath, 'dev', ['npx', 'expo', 'export', ...exportArguments]);
});
