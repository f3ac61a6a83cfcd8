import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// React captures a stack trace for every element, and Jest raises Node's default limit to 100.
Error.stackTraceLimit = 10;

// The expected times are on a 12-hour clock, whatever the machine's locale.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (DateTimeFormat, [locales = 'en-US', options]) => new DateTimeFormat(locales, options),
});

// Scenes are decorative and would dominate render time. Scene.test.tsx renders the real ones.
jest.mock('@/components/illustrations/Scene', () => ({ Scene: () => null }));
