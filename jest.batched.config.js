// Runs every test except those of test:faults, with the screen test files grouped into batches.
const path = require('node:path');

const mobileConfig = require('./apps/mobile/jest.config');
const { listScreenTests } = require('./apps/mobile/test/batches/listScreenTests');
const baseConfig = require('./jest.config');

const [, nodeProject] = baseConfig.projects;
const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

module.exports = {
  ...baseConfig,
  testSequencer: require.resolve('./tools/jest/sequencer'),
  projects: [
    {
      ...mobileConfig,
      rootDir: path.join(__dirname, 'apps/mobile'),
      testMatch: [...mobileConfig.testMatch, '**/*.batch.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '<rootDir>/test/(faults|model)/',
        ...listScreenTests().map(escapeRegExp),
      ],
    },
    nodeProject,
  ],
};
