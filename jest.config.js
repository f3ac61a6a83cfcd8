const { availableParallelism } = require('node:os');

// A zone with daylight saving and a UTC offset, so that UTC-based date logic fails its tests.
process.env.TZ = 'America/New_York';

module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  projects: [
    '<rootDir>/apps/mobile',
    {
      displayName: 'node',
      roots: ['<rootDir>/packages', '<rootDir>/tools'],
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: require.resolve('./apps/mobile/babel.config.js') }],
      },
    },
  ],
};
