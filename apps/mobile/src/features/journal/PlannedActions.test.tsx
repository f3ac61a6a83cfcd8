import { launchWithRecords, openStep, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { closeAndRelaunch } from '@test/interruptions';
import { screen } from '@testing-library/react-native';

test('How it went shows the action planned in Lesson 3, which opens its editor', async () => {
  const services = await launchWithRecords({ value: [buildRecord('value')] });
  await openStep('L3S3');
  for (const name of ['Plan an action', 'Water the plants', 'Save']) await pressControl(name);
  await closeAndRelaunch(services);
  await openStep('L3S6');
  await pressControl('Water the plants, You planned this');

  expect(screen.getByDisplayValue('Water the plants')).toBeVisible();
});

test('How it went leaves out newer actions planned elsewhere', async () => {
  await launchWithRecords({
    value: [buildRecord('value')],
    action: ['L3S3', 'L3S5', 'L4S6', null].map((stepId, index) =>
      buildRecord('action', {
        id: `action-${index}`,
        stepId,
        text: `Planned in ${stepId}`,
        createdAt: `2027-01-0${index + 1}T10:00:00.000Z`,
      })
    ),
  });
  await openStep('L3S6');

  expect(screen.getAllByText(/^Planned in/).map(({ props }) => props.children)).toEqual([
    'Planned in L3S3',
    'Planned in L3S5',
  ]);
});
