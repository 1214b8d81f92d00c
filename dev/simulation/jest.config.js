const [iosProject] = require('../../jest.config').projects;

// The full runs. They use Jest because the app's services import React Native.
module.exports = {
  ...iosProject,
  displayName: 'simulation',
  rootDir: '../..',
  testMatch: ['**/*.simulation.ts'],
  testTimeout: 3_600_000,
  // The Node build has the HTTP adapter that reaches the Go server.
  moduleNameMapper: { ...iosProject.moduleNameMapper, '^axios$': require.resolve('axios') },
  // A global is slow to look up inside Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Object', 'Promise', 'String', 'Symbol'],
};
