const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'sonner-native|supercluster|kdbush|@shopify/flash-list|p-queue|p-timeout';

const createProject = (platform, extensions) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: extensions.map((extension) => `<rootDir>/**/*.test.${extension}`),
  modulePathIgnorePatterns: ['<rootDir>/server/(?!src/limits)', '<rootDir>/dev/dist/'],
  moduleNameMapper: {
    '^react-native-reanimated/mock$': '<rootDir>/test/reanimated.js',
    '^@/(.*)$': '<rootDir>/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
  ),
});

// Screens (.tsx) run under both presets. Logic (.ts) is the same on both platforms and runs once.
module.exports = {
  // With an empty cache, the first screen test waits for Babel to transform the whole app.
  testTimeout: 300_000,
  projects: [createProject('ios', ['ts', 'tsx']), createProject('android', ['tsx'])],
};
