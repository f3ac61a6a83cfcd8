import fc from 'fast-check';

import { addDays } from '../rules/localDate';
import { summarizeMoods } from './moodSummary';

const MOODS_BY_LABEL = { 'Very hard': 1, Hard: 2, 'Getting by': 3, 'All right': 4, Good: 5 };

function summarizeMeans(means) {
  return summarizeMoods(
    means.map((meanMood, index) => ({ localDate: addDays('2026-01-01', index), meanMood }))
  );
}

function matchesPhrase(mean, phrase) {
  const moods = phrase
    .match(/Very hard|Hard|Getting by|All right|Good/g)
    .map((label) => MOODS_BY_LABEL[label]);
  const [min, max] = [Math.min(...moods), Math.max(...moods)];
  if (phrase.startsWith('around')) return Math.abs(mean - min) < 1;
  return phrase.startsWith('between') ? mean > min && mean < max : mean >= min && mean <= max;
}

function calculateHalfDifference(means) {
  const middleIndex = (means.length - 1) / 2;
  return means.reduce((sum, mean, index) => sum + mean * Math.sign(index - middleIndex), 0);
}

/** Each sentence that may be shown, and the condition that makes it true. */
const CLAIMS = [
  [
    /^Every day you checked in was (.+)\.$/,
    (means, phrase) => means.every((mean) => matchesPhrase(mean, phrase)),
  ],
  [
    /^Most days you checked in were (.+)\.$/,
    (means, phrase) =>
      means.filter((mean) => matchesPhrase(mean, phrase)).length * 2 > means.length,
  ],
  [/^Some days were harder than others\.$/, (means) => new Set(means).size > 1],
  [/^On the whole, the later ones were easier\.$/, (means) => calculateHalfDifference(means) > 0],
  [/^On the whole, the later ones were harder\.$/, (means) => calculateHalfDifference(means) < 0],
];

test('every sentence of the summary is true of the data', () => {
  // Drawing each history from a few values also produces flat and nearly flat ones.
  const anyMeans = fc
    .array(
      fc.integer({ min: 4, max: 20 }).map((quarters) => quarters / 4),
      { minLength: 1, maxLength: 5 }
    )
    .chain((values) => fc.array(fc.constantFrom(...values), { minLength: 2, maxLength: 60 }));
  const checkedPatterns = new Set();

  fc.assert(
    fc.property(anyMeans, (means) =>
      summarizeMeans(means)
        .split(/(?<=\.) /)
        .every((sentence) => {
          const [pattern, isTrueOf] = CLAIMS.find(([candidate]) => candidate.test(sentence));
          checkedPatterns.add(pattern);
          return isTrueOf(means, pattern.exec(sentence)[1]);
        })
    ),
    { seed: 1, numRuns: 2000 }
  );

  expect(checkedPatterns.size).toBe(CLAIMS.length);
});

test.each([
  [Array(21).fill(1), 'Every day you checked in was Very hard.'],
  [[1, 2, 1], 'Every day you checked in was Hard or Very hard.'],
  [[4, 5, 2], 'Most days you checked in were All right or Good.'],
  [
    [1, 2, 3, 3, 4, 5],
    'Some days were harder than others. On the whole, the later ones were easier.',
  ],
])('the summary of %j is "%s"', (means, expected) => {
  expect(summarizeMeans(means)).toBe(expected);
});

test('a rise that ends in Very hard days is not called easier', () => {
  expect(summarizeMeans([...Array(10).fill(2), ...Array(7).fill(5), 1, 1, 1])).not.toMatch(
    'easier'
  );
});
