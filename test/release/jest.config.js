module.exports = {
  displayName: 'release',
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
  // Metro already uses every core.
  maxWorkers: 1,
  testTimeout: 10 * 60_000,
};
