import { createSampleData } from '../../../dev/sampleData';
import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { getControl, getText, openStep, pressControls } from '../previewDriver';

const ONE_ENTRY = buildSaveChanges({ journalEntry: [buildRecord('journalEntry')] });

export const scenarios = [
  { name: 'journal-empty', open: (page) => pressControls(page, 'Journal') },
  {
    name: 'journal-full',
    changes: createSampleData(),
    open: (page) => pressControls(page, 'Journal'),
  },
  {
    name: 'journal-no-match',
    changes: ONE_ENTRY,
    async open(page) {
      await pressControls(page, 'Journal');
      await getControl(page, 'Search your journal').fill('harbour');
      await getText(page, /^No entry/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'journal-new-entry', open: (page) => pressControls(page, 'Journal', 'New entry') },
  {
    name: 'journal-prompts',
    open: (page) => pressControls(page, 'Journal', 'New entry', 'Ideas to write about'),
  },
  {
    name: 'journal-entry-safety-banner',
    changes: ONE_ENTRY,
    async open(page) {
      await pressControls(page, 'Journal', /roses came out/);
      await getControl(page, 'Your words').fill(
        'The roses came out today. Some nights I want to die.'
      );
      await getControl(page, /Find someone to talk to/).waitFor();
    },
  },
  {
    name: 'journal-overflow',
    async open(page) {
      await pressControls(page, 'Journal', 'New entry');
      await getControl(page, 'Your words').fill('A long day. '.repeat(830));
      await getControl(page, 'Your words').fill('A long day. '.repeat(840));
    },
  },
  { name: 'journal-step', open: (page) => openStep(page, 'L4S3') },
];
