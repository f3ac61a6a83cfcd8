const { availableParallelism } = require('node:os');

const projectDefaults = require('./tools/jest/projectDefaults');

// A zone with daylight saving and a UTC offset, so that UTC-based date logic fails its tests.
process.env.TZ = 'America/New_York';

module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  // On an empty cache, the first test of a screen also compiles the app.
  testTimeout: 120_000,
  projects: [
    '<rootDir>/apps/mobile',
    {
      ...projectDefaults,
      displayName: 'node',
      roots: ['<rootDir>/packages', '<rootDir>/tools'],
      testMatch: ['**/*.test.ts'],
    },
  ],
};
