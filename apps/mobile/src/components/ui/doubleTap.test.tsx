import { screen } from '@testing-library/react-native';

import { doubleTap, launchWithRecords, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';

async function openStoredCheckIn() {
  const services = await launchWithRecords({ checkIn: [buildRecord('checkIn', { tags: [] })] });
  await pressControl('History');
  await pressControl(/, Edit$/);
  return services;
}

test.each([200, 500, 750])(
  'a second tap after %d ms does not confirm a deletion',
  async (intervalMs) => {
    const { repository } = await openStoredCheckIn();
    await doubleTap('Delete check-in', 'Delete', intervalMs);

    expect(await repository.checkIn.list()).toHaveLength(1);
  }
);

test('a second tap after a second confirms a deletion', async () => {
  const { repository } = await openStoredCheckIn();
  await doubleTap('Delete check-in', 'Delete', 1000);

  expect(await repository.checkIn.list()).toEqual([]);
});

test('a slow double tap does not act on the screen that Back returns to', async () => {
  await openStoredCheckIn();
  await doubleTap('Back', 'Back', 500);

  expect(screen.getByRole('heading', { name: 'History' })).toBeVisible();
});

test('a quick tap on a neighboring control is accepted', async () => {
  await openStoredCheckIn();
  await doubleTap('Sad', 'Anxious', 150);

  expect(screen.getByLabelText('Anxious')).toBeChecked();
});

test('a quick double tap toggles a chip once', async () => {
  await openStoredCheckIn();
  await doubleTap('Sad', 'Sad', 150);

  expect(screen.getByLabelText('Sad')).toBeChecked();
});

test('a second tap on an unchanged chip after half a second toggles it back', async () => {
  await openStoredCheckIn();
  await doubleTap('Sad', 'Sad', 500);

  expect(screen.getByLabelText('Sad')).not.toBeChecked();
});

test('text size answers every tap', async () => {
  await launchWithRecords();
  await pressControl('Settings');
  await doubleTap('Larger text', 'Larger text', 100);

  expect(screen.getByText('120%')).toBeVisible();
});

test('Help now answers the second tap', async () => {
  await launchWithRecords();
  await doubleTap(/^Hard moments/, 'Help now', 100);

  expect(screen.getByRole('heading', { name: 'Help now' })).toBeVisible();
});
