const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'sonner-native|supercluster|kdbush|@shopify/flash-list|p-queue|p-timeout';

/** What can differ by platform: the native views, the basic controls, and each route's render. */
const PLATFORM_SPECIFIC_TESTS = [
  '<rootDir>/adapters/device/*.test.tsx',
  '<rootDir>/components/ui/*.test.tsx',
  '<rootDir>/test/routes.test.tsx',
];

/** A lookup of a global is slow in Jest's sandbox, so each module receives these as parameters. */
const FREQUENTLY_USED_GLOBALS = ['__DEV__', 'Array', 'Error', 'Map', 'Math', 'Object', 'String'];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  modulePathIgnorePatterns: ['<rootDir>/server/(?!src/limits)', '<rootDir>/dev/dist/'],
  moduleNameMapper: {
    '^react-native-reanimated/mock$': '<rootDir>/test/reanimated.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // p-queue starts its next task in a microtask, which must not wait for a fake clock.
  fakeTimers: { doNotFake: ['queueMicrotask'] },
  resolver: 'react-native-worklets/jest/resolver',
  globals: { __DEV__: true },
  sandboxInjectedGlobals: FREQUENTLY_USED_GLOBALS,
  transform: { '\\.[jt]sx?$': ['<rootDir>/test/transformer.js', { platform }] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
});

module.exports = {
  // With an empty cache, the first screen test waits for its modules to be transformed.
  testTimeout: 300_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', PLATFORM_SPECIFIC_TESTS),
  ],
};
