/** Runs the app from its entry point, on the real adapters over the doubles of the native modules. */
import { advanceTime, pressControl, setAppState } from '@test/appDriver';
import { installDevice } from '@test/doubles/device';
import { AUTHORIZATION_STATUS, createNotifeeDouble } from '@test/doubles/notifee';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildSaveChanges } from '@test/fixtures/records';
import { act, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';

import { App } from '@/App';

import { name as appName } from '../../../app.json';

jest.mock('react-native-nitro-sqlite', () => jest.requireActual('@test/doubles/nitroSqlite'));

// With a cold cache, the first test transforms the modules that React Native loads lazily.
jest.setTimeout(60_000);

export const isAndroid = Platform.OS === 'android';
export const device = installDevice(Platform.OS);
export const LOCKED_RECORDS = { profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }] };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');
const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === appName);

let services;

export const getRepository = () => services.repository;

/** Mounts a root view, as a new activity or scene does. */
export async function mountRoot(launchUrl?: string) {
  device.linking.getInitialURL.mockResolvedValue((isAndroid && launchUrl) || null);
  render(createElement(getRoot(), isAndroid ? {} : { launchUrl }));
  await advanceTime(0);
}

export async function launchPhone(recordLists = {}, launchUrl?: string) {
  const changes = buildSaveChanges({ profile: [DEFAULT_PROFILE], ...recordLists });
  await getRepository().applyChanges(changes);
  await mountRoot(launchUrl);
}

export async function launchAndUnlock(recordLists = {}) {
  await launchPhone({ ...LOCKED_RECORDS, ...recordLists });
  await pressControl('Unlock');
}

export const isLockScreenVisible = () => screen.queryByText('Linden is locked') !== null;

export async function emitEvent(eventName: string, payload?: object) {
  act(() => device.emitEvent(eventName, payload));
  await advanceTime(0);
}

export async function leaveApp() {
  if (!isAndroid) await setAppState('inactive');
  await setAppState('background');
  if (isAndroid) await emitEvent('activityStopped');
}

/**
 * Presses a control that opens a system dialog. installHandler makes a double await the dialog.
 * Returns a function that closes the dialog with a result.
 */
export async function openSystemDialog(controlName, installHandler) {
  let resolveDialog;
  installHandler(() => new Promise((resolve) => (resolveDialog = resolve)));
  await pressControl(controlName);
  await advanceTime(1000);
  if (!resolveDialog) throw new Error(`Pressing ${controlName} opened no system dialog.`);
  await setAppState(isAndroid ? 'background' : 'inactive');

  return async (result?: unknown) => {
    resolveDialog(result);
    await setAppState('active');
  };
}

export function openPermissionDialog(controlName) {
  return openSystemDialog(controlName, (handler) => (device.notifee.state.showPrompt = handler));
}

export function openShareSheet(controlName) {
  return openSystemDialog(controlName, (handler) =>
    device.share.open.mockImplementationOnce(handler)
  );
}

export async function openExportSheet() {
  await pressControl(/^Export journal/);
  return openShareSheet('Export');
}

export function grantNotifications() {
  const authorizationStatus = AUTHORIZATION_STATUS.authorized;
  Object.assign(device.notifee.state, { authorizationStatus, hasPrompted: true });
}

/** As in React Native. The SQLite queue would otherwise wait for the fake clock. */
function runImmediatesAsMicrotasks() {
  const pendingHandles = new Set();
  globalThis.clearImmediate = (handle) => pendingHandles.delete(handle);
  globalThis.setImmediate = (callback) => {
    const handle = Promise.resolve().then(() => pendingHandles.delete(handle) && callback());
    pendingHandles.add(handle);
    return handle;
  };
}

beforeEach(async () => {
  runImmediatesAsMicrotasks();
  if (!services) {
    await mountRoot();
    services = screen.UNSAFE_getByType(App).props.services;
    screen.unmount();
  }
  await services.repository.eraseAll();
  await services.settingsCache.clear();
  await services.files.deleteSharedFiles();
  device.fileSystem.files.clear();
  device.biometrics.state.hasPasscode = true;
  Object.assign(device.notifee.state, createNotifeeDouble(Platform.OS).state);
});
