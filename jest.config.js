// A zone east of UTC whose clocks change, so that a test notices code that assumes otherwise.
process.env.TZ = 'Europe/Berlin';

const onNode = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};

module.exports = {
  projects: [
    {
      ...onNode,
      displayName: 'domain',
      testMatch: ['<rootDir>/domain/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,dev/scripts,dev/seed,test/integration}/**/*.test.ts'],
      globalSetup: '<rootDir>/test/server/createTemplate.ts',
      globalTeardown: '<rootDir>/test/server/dropTemplate.ts',
    },
    require('./test/app/jest.project'),
  ],
  testTimeout: 60_000,
  collectCoverageFrom: ['{src,domain/src,server/src}/**/*.{ts,tsx}', '!**/__tests__/**'],
  coverageReporters: ['lcov', 'text-summary'],
  coverageThreshold: { global: { lines: 80 } },
};
