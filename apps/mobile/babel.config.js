const path = require('node:path');
const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias: { '@': path.join(__dirname, 'src') }, extensions: ['.ts', '.tsx'] },
    ],
    // Required by zod.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      // Without the version, Babel copies every helper newer than 7.0 into each module that uses it.
      presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
    },
  },
};
