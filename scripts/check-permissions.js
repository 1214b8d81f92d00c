// Checks that the resolved app config asks for exactly what the app uses.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: path.dirname(__dirname),
  encoding: 'utf8',
});
const { android, ios } = JSON.parse(output)._internal.modResults;

function listAndroidPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

// Gradle later merges in the libraries' own: ACCESS_NETWORK_STATE, POST_NOTIFICATIONS and so on.
assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
]);
assert.deepEqual(listAndroidPermissions({ isRemoved: true }), [
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]);
assert.deepEqual(
  Object.keys(ios.infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key)),
  ['NSPhotoLibraryUsageDescription'],
);
assert.deepEqual(Object.keys(ios.entitlements), [
  'com.apple.developer.usernotifications.time-sensitive',
]);
console.log('ok   permissions and entitlements');
