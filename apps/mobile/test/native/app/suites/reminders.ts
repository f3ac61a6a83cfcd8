import { advanceTime, enterText, pressControl, setAppState } from '@test/appDriver';
import { ANDROID_DELETE_DELAY_MS, AUTHORIZATION_STATUS } from '@test/doubles/notifee';
import { buildRecord } from '@test/fixtures/records';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { storeBackupFile } from '../backupFile';
import {
  device,
  getRepository,
  grantNotifications,
  isAndroid,
  launchAndUnlock,
  launchPhone,
  leaveApp,
  mountRoot,
  openPermissionDialog,
} from '../phoneDriver';

const SWITCH_NAME = /^Reminders/;
const MONDAY_RECORDS = {
  reminderSetting: [buildRecord('reminderSetting', { enabled: true, time: '09:00', days: [1] })],
};

async function listReminderHours() {
  await advanceTime(ANDROID_DELETE_DELAY_MS);
  const reminders = [...device.notifee.state.pending.values()];
  return reminders.map(({ trigger }) => new Date(trigger.timestamp).getHours());
}

async function openReminderSettings(launch = launchPhone) {
  grantNotifications();
  await launch(MONDAY_RECORDS);
  await pressControl('Settings');
}

async function answerFirstPrompt(authorizationStatus) {
  await launchPhone();
  await pressControl('Settings');
  const closeDialog = await openPermissionDialog(SWITCH_NAME);
  await closeDialog(authorizationStatus);
}

async function expectOffWithGuidance() {
  expect(screen.getByLabelText(SWITCH_NAME)).not.toBeChecked();
  expect(screen.getByText(/not allowing reminders/)).toBeVisible();
  expect(await listReminderHours()).toEqual([]);
}

describe('notification permission', () => {
  test('is not requested by a first launch', async () => {
    await mountRoot();

    expect(screen.getByLabelText('Begin')).toBeVisible();
    expect(device.notifee.state.hasPrompted).toBe(false);
  });

  test('once granted, schedules every day', async () => {
    await answerFirstPrompt(AUTHORIZATION_STATUS.authorized);

    expect(await listReminderHours()).toHaveLength(7);
  });

  test('once refused, leaves the switch off with guidance', async () => {
    await answerFirstPrompt(AUTHORIZATION_STATUS.denied);

    await expectOffWithGuidance();
  });

  test('once withdrawn, turns the switch off with guidance', async () => {
    await openReminderSettings();
    await leaveApp();
    device.notifee.state.authorizationStatus = AUTHORIZATION_STATUS.denied;
    await setAppState('active');

    await expectOffWithGuidance();
  });

  test('is requested after a restore on a new phone, which then schedules', async () => {
    await mountRoot(storeBackupFile());
    await advanceTime(1000);
    const closeDialog = await openPermissionDialog('Restore');
    await closeDialog(AUTHORIZATION_STATUS.authorized);

    const [{ enabled, days }] = await getRepository().reminderSetting.list();
    expect(enabled).toBe(true);
    expect(await listReminderHours()).toHaveLength(days.length);
  });
});

describe('Erase', () => {
  async function submitErase() {
    await pressControl(/^Erase all data/);
    await enterText('Type ERASE to confirm', 'ERASE');
    await pressControl('Erase everything');
  }

  test('cancels the reminders', async () => {
    await openReminderSettings();
    await submitErase();

    expect(await listReminderHours()).toEqual([]);
  });

  test('leaves the reminders scheduled when it fails', async () => {
    await openReminderSettings();
    jest
      .spyOn(getRepository(), 'eraseAll')
      .mockImplementationOnce(
        () => new Promise((_, reject) => setTimeout(reject, 100, new Error('SQLITE_FULL')))
      );
    await submitErase();
    await advanceTime(100);

    expect(screen.getByText(/could not be erased/)).toBeOnTheScreen();
    expect(await listReminderHours()).toEqual([9]);
  });
});

describe('the time picker', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue(undefined);
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

  const isPickerOpen = () =>
    isAndroid
      ? openDialog.mock.calls.length > dismissDialog.mock.calls.length
      : screen.queryByLabelText('Choose a time', { includeHiddenElements: true }) !== null;

  function pickTime(date) {
    const nativeEvent = { timestamp: date.getTime() };
    if (isAndroid) act(() => openDialog.mock.lastCall[0].onValueChange({ nativeEvent }, date));
    else fireEvent(screen.getByLabelText('Choose a time'), 'change', { nativeEvent });
  }

  test('moves the reminder', async () => {
    await openReminderSettings();
    await pressControl(/^Time,/);
    pickTime(new Date(2027, 0, 8, 21, 30));

    expect(await listReminderHours()).toEqual([21]);
  });

  test('does not stay above the lock screen', async () => {
    await openReminderSettings(launchAndUnlock);
    await pressControl(/^Time,/);
    expect(isPickerOpen()).toBe(true);
    await leaveApp();

    expect(isPickerOpen()).toBe(false);
  });
});
