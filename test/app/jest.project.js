const UNCOMPILED = [
  '(@|lucide-)?react-native',
  '@?expo',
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
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
};
