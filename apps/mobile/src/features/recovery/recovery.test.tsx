import { advanceTime, launchWithRecords, pressControl, setAppState } from '@test/appDriver';
import { createFakeServices } from '@test/fakeServices';
import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/services/repository/Repository';

function launchWithFailedRead(error = new Error('Injected read failure.')) {
  const services = createFakeServices();
  jest.spyOn(services.repository.profile, 'list').mockRejectedValueOnce(error);
  return launchWithRecords({}, services);
}

test('a retry after a failed first read shows the stored data', async () => {
  await launchWithFailedRead();
  await pressControl('Try again');

  expect(screen.getByText('Good morning, Margaret')).toBeVisible();
});

test('Help now works after a failed first read without writing', async () => {
  const { repository } = await launchWithFailedRead();
  await pressControl('Help now');
  await pressControl('United Kingdom');

  expect(screen.getByText('116 123')).toBeVisible();
  expect(await repository.preferences.list()).toEqual([]);
});

test('a newer database asks for an update', async () => {
  await launchWithFailedRead(new NewerDatabaseError());

  expect(screen.getByText(/Please update the app/)).toBeVisible();
});

test('a screen that throws is replaced by a page with Help now', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function ThrowingPicker() {
    throw new Error('Injected render failure.');
  }
  await launchWithRecords({}, { ...createFakeServices(), DateTimePicker: ThrowingPicker });
  await pressControl('Settings');
  await pressControl(/^Reminders/);
  await pressControl(/^Time,/);

  expect(screen.getByText('This page did not open')).toBeVisible();
  expect(screen.getByLabelText('Help now')).toBeVisible();
});

describe('a slow migration', () => {
  async function launchDuringMigration() {
    const services = createFakeServices();
    const migration = new Promise((resolve) => setTimeout(resolve, 4000));
    jest
      .spyOn(services.repository, 'open')
      .mockReturnValue(migration)
      .mockImplementationOnce((onProgress) => {
        setTimeout(onProgress, 2000, 0.5);
        return migration;
      });
    await launchWithRecords({}, services);
    await advanceTime(2000);
  }

  test('shows its progress, then opens the app', async () => {
    await launchDuringMigration();
    expect(screen.getByText('Getting ready: 50%')).toBeVisible();

    await advanceTime(2000);
    expect(screen.getByLabelText('Journal')).toBeVisible();
  });

  test('does not close Help now when it finishes', async () => {
    await launchDuringMigration();
    await pressControl('Help now');
    await advanceTime(2000);
    expect(screen.getByLabelText('United Kingdom')).toBeVisible();

    await pressControl('Back');
    expect(screen.getByLabelText('Journal')).toBeVisible();
  });
});

describe('compaction', () => {
  const launchAndSpy = async () => jest.spyOn((await launchWithRecords()).repository, 'compact');

  test('waits until nothing has been written for ten seconds', async () => {
    const compact = await launchAndSpy();
    await advanceTime(9000);
    await pressControl('Settings');
    await pressControl(/^Reduce motion/);
    await advanceTime(9000);
    expect(compact).not.toHaveBeenCalled();

    await advanceTime(60_000);
    expect(compact).toHaveBeenCalledTimes(1);
  });

  test('runs soon after the app is backgrounded', async () => {
    const compact = await launchAndSpy();
    await setAppState('background');
    await advanceTime(1000);

    expect(compact).toHaveBeenCalledTimes(1);
  });
});
