import { launchWithRecords, pressControl } from '@test/appDriver';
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
