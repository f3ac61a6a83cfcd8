import {
  advanceTime,
  enterText,
  launchWithRecords,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { createFakeServices } from '@test/fakeServices';
import { DEFAULT_PROFILE } from '@test/fixtures/defaultProfile';
import { buildRecord } from '@test/fixtures/records';
import { act, screen } from '@testing-library/react-native';

import { presentToast } from '@/hooks';

const LOCKED_RECORDS = {
  profile: [{ ...DEFAULT_PROFILE, lockEnabled: true }],
  crisisContact: [buildRecord('crisisContact', { label: 'Ruth' })],
};

async function backgroundAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

async function startEditingNickname() {
  await launchWithRecords(LOCKED_RECORDS);
  await pressControl('Unlock');
  await pressControl('Settings');
  await pressControl(/^Nickname/);
  await enterText('First name or nickname', 'Unsaved');
}

test('the lock hides Home from the screen and the screen reader at launch', async () => {
  await launchWithRecords(LOCKED_RECORDS);

  expect(screen.getByText('Linden is locked')).toBeVisible();
  expect(screen.queryByText(/Margaret/)).toBeNull();
});

test('a failed authentication keeps the app locked', async () => {
  const { deviceAuth } = await launchWithRecords(LOCKED_RECORDS);
  deviceAuth.authenticate.mockResolvedValue(false);
  await pressControl('Unlock');

  expect(screen.getByText('Linden is locked')).toBeVisible();
});

test('a device without a passcode opens without a prompt', async () => {
  const services = createFakeServices();
  services.deviceAuth.isDeviceSecure.mockResolvedValue(false);
  await launchWithRecords(LOCKED_RECORDS, services);

  expect(screen.getByText('Good morning, Margaret')).toBeVisible();
});

test('while locked, Help now can call a contact but not edit it or open the safety plan', async () => {
  await launchWithRecords(LOCKED_RECORDS);
  await pressControl('Help now');

  expect(screen.getByLabelText('Call Ruth')).toBeVisible();
  expect(screen.queryByLabelText(/^(Edit Ruth|Add a contact|My safety plan)/)).toBeNull();
});

test('unsaved text is hidden by the lock and survives it', async () => {
  await startEditingNickname();
  await backgroundAndReturn();
  expect(screen.queryByDisplayValue('Unsaved')).toBeNull();
  await pressControl('Unlock');

  expect(screen.getByDisplayValue('Unsaved')).toBeVisible();
});

test('an open dialog is unmounted while locked', async () => {
  await startEditingNickname();
  await pressControl('Back');
  expect(screen.getByLabelText('Discard')).toBeVisible();
  await backgroundAndReturn();

  expect(screen.queryByLabelText('Discard', { includeHiddenElements: true })).toBeNull();
});

test('the app state changes caused by the system prompt do not lock the app again', async () => {
  const { deviceAuth } = await launchWithRecords(LOCKED_RECORDS);
  let resolveAuthentication;
  deviceAuth.authenticate.mockReturnValue(
    new Promise((resolve) => (resolveAuthentication = resolve))
  );
  await pressControl('Unlock');
  await setAppState('background');
  resolveAuthentication(true);
  await setAppState('active');

  expect(screen.getByText('Good morning, Margaret')).toBeVisible();
});

test('a lock enabled in Settings engages at the next return', async () => {
  await launchWithRecords();
  await pressControl('Settings');
  await pressControl(/^Lock Linden/);
  expect(screen.queryByText('Linden is locked')).toBeNull();
  await backgroundAndReturn();

  expect(screen.getByText('Linden is locked')).toBeVisible();
});

test('the lock cannot be enabled without a passcode', async () => {
  const { deviceAuth } = await launchWithRecords();
  deviceAuth.isDeviceSecure.mockResolvedValue(false);
  await pressControl('Settings');
  await pressControl(/^Lock Linden/);

  expect(screen.getByLabelText(/^Lock Linden/)).not.toBeChecked();
  expect(screen.getByText(/First set a passcode/)).toBeOnTheScreen();
});

test('a toast with an action is not shown while locked', async () => {
  await launchWithRecords(LOCKED_RECORDS);
  act(() => presentToast('Discarded.', { label: 'Undo', onPress: jest.fn() }));
  expect(screen.queryByLabelText('Undo')).toBeNull();
  await pressControl('Unlock');

  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('the lock removes a toast', async () => {
  await launchWithRecords(LOCKED_RECORDS);
  await pressControl('Unlock');
  act(() => presentToast('Saved in your journal.'));

  await backgroundAndReturn();

  expect(screen.queryByText('Saved in your journal.')).toBeNull();
});

test.each([
  [1, 0],
  [3600, 1],
])(
  '%i s after an unlock that ended in the background, %i lock screens show',
  async (awaySec, expectedCount) => {
    const { deviceAuth } = await launchWithRecords(LOCKED_RECORDS);
    deviceAuth.authenticate.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 500, true))
    );
    await pressControl('Unlock');
    await setAppState('background');
    await advanceTime(500);

    jest.setSystemTime(Date.now() + awaySec * 1000);
    await setAppState('active');

    expect(screen.queryAllByText('Linden is locked')).toHaveLength(expectedCount);
  }
);
