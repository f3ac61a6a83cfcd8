import { listTaskQuestions } from '@linden/shared';
import { screen } from '@testing-library/react-native';

import { launchWithRecords, pressControl } from './appDriver';
import { buildRecord } from './fixtures/records';

/** Each row is text that the destination shows, then the two controls that lead there. */
const DISTRESS_PATHS = [
  ['Breathe in', 'Calm now', 'Start'],
  ['Five senses', 'Calm now', 'Five senses'],
  ['Your note for a hard day', 'Calm now', /what helps me/],
  ['The empty house', 'Hard moments', /^The empty house/],
  ['Put a thought on a leaf', 'Hard moments', /^Put a thought on a leaf/],
  ['Make room for a feeling', 'Hard moments', /^Make room for a feeling/],
  ['Awake at 3 a.m.', 'Nights', /^Awake at 3/],
  ['My safety plan', 'Help now', /^My safety plan/],
  ['People who can help', 'Help now', /^People who can help/],
];

/** The features that lie deepest. Each path passes through the shallower ones. */
const OTHER_PATHS = [
  ['My week', 'Find support', /^When it has not eased/, /^My week/],
  ['Things I keep away from', 'Find support', /^When it has not eased/, /^Things I keep away/],
  ['Claims and time limits', 'Find support', /^Things to sort out/, /^Claims and time limits/],
  ['Feeling numb', 'Find support', 'Is this normal?', /^Feeling numb/],
  [/^1 of \d+$/, 'History', /^A note for my doctor/, 'Start a note'],
  ['Mark complete', 'Lessons', /^Lesson 1,/, /^When grief floods in/],
  ['Family', 'Journal', 'Values & Actions', 'Choose values'],
  ['New date', 'Settings', /^About you/, 'Add a date'],
  ['Restore a backup', 'Settings', /^Move to a new phone/, /^Restore a backup/],
];

/** The death is over a year ago, so Home no longer has a shortcut to Things to sort out. */
async function expectPathToShow(expectedText, controlNames) {
  await launchWithRecords({
    lossDetails: [buildRecord('lossDetails', { estimatedLossDate: '2025-08-26' })],
    preferences: [buildRecord('preferences', { helplineCountry: 'GB' })],
    journalEntry: [buildRecord('journalEntry', { kind: 'hardDayNote' })],
    paperworkAnswer: listTaskQuestions().map(({ id }) =>
      buildRecord('paperworkAnswer', { id, answerId: 'unsure' })
    ),
  });

  for (const name of controlNames) await pressControl(name);

  // The last control often carries the same text as its destination.
  expect(screen.queryByLabelText(controlNames.at(-1))).toBeNull();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
}

test.each(DISTRESS_PATHS)('%s is two taps from Home', (expectedText, first, second) =>
  expectPathToShow(expectedText, [first, second])
);

test.each(OTHER_PATHS)('%s is three taps from Home', (expectedText, first, second, third) =>
  expectPathToShow(expectedText, [first, second, third])
);
