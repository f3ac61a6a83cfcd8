import { launchWithRecords, openStep, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

test('How it went shows the planned action, which opens its editor', async () => {
  await launchWithRecords({
    value: [buildRecord('value')],
    action: [buildRecord('action', { text: 'Water the plants', status: 'planned', doneAt: null })],
  });
  await openStep('L3S6');
  await pressControl('Water the plants, You planned this');

  expect(screen.getByDisplayValue('Water the plants')).toBeVisible();
});
