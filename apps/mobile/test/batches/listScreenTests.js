const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '../..');
/** Its tests belong to test:faults. */
const MODEL_DIRECTORY = path.join(APP_DIRECTORY, 'test/model');
const TEST_FILE_PATTERN = /\.test\.tsx?$/;
/** Matches a test file that needs a sandbox of its own. */
const ISOLATED_SOURCE_PATTERN = /jest\.mock\(|@jest-environment|@isolated/;

function listTestFiles(directoryName) {
  const directory = path.join(APP_DIRECTORY, directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => TEST_FILE_PATTERN.test(fileName))
    .map((fileName) => path.join(directory, fileName));
}

/** Lists the test files that render the whole app and can share a sandbox, largest first. */
function listScreenTests() {
  return ['src', 'test']
    .flatMap(listTestFiles)
    .filter((filePath) => !filePath.startsWith(MODEL_DIRECTORY))
    .sort()
    .map((filePath) => ({ filePath, source: readFileSync(filePath, 'utf8') }))
    .filter(({ source }) => source.includes("/appDriver'") && !ISOLATED_SOURCE_PATTERN.test(source))
    .sort((first, second) => second.source.length - first.source.length)
    .map(({ filePath }) => filePath);
}

module.exports = { listScreenTests };
