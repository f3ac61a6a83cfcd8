import { getStep } from '@linden/shared';
import {
  advanceTime,
  enterText,
  launchWithRecords,
  openStep,
  pressControl,
  pressControls,
} from '@test/appDriver';
import { buildRecord } from '@test/fixtures/records';
import { act, screen } from '@testing-library/react-native';

const FIELD = 'Your words';

async function listEntryTexts({ repository }) {
  return (await repository.journalEntry.list()).map(({ text }) => text);
}

describe('an entry that another editor saves while its step is open', () => {
  const NEWER_TEXT = 'Ring Ann. Then sit in the garden.';
  let services;

  beforeEach(async () => {
    services = await launchWithRecords();
    await openStep('L5S7');
    await enterText(FIELD, 'Ring Ann.');
    await pressControl('Save');
    act(() => services.shortcuts.receiveUrl('linden://calm-now'));
    await advanceTime(0);
    await pressControls(/what helps me/, 'Change my note');
    await enterText(FIELD, NEWER_TEXT);
    await pressControls('Save', 'Back', 'Back');
  });

  test('shows its newer text in the step', () => {
    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(NEWER_TEXT);
  });

  test('is not overwritten by Mark complete', async () => {
    await pressControl('Mark complete');
    expect(await listEntryTexts(services)).toEqual([NEWER_TEXT]);
  });
});

test('"Start a new entry" in an emptied field restores the last save, not an autosaved fragment', async () => {
  const services = await launchWithRecords();
  await openStep('L4S5');
  await enterText(FIELD, 'Thank you for the forty years.');
  await pressControls('Save', 'Leave', new RegExp(`^${getStep('L4S5').title}`));
  await enterText(FIELD, 'Thank y');
  await advanceTime(5000);
  await enterText(FIELD, '');

  await pressControl('Start a new entry');

  expect(await listEntryTexts(services)).toEqual(['Thank you for the forty years.']);
});

test.each([
  ['a search', () => enterText('Search your journal', 'roses')],
  ['an earlier month', () => pressControls(/^Go to a month/, 'May')],
])("the Journal tab shows a step's entry although it was left on %s", async (_name, narrowList) => {
  await launchWithRecords({ journalEntry: [buildRecord('journalEntry')] });
  await pressControl('Journal');
  await narrowList();
  await advanceTime(300);
  await openStep('L4S5');
  await enterText(FIELD, 'Thank you.');

  await pressControls('Save', 'Mark complete', 'Back', 'Journal');

  expect(screen.getByLabelText(/^Thank you\./)).toBeVisible();
});
