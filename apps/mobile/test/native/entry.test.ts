/** @jest-environment ./test/repository/sqliteEnvironment.js */
import { createDevice, PLATFORMS } from '@test/doubles/device';

import { name as appName } from '../../app.json';

jest.mock('react-native-nitro-sqlite', () => jest.requireActual('@test/doubles/nitroSqlite'));

// With a cold cache, the first test transforms the whole app.
jest.setTimeout(180_000);

const BOOT_TIMEOUT_MS = 20_000;

test.each(PLATFORMS)('the entry point boots to Welcome on %s', async (os) => {
  createDevice(os);
  // Loaded after createDevice, so that they share the entry point's module registry.
  const { AppRegistry } = jest.requireActual('react-native');
  const { createElement } = jest.requireActual('react');
  const { render } = jest.requireActual('@testing-library/react-native/pure');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === appName);
  const view = render(createElement(getRoot()));

  expect(
    await view.findByRole('button', { name: 'Begin' }, { timeout: BOOT_TIMEOUT_MS })
  ).toBeTruthy();
  view.unmount();
});
