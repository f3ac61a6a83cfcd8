import { advanceTime, pressControl, setAppState } from '@test/appDriver';
import { screen } from '@testing-library/react-native';

import { storeBackupFile } from '../backupFile';
import {
  device,
  emitEvent,
  isAndroid,
  isLockScreenVisible,
  launchAndUnlock,
  launchPhone,
  leaveApp,
  LOCKED_RECORDS,
  mountRoot,
} from '../phoneDriver';

async function returnWithUrl(url) {
  await leaveApp();
  await emitEvent('url', { url });
  await setAppState('active');
}

describe('a backup', () => {
  async function expectOneRestoreQuestion() {
    await advanceTime(1000);
    expect(screen.getByLabelText('Restore')).toBeVisible();
    await pressControl('Cancel');
    await leaveApp();
    await setAppState('active');
    expect(screen.queryByLabelText('Restore', { includeHiddenElements: true })).toBeNull();
  }

  test('opens once when it launches the app', async () => {
    await launchPhone({}, storeBackupFile());

    await expectOneRestoreQuestion();
  });

  test('opens once when the app is in the background', async () => {
    await launchPhone();
    await returnWithUrl(storeBackupFile());

    await expectOneRestoreQuestion();
  });

  test('opens once when the system recreates the root view for it', async () => {
    await launchPhone();
    screen.unmount();
    const url = storeBackupFile();
    if (isAndroid) await emitEvent('url', { url });
    await mountRoot(url);

    await expectOneRestoreQuestion();
  });

  test('is not read until the app is unlocked', async () => {
    device.fileSystem.state.bytesRead = 0;
    await launchPhone(LOCKED_RECORDS, storeBackupFile());
    expect(device.fileSystem.state.bytesRead).toBe(0);
    await pressControl('Unlock');

    await expectOneRestoreQuestion();
  });
});

describe.each([
  { url: 'linden://calm-now', queryScreen: () => screen.queryByLabelText('Start') },
  { url: 'linden://help-now', queryScreen: () => screen.queryByText(/not an emergency service/) },
])('the shortcut $url', ({ url, queryScreen }) => {
  test('opens before Begin', async () => {
    await mountRoot(url);

    expect(queryScreen()).toBeVisible();
  });

  test('opens when it launches a locked app', async () => {
    await launchPhone(LOCKED_RECORDS, url);

    expect(queryScreen()).toBeVisible();
  });

  test('opens above the lock screen, and not again after unlocking', async () => {
    await launchAndUnlock();
    await returnWithUrl(url);
    expect(queryScreen()).toBeVisible();
    await pressControl('Back');
    await pressControl('Unlock');

    expect(queryScreen()).toBeNull();
  });
});

test('a shortcut stays open when the lock is on but the passcode is gone', async () => {
  device.biometrics.state.hasPasscode = false;
  await launchPhone(LOCKED_RECORDS, 'linden://calm-now');

  expect(screen.getByLabelText('Start')).toBeVisible();
});

test('no other link opens anything', async () => {
  await launchPhone(LOCKED_RECORDS);
  for (const url of ['linden://journal', 'linden://help-now?call=1', 'constructor']) {
    await emitEvent('url', { url });
  }

  expect(isLockScreenVisible()).toBe(true);
});
