module.exports = {
  // The key must equal the React Native preset's, in order to replace its transformer.
  transform: { '^.+\\.(js|ts|tsx)$': require.resolve('./transformer') },
  // Looking up a global is slow in Jest's sandbox. Fake timers must not replace any of these.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
  ],
};
