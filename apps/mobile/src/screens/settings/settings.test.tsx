import {
  enterText,
  failNextWrite,
  launchWithRecords,
  pressControl,
  setAppState,
} from '@test/appDriver';
import { buildRecord, buildRecordLists, FIXTURE_RECORD_LISTS } from '@test/fixtures/records';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listAllRecords } from '@/services/repository/listAllRecords';

const WEDNESDAY_REMINDER = buildRecord('reminderSetting', { days: [3], time: '09:00' });

async function openSettings(recordLists = {}) {
  const services = await launchWithRecords(recordLists);
  await pressControl('Settings');
  return services;
}

function listDeliveryDates({ pending }) {
  return [...pending.values()].map(({ firstDeliveryMs }) => new Date(firstDeliveryMs));
}

async function submitErase(confirmation) {
  await pressControl('Erase all data');
  await enterText('Type ERASE to confirm', confirmation);
  await pressControl('Erase everything');
}

describe('display', () => {
  test('text size stops at 160%', async () => {
    const { repository } = await openSettings();
    for (let pressCount = 0; pressCount < 7; pressCount += 1) await pressControl('Larger text');

    expect(await repository.profile.list()).toMatchObject([{ textScale: 1.6 }]);
  });

  test('the sample follows the text size and leaves room for system scaling', async () => {
    await openSettings();
    await pressControl('Larger text');

    const sample = screen.getByText('This is how your reading will look.');
    expect(sample).toHaveStyle({ fontSize: 18 * 1.1 });
    expect(sample.props.maxFontSizeMultiplier).toBeGreaterThan(2);
  });

  test('Dark overrides the system appearance', async () => {
    await openSettings();
    await pressControl('Dark');

    expect(screen.getByText('Text size')).toHaveStyle({ color: '#F1F5F9' });
  });

  test('the settings cache mirrors the profile', async () => {
    const { settingsCache } = await openSettings();
    await pressControl(/^Reduce motion/);

    expect(await settingsCache.read()).toMatchObject({ reduceMotion: true, onboardingDone: true });
  });

  test('a changed nickname shows in the greeting', async () => {
    await openSettings();
    await pressControl(/^Nickname/);
    await enterText('First name or nickname', ' Peg ');
    await pressControl('Save');
    await pressControl('Home');

    expect(screen.getByText('Good morning, Peg')).toBeVisible();
  });
});

describe('reminders', () => {
  test('turning them on schedules one notification per day', async () => {
    const { notifications, repository } = await openSettings();
    await pressControl(/^Reminders/);

    expect(notifications.pending.size).toBe(7);
    expect(await repository.reminderSetting.list()).toMatchObject([
      { enabled: true, scheduledIds: [...notifications.pending.keys()] },
    ]);
  });

  test('changing the time replaces the schedule', async () => {
    const { notifications } = await openSettings({ reminderSetting: [WEDNESDAY_REMINDER] });
    await pressControl(/^Time,/);
    await act(async () =>
      fireEvent(screen.getByLabelText('Choose a time'), 'change', new Date(2027, 0, 8, 19, 30))
    );

    expect(listDeliveryDates(notifications)).toEqual([new Date(2027, 0, 13, 19, 30)]);
  });

  test('the last day cannot be removed', async () => {
    await openSettings({ reminderSetting: [WEDNESDAY_REMINDER] });
    await pressControl('Wednesday');

    expect(screen.getByLabelText('Wednesday')).toBeChecked();
    expect(screen.getByText(/Keep one day or more/)).toBeVisible();
  });

  test('a failed write leaves the stored schedule in effect', async () => {
    const services = await openSettings({ reminderSetting: [WEDNESDAY_REMINDER] });
    failNextWrite(services);
    await pressControl('Monday');

    expect(listDeliveryDates(services.notifications)).toEqual([new Date(2027, 0, 13, 9)]);
  });

  test('a return to the app reschedules dropped notifications', async () => {
    const { notifications } = await openSettings({ reminderSetting: [WEDNESDAY_REMINDER] });
    notifications.pending.clear();
    await setAppState('active');

    expect(listDeliveryDates(notifications)).toEqual([new Date(2027, 0, 13, 9)]);
  });

  test('a withdrawn permission turns the toggle off with guidance', async () => {
    const { notifications } = await openSettings({ reminderSetting: [WEDNESDAY_REMINDER] });
    notifications.isPermitted = false;
    await setAppState('active');

    expect(screen.getByLabelText(/^Reminders/)).not.toBeChecked();
    expect(screen.getByText(/not allowing reminders/)).toBeVisible();
  });
});

describe('erase', () => {
  test('deletes every record type', async () => {
    const { repository } = await openSettings(FIXTURE_RECORD_LISTS);
    await submitErase(' ERASE ');

    expect(await listAllRecords(repository)).toEqual(buildRecordLists());
  });

  test('clears shared files, displayed notifications and the settings cache', async () => {
    const { files, notifications, settingsCache } = await openSettings();
    files.deleteSharedFiles.mockClear();
    await submitErase('ERASE');

    expect(files.deleteSharedFiles).toHaveBeenCalled();
    expect(notifications.dismissDisplayed).toHaveBeenCalled();
    expect(await settingsCache.read()).toBeNull();
  });

  test('refuses a lower-case confirmation', async () => {
    const { repository } = await openSettings();
    await submitErase('erase');

    expect(screen.getByText('Please type ERASE in capital letters.')).toBeVisible();
    expect(await repository.profile.list()).toHaveLength(1);
  });

  test('can be retried after a failure', async () => {
    const { repository } = await openSettings();
    jest.spyOn(repository, 'eraseAll').mockRejectedValueOnce(new Error('Injected erase failure.'));
    await submitErase('ERASE');
    expect(screen.getByText(/could not be erased/)).toBeOnTheScreen();
    await pressControl('Erase everything');

    expect(screen.getByLabelText('Begin')).toBeVisible();
  });
});
