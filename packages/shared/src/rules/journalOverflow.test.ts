import fc from 'fast-check';

import { getInsertedText, splitIntoChunks } from './journalOverflow';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', ' ', '\n', '🌹', '🌷'),
  maxLength: 80,
  size: 'max',
});

describe('getInsertedText', () => {
  test.each([
    ['appended words', 'I went', 'I went home', ' home'],
    ['a continued word', 'in the gar', 'in the gard', 'gard'],
    ['a paste in the middle', 'One. Four.', 'One. Two, three. Four.', 'Two, three.'],
    ['a replaced selection', 'I was sad today', 'I was very tired today', 'very tired'],
    ['a paste that repeats the next word', 'Feed the dog', 'Feed the cat, the dog', 'the cat, '],
  ])('includes %s', (_edit, previousText, nextText, expectedText) => {
    expect(getInsertedText(previousText, nextText)).toContain(expectedText);
  });

  test('leaves out the unchanged text around an insertion', () => {
    expect(getInsertedText('I went home', 'I went slowly home').trim()).not.toMatch(/^I|home$/);
  });

  test('includes any insertion whole and never splits a surrogate pair', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, insertion, suffix) => {
        const result = getInsertedText(`${prefix}${suffix}.`, `${prefix}${insertion}${suffix}.`);
        return result.includes(insertion) && result.isWellFormed();
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('splitIntoChunks', () => {
  test('splits between words', () => {
    expect(splitIntoChunks('one two three', 10)).toEqual(['one two ', 'three']);
  });

  test('returns well-formed chunks within maxLength that join to the input', () => {
    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 2, max: 60 }), (text, maxLength) => {
        const chunks = splitIntoChunks(text, maxLength);
        return (
          chunks.join('') === text &&
          chunks.every((chunk) => chunk.length <= maxLength && chunk.isWellFormed())
        );
      }),
      PROPERTY_OPTIONS
    );
  });
});
