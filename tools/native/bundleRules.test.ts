import { findBundleViolations, MAX_BYTECODE_BYTES } from './bundleRules';

test('accepts app and library sources at the size limit', () => {
  const sourcePaths = ['apps/mobile/src/App.tsx', 'node_modules/library/dev/index.js'];
  expect(findBundleViolations(sourcePaths, MAX_BYTECODE_BYTES)).toEqual([]);
});

test.each([
  'apps/mobile/dev/main.tsx',
  'apps/mobile/test/doubles/device.ts',
  'packages/shared/src/rules/reminders.test.ts',
  'tools/brand/leaf.ts',
])('rejects %s', (sourcePath) => {
  expect(findBundleViolations([sourcePath], 0)).toEqual([expect.stringContaining(sourcePath)]);
});

test('rejects bytecode one byte over the limit', () => {
  expect(findBundleViolations([], MAX_BYTECODE_BYTES + 1)).toHaveLength(1);
});
