/** @jest-environment ./test/repository/sqliteEnvironment.js */
import './suites';

// Jest resolves React Native's iOS files. A second project would transform every module again.
jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android')
);
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android')
);
