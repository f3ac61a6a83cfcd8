import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// React captures a stack trace for every element, and Jest raises Node's default limit to 100.
Error.stackTraceLimit = 10;

// React keeps this clock under fake timers. While it is constant, React captures those traces for
// only 10,000 elements, and its scheduling does not depend on the machine's speed.
performance.now = () => 0;

// The expected times are on a 12-hour clock, whatever the machine's locale.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (DateTimeFormat, [locales = 'en-US', options]) => new DateTimeFormat(locales, options),
});

// Scenes are decorative and would dominate render time. Scene.test.tsx renders the real ones.
jest.mock('@/components/illustrations/Scene', () => ({ Scene: () => null }));

// AppRegistry is a read-only module namespace, so tests spy on a copy.
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: {
    ...jest.requireActual('react-native/Libraries/ReactNative/AppRegistry').AppRegistry,
  },
}));
