import { createDevice } from '@test/doubles/device';

let state;
let deviceAuth;

beforeEach(() => {
  state = createDevice('android').biometrics.state;
  deviceAuth = jest.requireActual('./biometricsDeviceAuth').biometricsDeviceAuth;
});

test('a device with a passcode and no biometrics is secure', async () => {
  expect(await deviceAuth.isDeviceSecure()).toBe(true);
});

test('a device without a passcode is not secure', async () => {
  state.hasPasscode = false;
  expect(await deviceAuth.isDeviceSecure()).toBe(false);
});

test('authenticate accepts the passcode', async () => {
  expect(await deviceAuth.authenticate()).toBe(true);
});

test('authenticate resolves to false on cancellation', async () => {
  state.isCancelled = true;
  expect(await deviceAuth.authenticate()).toBe(false);
});
