import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// React captures a stack trace for every element, and Jest raises Node's default limit to 100.
Error.stackTraceLimit = 10;

// Scenes are decorative and would dominate render time. Scene.test.tsx renders the real ones.
jest.mock('@/components/illustrations/Scene', () => ({ Scene: () => null }));
