import { buildRecord, buildSaveChanges } from '../../fixtures/records';
import { pressControls } from '../previewDriver';

const ENTRIES = [
  ['memory', null, 'We never did agree about the heating.'],
  [
    'memory',
    "What was always in José's pockets?",
    'String, a pencil stub and other people’s pens.',
  ],
  ['memory', null, 'Every morning, José would read me the weather for towns we had never been to.'],
  ['partnerLetter', null, 'You were wrong about the fig tree. It has eleven figs.'],
  [
    'hardDayNote',
    null,
    'Open the back door. Eat something, even toast.\n\nRing Ruth. She does not mind. It has lifted by evening before.',
  ],
];

const CHANGES = buildSaveChanges({
  lossDetails: [buildRecord('lossDetails')],
  importantDate: [buildRecord('importantDate')],
  crisisContact: [buildRecord('crisisContact')],
  favoritePractice: [buildRecord('favoritePractice', { id: 'fiveSenses' })],
  journalEntry: ENTRIES.map(([kind, prompt, text], index) =>
    buildRecord('journalEntry', { id: `entry-${index}`, kind, prompt, text })
  ),
});

const DUE_LETTER = buildSaveChanges({
  journalEntry: [
    buildRecord('journalEntry', {
      kind: 'selfLetter',
      returnDate: '2027-01-08',
      text: 'Have you been back to the coast yet?\n\nI could not face it. It is all right if you still cannot.',
    }),
  ],
});

const openRemembering = (page, ...names) => pressControls(page, 'Remembering', ...names);

export const scenarios = [
  { name: 'remembering-empty', open: (page) => openRemembering(page), inView: ['Add a memory'] },
  { name: 'remembering-full', changes: CHANGES, open: (page) => openRemembering(page) },
  {
    name: 'remembering-all',
    changes: CHANGES,
    open: (page) => openRemembering(page, 'All memories'),
  },
  {
    name: 'remembering-starters',
    changes: CHANGES,
    open: (page) => openRemembering(page, 'Add a memory'),
  },
  {
    name: 'remembering-sentence',
    changes: CHANGES,
    open: (page) => openRemembering(page, 'Add a memory', /^I knew José/),
  },
  {
    name: 'remembering-print',
    changes: CHANGES,
    open: (page) => openRemembering(page, 'Make a page to print', /^String/),
  },
  {
    name: 'hard-day-note',
    changes: CHANGES,
    open: (page) => pressControls(page, 'Calm now', 'My note, and what helps me'),
    inView: ['Your note for a hard day'],
  },
  { name: 'letter-due', changes: DUE_LETTER, inView: ['A letter from you'] },
  {
    name: 'letter-open',
    changes: DUE_LETTER,
    open: (page) => pressControls(page, 'Open the letter'),
  },
  { name: 'hard-day-note-empty', open: (page) => pressControls(page, 'Calm now', 'What helps me') },
];
