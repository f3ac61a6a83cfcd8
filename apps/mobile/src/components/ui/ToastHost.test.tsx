import { advanceTime, launchWithRecords, pressControl } from '@test/appDriver';
import { act, screen } from '@testing-library/react-native';

import { presentToast } from '@/hooks';

const offerUndo = () => act(() => presentToast('Discarded.', { label: 'Undo', onPress() {} }));

async function closeSheet() {
  await pressControl('Close');
  await advanceTime(1000);
}

test('a toast shows after a sheet has closed', async () => {
  await launchWithRecords();
  await pressControl('Calm now');
  await closeSheet();
  offerUndo();

  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('a toast outlasts the sheet in which it appeared', async () => {
  await launchWithRecords();
  await pressControl('Calm now');
  offerUndo();
  await closeSheet();

  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('a toast that is showing when a sheet opens is on screen once', async () => {
  await launchWithRecords();
  offerUndo();
  await pressControl('Calm now');

  expect(screen.getAllByLabelText('Undo', { includeHiddenElements: true })).toHaveLength(1);
});
