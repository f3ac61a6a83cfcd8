import { launchWithRecords, pressControl } from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { screen } from '@testing-library/react-native';

async function openWhatHelps(recordLists) {
  await launchWithRecords(recordLists);
  await pressControl(/^Hard moments/);
  await pressControl(/^What helps me/);
}

test('What helps me lists a favorite practice', async () => {
  await openWhatHelps({
    favoritePractice: [buildRecord('favoritePractice', { id: 'emptyHouse' })],
  });

  expect(screen.getByText('The empty house')).toBeVisible();
});

test('What helps me shows a rating of zero', async () => {
  await openWhatHelps({
    exerciseSession: [buildRecord('exerciseSession', { intensityBefore: 3, intensityAfter: 0 })],
  });

  expect(screen.getByText('27 May 2026. Before: 3. After: 0.')).toBeVisible();
});
