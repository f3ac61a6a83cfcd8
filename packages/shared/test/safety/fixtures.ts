import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const EXAMPLE_FILES = ['examples', 'set1', 'set2', 'set3', 'set4', 'set5', 'patterns', 'indirect'];

function readFixture(name) {
  return readFileSync(join(__dirname, '../../src/safety/fixtures', `${name}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** Lines whose result does not depend on the length of the text around them. */
export const phraseExamples = EXAMPLE_FILES.flatMap(readFixture);
export const examples = [...phraseExamples, ...readFixture('hints')];
export const exceptionPairs = readFixture('exceptions');

/** The source of the published score. Do not tune the list to these. */
export const heldOutLines = readFixture('heldOutLines');
export const heldOutEntries = readFixture('heldOutEntries');
