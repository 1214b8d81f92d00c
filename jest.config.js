const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(lucide-react-native|'),
    ),
  };
}

module.exports = {
  // Screen tests (.tsx) run on both platforms. Logic tests (.ts) run once, and share the iOS
  // project's transform cache.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
  // Jest leaves one core free, which on two cores means no parallelism.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // The first render of a file transforms React Native, which exceeds the 5 s default.
  testTimeout: 120_000,
};
