module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
  testTimeout: 60_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: {
    '\\.(ttf|tflite)$':
      '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@sayem314|uuid)',
  ],
  collectCoverageFrom: ['src/**/*.{ts,tsx}', '!**/*.generated.*'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { lines: 91 } },
};
