/** Packages that publish untranspiled or ES module code. */
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  // With a cold cache, the first test also transforms the React Native modules that it loads.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironment: '<rootDir>/src/test-utils/TimeZoneEnvironment.js',
      testMatch: ['<rootDir>/{src,contract,dev,scripts}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/src/test-utils/setup.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
    },
    '<rootDir>/server/jest.config.js',
  ],
};
