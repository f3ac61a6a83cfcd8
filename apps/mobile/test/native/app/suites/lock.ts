import { advanceTime, pressControl, setAppState } from '@test/appDriver';
import { AUTHORIZATION_STATUS } from '@test/doubles/notifee';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

import {
  device,
  isAndroid,
  isLockScreenVisible,
  launchAndUnlock,
  launchPhone,
  leaveApp,
  LOCKED_RECORDS,
  openExportSheet,
  openPermissionDialog,
  openSystemDialog,
} from '../phoneDriver';

const MINUTE_MS = 60_000;

async function openSettings() {
  await launchAndUnlock({ journalEntry: [buildRecord('journalEntry')] });
  await pressControl('Settings');
}

describe.each([
  {
    name: 'permission dialog',
    result: AUTHORIZATION_STATUS.authorized,
    openDialog: () => openPermissionDialog(/^Reminders/),
  },
  {
    name: 'share sheet',
    result: { success: false },
    openDialog: openExportSheet,
  },
])('under the $name, the lock', ({ openDialog, result }) => {
  let closeDialog;

  beforeEach(async () => {
    await openSettings();
    closeDialog = await openDialog();
  });

  test('does not engage within a minute', async () => {
    await advanceTime(MINUTE_MS - 1);
    await closeDialog(result);
    await advanceTime(1);

    expect(isLockScreenVisible()).toBe(false);
  });

  test('engages when the user leaves the app', async () => {
    await leaveApp();

    expect(isLockScreenVisible()).toBe(true);
  });

  if (isAndroid) {
    test('engages after a minute', async () => {
      await advanceTime(MINUTE_MS);

      expect(isLockScreenVisible()).toBe(true);
    });

    test('engages after a minute in which timers were suspended', async () => {
      jest.setSystemTime(Date.now() + MINUTE_MS);
      await closeDialog(result);

      expect(isLockScreenVisible()).toBe(true);
    });
  }
});

describe('the lock', () => {
  test('opens after a slow passcode prompt that covers the app', async () => {
    await launchPhone(LOCKED_RECORDS);
    const closePrompt = await openSystemDialog('Unlock', (handler) =>
      device.biometrics.showPrompt.mockImplementationOnce(handler)
    );
    await leaveApp();
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
    await closePrompt();

    expect(isLockScreenVisible()).toBe(false);
  });

  test('shows as off once the passcode is removed', async () => {
    await openSettings();
    expect(screen.getByLabelText(/^Lock Linden/)).toBeChecked();
    await leaveApp();
    device.biometrics.state.hasPasscode = false;
    await setAppState('active');

    expect(screen.getByLabelText(/^Lock Linden/)).not.toBeChecked();
  });

  if (!isAndroid) {
    test.each([true, false])(
      'tells the scene delegate under a share sheet that isLockEnabled=%s',
      async (isLockEnabled) => {
        await openSettings();
        if (!isLockEnabled) await pressControl(/^Lock Linden/);
        await openExportSheet();

        expect(device.userDefaults).toEqual({ isLockEnabled });
      }
    );
  }
});
