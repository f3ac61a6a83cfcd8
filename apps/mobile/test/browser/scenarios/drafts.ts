import { createDraft, UNKNOWN_SUBJECT } from '@linden/shared';

import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { getControl, getText, openStep, pressControls } from '../previewDriver';

const LETTER = buildRecord('journalEntry', {
  stepId: 'L4S5',
  prompt: 'What would you like to say to your partner today?',
  text: 'The roses came out today. I said hello to them for you.',
});

function buildChanges(form, subject, fields, recordLists = {}) {
  const draft = createDraft({ form, subject }, fields, new Date(2027, 0, 3, 21));
  return buildSaveChanges({ ...recordLists, draft: [draft] });
}

const openNewAction = (page) =>
  pressControls(page, 'Journal', /^Values & Actions/, 'Add an action for Family');

export const scenarios = [
  {
    name: 'draft-restored',
    changes: buildChanges(
      'newAction',
      'family',
      { text: 'Ask Ann to lunch', dueDate: '2027-01-09' },
      { value: [buildRecord('value')] }
    ),
    open: openNewAction,
    inView: ['Throw it away', 'Save'],
  },
  {
    name: 'draft-offered',
    changes: buildChanges(
      'newAction',
      UNKNOWN_SUBJECT,
      { text: 'Ask Ann to lunch' },
      { value: [buildRecord('value')] }
    ),
    open: openNewAction,
    inView: ['Use it here', 'Throw it away'],
  },
  {
    name: 'draft-earlier-check-in',
    changes: buildChanges('newCheckIn', '2027-01-03', {
      mood: 2,
      note: 'A long evening. The house was so quiet that I left the radio on in both rooms.',
    }),
    open: (page) => pressControls(page, /^Check in\b/),
    inView: ['Finish it', 'Throw it away'],
  },
  {
    name: 'draft-last-save',
    changes: buildChanges(
      'lastSave',
      LETTER.id,
      { text: LETTER.text },
      { journalEntry: [{ ...LETTER, text: 'x' }] }
    ),
    open: (page) => pressControls(page, 'Journal', /^x,/),
    inView: ['Go back to what I last saved'],
  },
  {
    name: 'draft-journal-step',
    changes: buildChanges('step', 'L4S5', { entryId: LETTER.id }, { journalEntry: [LETTER] }),
    open: (page) => openStep(page, 'L4S5'),
    inView: ['Start a new entry'],
  },
  {
    name: 'draft-earlier-answers',
    changes: buildSaveChanges({ journalEntry: [LETTER] }),
    async open(page) {
      await openStep(page, 'L4S5');
      await getControl(page, /roses came out/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'draft-undo-beside-a-message',
    async open(page) {
      await pressControls(page, 'Journal');
      for (const exitControls of [['Back', 'Discard'], ['Save']]) {
        await pressControls(page, 'New entry');
        await getControl(page, 'Your words').fill('A quiet day.');
        await pressControls(page, ...exitControls);
      }
      await pressControls(page, 'Home');
    },
  },
  {
    name: 'draft-not-stored',
    device: { failWrites: true },
    async open(page) {
      await pressControls(page, 'Settings', /^Nickname/);
      await getControl(page, 'First name or nickname').fill('Ann');
      await getText(page, /^This is not stored yet/).waitFor();
    },
  },
  {
    name: 'draft-near-the-limit',
    async open(page) {
      await pressControls(page, 'Journal', 'New entry');
      await getControl(page, 'Your words').fill('A long day. '.repeat(830));
    },
    inView: ['9,960 of 10,000 characters', 'Save'],
  },
  {
    name: 'draft-word-across-the-limit',
    async open(page) {
      await pressControls(page, 'Journal', 'New entry');
      await getControl(page, 'Your words').fill('A long day. '.repeat(833));
      await page.keyboard.type('Remember');
    },
    inView: ['Go on in a new entry', 'Save'],
  },
];
