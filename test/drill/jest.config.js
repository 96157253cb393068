const { projects } = require('../../jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'server'),
  displayName: 'drill',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/drill/*.test.ts'],
  testTimeout: 120_000,
  verbose: true,
};
