import { createSampleData, createSampleHistory } from '../../../dev/sampleData';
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
  {
    name: 'journal-search',
    changes: createSampleData(),
    async open(page) {
      await pressControls(page, 'Journal');
      await getControl(page, 'Search your journal').fill('jose roses');
      await getText(page, /^roses$/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'journal-months',
    changes: createSampleHistory(730),
    open: (page) => pressControls(page, 'Journal', /^Go to a month, from January/, '2025'),
  },
  {
    name: 'journal-earlier-month',
    changes: createSampleHistory(730),
    open: (page) => pressControls(page, 'Journal', /^Go to a month, from January/, '2025', 'March'),
    inView: ['March 2025', 'Back to the newest'],
  },
  {
    name: 'journal-stored-entry',
    changes: ONE_ENTRY,
    open: (page) => pressControls(page, 'Journal', /roses came out/),
  },
  {
    name: 'journal-entry-day',
    open: (page) => pressControls(page, 'Journal', 'New entry', /, Change$/),
    inView: ['Yesterday'],
  },
  {
    name: 'journal-letter-day',
    open: (page) => pressControls(page, 'Journal', 'New entry', 'A letter to myself', /, Change$/),
    inView: ['In a month'],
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
  {
    name: 'journal-how-it-went',
    changes: createSampleData(),
    open: (page) => openStep(page, 'L3S6'),
  },
  { name: 'journal-step', open: (page) => openStep(page, 'L4S3') },
];
