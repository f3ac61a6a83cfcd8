import { parseBackup } from '@linden/shared';
import { screen } from '@testing-library/react-native';

import { launchWithRecords } from '../appDriver';
import backupV1 from '../fixtures/backup-v1.json';
import { pressControls } from '../model/writingScreens';

const ENTRIES = [
  {
    prompt:
      'Write a note for your next hard day. What can you try first? Who can you call? What will you need to hear?',
    text: 'Ring Ruth.',
    controls: ['Calm now', 'My note, and what helps me'],
  },
  {
    prompt: 'Write a few lines for yourself to find a year from now.',
    text: 'Are you sleeping?',
    controls: ['Open the letter'],
  },
  { prompt: 'What did you first notice about Tom?', text: 'The hat.', controls: ['Remembering'] },
  {
    prompt: 'What would you like to say to your partner today?',
    text: 'Thank you.',
    controls: ['Remembering'],
  },
];

let upgradedEntries;

beforeAll(async () => {
  const journalEntry = ENTRIES.map(({ prompt, text }, index) => ({
    ...backupV1.records.journalEntry[0],
    id: `entry-${index}`,
    localDate: '2026-01-08',
    prompt,
    text,
  }));
  const records = { ...backupV1.records, journalEntry };
  const { backup } = await parseBackup(JSON.stringify({ ...backupV1, records }));
  upgradedEntries = backup.records.journalEntry;
});

test.each(ENTRIES)('the version 1 entry $text is found through $controls', async (entry) => {
  await launchWithRecords({ journalEntry: upgradedEntries });
  await pressControls(entry.controls);

  expect(screen.getByText(entry.text)).toBeVisible();
});
