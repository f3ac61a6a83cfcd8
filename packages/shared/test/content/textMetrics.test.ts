import { calculateReadingGrade, countSentences, countSyllables, countWords } from './textMetrics';

it.each([
  ['the', 1],
  ['breathe', 1],
  ['missed', 1],
  ['waves', 1],
  ['table', 2],
  ['wanted', 2],
  ['places', 2],
  ['being', 2],
  ["didn't", 2],
  ["partner's", 2],
  ['emergency', 4],
])('countSyllables(%j) is %i', (word, expectedCount) => {
  expect(countSyllables(word)).toBe(expectedCount);
});

it('counts a contraction as one word', () => {
  expect(countWords("You don't have to.")).toBe(4);
});

it('counts sentences that end inside quotation marks', () => {
  expect(countSentences('Say, "Not today." Is that hard?\n\nRest now.')).toBe(3);
});

it('applies the Flesch-Kincaid formula', () => {
  expect(calculateReadingGrade('The cat sat on the mat.')).toBeCloseTo(-1.45);
});

it('grades clinical prose above the content limit', () => {
  expect(
    calculateReadingGrade('Persistent preoccupation with the deceased merits clinical assessment.')
  ).toBeGreaterThan(6);
});
