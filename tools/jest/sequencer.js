const { default: Sequencer } = require('@jest/test-sequencer');

const isBatch = ({ path }) => path.endsWith('.batch.ts');

/** Starts the batches first. They run longest, but on an empty cache Jest sorts by file size. */
module.exports = class BatchesFirstSequencer extends Sequencer {
  async sort(tests) {
    const sortedTests = await super.sort(tests);
    return [...sortedTests.filter(isBatch), ...sortedTests.filter((test) => !isBatch(test))];
  }
};
