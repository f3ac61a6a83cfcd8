import { createDevice } from '@test/doubles/device';

test.each([
  [true, 'activateKeepAwake'],
  [false, 'deactivateKeepAwake'],
])('setEnabled(%s) calls %s', (isEnabled, methodName) => {
  const { keepAwake } = createDevice('ios');
  jest.requireActual('./nativeKeepAwake').nativeKeepAwake.setEnabled(isEnabled);
  expect(keepAwake[methodName]).toHaveBeenCalledTimes(1);
});
