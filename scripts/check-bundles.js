// Exports the production entry for both platforms, and checks the bundles' contents and sizes.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/production');
const MAX_ANDROID_BUNDLE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 3_000_000;

const readJson = (file) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
const getSize = (file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size;

function reportCheck(isPassed, description) {
  console.log(`${isPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!isPassed) process.exitCode = 1;
}

function checkSize(name, sizeBytes, maxBytes) {
  reportCheck(sizeBytes <= maxBytes, `${name}: ${sizeBytes} bytes, limit ${maxBytes}`);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  cwd: REPOSITORY_ROOT,
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://salkim.example' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const devSources = sources.filter((source) => /^\/(dev|e2e)\//.test(source));
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetBytes = assetPaths.reduce((sum, assetPath) => sum + getSize(assetPath), 0);

  // Proves that the source map's paths have the form that the dev/ filter expects.
  reportCheck(sources.includes('/src/root.tsx'), `${platform} bundle contains /src/root.tsx`);
  reportCheck(devSources.length === 0, `${platform} files from dev/: [${devSources.join(', ')}]`);
  checkSize(`${platform} assets`, assetBytes, MAX_ASSET_BYTES);
}
checkSize('android Hermes bundle', getSize(fileMetadata.android.bundle), MAX_ANDROID_BUNDLE_BYTES);
