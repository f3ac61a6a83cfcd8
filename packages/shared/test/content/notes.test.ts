import { renderTemplate, VALUE_LABELS, WEEKLY_NOTES } from '../../src/content';
import { getFieldError } from '../../src/records';
import { countWords } from './textMetrics';

const SEASON_OR_HOLIDAY_REGEX = /\b(spring|summer|autumn|winter|christmas|easter|new year)\b/i;

const actionSteps = WEEKLY_NOTES.map((note) => note.nextStep).filter(
  (step) => step.type === 'action'
);

it.each([
  ['firstThreeMonths', 13],
  ['toSixMonths', 13],
  ['toOneYear', 26],
  ['later', 26],
  ['anyTime', 26],
])('period %s has %d notes', (period, expectedCount) => {
  expect(WEEKLY_NOTES.filter((note) => note.period === period)).toHaveLength(expectedCount);
});

it('has more any-time notes than there are whole weeks in a year', () => {
  expect(WEEKLY_NOTES.filter((note) => note.suitsAnyTime).length).toBeGreaterThan(52);
});

it('alternates between the two themes', () => {
  const repeats = WEEKLY_NOTES.filter(
    (note, index) => note.theme === WEEKLY_NOTES[index - 1]?.theme
  );
  expect(repeats).toEqual([]);
});

it.each(['id', 'title'])('gives each note a unique %s', (fieldName) => {
  expect(new Set(WEEKLY_NOTES.map((note) => note[fieldName])).size).toBe(WEEKLY_NOTES.length);
});

it('files each action under a listed value', () => {
  expect(actionSteps.filter((step) => !VALUE_LABELS.includes(step.valueLabel))).toEqual([]);
});

it('suggests only actions that can be saved', () => {
  expect(actionSteps.filter((step) => getFieldError('actionText', step.actionText))).toEqual([]);
});

describe.each(WEEKLY_NOTES)('note $id', ({ loadBody }) => {
  it('has 60 to 110 words', () => {
    const wordCount = countWords(renderTemplate(loadBody(), null));
    expect(wordCount).toBeGreaterThanOrEqual(60);
    expect(wordCount).toBeLessThanOrEqual(110);
  });

  it('names no season or holiday', () => {
    expect(loadBody()).not.toMatch(SEASON_OR_HOLIDAY_REGEX);
  });
});
