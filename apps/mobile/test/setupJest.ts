import '@shopify/flash-list/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

setUpTests();

// React captures a stack trace for every element, and Jest raises Node's default limit to 100.
Error.stackTraceLimit = 10;
