import path from 'node:path';

export const TOOL_DIRECTORY = path.resolve(__dirname, '..');

const ROOT_DIRECTORY = path.resolve(TOOL_DIRECTORY, '../..');

export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/narration/cache');
export const INTERPRETER_PATH = path.join(ROOT_DIRECTORY, 'output/narration/venv/bin/python');
export const MANIFEST_PATH = path.join(TOOL_DIRECTORY, 'manifest.json');
export const TIMINGS_PATH = path.join(
  ROOT_DIRECTORY,
  'packages/shared/src/recordings/timings.json'
);
