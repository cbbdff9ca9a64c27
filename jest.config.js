const { availableParallelism } = require('node:os');

const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** A worker that renders screens takes about 1.5 GB. */
const MAX_WORKER_COUNT = 6;
const SCRIPT_PATTERN = '\\.[jt]sx?$';
const TEST_ROOTS = '<rootDir>/{src,dev,scripts}';
const PLATFORM_TESTS = '<rootDir>/src/platform/*.test.ts';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/output/'],
};

function createPhoneProject(platform, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: [`${TEST_ROOTS}/**/*.test.tsx`, PLATFORM_TESTS],
    transform: {
      ...preset.transform,
      // The React Compiler runs here as it does in Metro, so tests see the same memoization.
      [SCRIPT_PATTERN]: [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/setup-shared.ts',
      '<rootDir>/dev/testing/setup-phone.ts',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first render of a run transforms the whole route tree.
  testTimeout: 240_000,
  // Jest's default of one less than the core count would leave a two-core machine one worker.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [`${TEST_ROOTS}/**/*.test.ts`],
      testPathIgnorePatterns: ['<rootDir>/src/platform/[^/]+$'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-shared.ts'],
    },
    createPhoneProject('ios', getIOSPreset()),
    createPhoneProject('android', getAndroidPreset()),
  ],
};
