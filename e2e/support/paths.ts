import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

/** Runs that happen at the same time need different values of `E2E_BUILD_DIRECTORY`. */
export const BUILD_DIRECTORY = path.resolve(
  REPOSITORY_ROOT,
  process.env.E2E_BUILD_DIRECTORY ?? 'build/e2e',
);
export const WEB_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');
export const SERVER_BINARY = path.join(BUILD_DIRECTORY, 'salkim-dev');
