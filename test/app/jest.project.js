const UNCOMPILED = [
  '(@|lucide-)?react-native',
  '@?expo',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  displayName: 'app',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  clearMocks: true,
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};
