// Compiles with SWC, which is many times faster than Babel on an empty cache.
const path = require('node:path');

const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const PARSERS_BY_EXTENSION = {
  '.js': { syntax: 'flow', jsx: true, all: true, enums: true, components: true },
  '.ts': { syntax: 'typescript' },
  '.tsx': { syntax: 'typescript', tsx: true },
};
const APP_SOURCE_DIRECTORY = path.join(__dirname, '../../apps/mobile/src');
const WORKLET_SOURCE_PATTERN = /react-native-reanimated|'worklet'/;
const TEST_PATH_PATTERN = /\.test\.tsx?$|[\\/](mobile|shared)[\\/]test[\\/]/;

const babelTransformer = babelJest.createTransformer({
  configFile: require.resolve('../../apps/mobile/babel.config.js'),
});

function createSwcTransformers(lazy) {
  return Object.fromEntries(
    Object.entries(PARSERS_BY_EXTENSION).map(([extension, parser]) => [
      extension,
      swcJest.createTransformer({
        swcrc: false,
        jsc: {
          parser,
          transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
        },
        module: { type: 'commonjs', strictMode: false, lazy },
      }),
    ])
  );
}

// As with Metro's inline requires, a module loads on first use, so a test loads only its screens.
const lazyTransformers = createSwcTransformers({ patterns: ['.'] });
// Test code imports eagerly, because Jest hooks must be registered before the first test starts.
const eagerTransformers = createSwcTransformers(false);

function selectTransformer(source, filePath) {
  // Worklets have only a Babel plugin.
  if (filePath.startsWith(APP_SOURCE_DIRECTORY) && WORKLET_SOURCE_PATTERN.test(source)) {
    return babelTransformer;
  }
  const transformers = TEST_PATH_PATTERN.test(filePath) ? eagerTransformers : lazyTransformers;
  return transformers[path.extname(filePath)];
}

module.exports = {
  getCacheKey: (source, filePath, options) =>
    selectTransformer(source, filePath).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    selectTransformer(source, filePath).process(source, filePath, options),
};
