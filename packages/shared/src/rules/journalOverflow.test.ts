import fc from 'fast-check';

import { extendRefusedText, splitIntoChunks, splitOverflow } from './journalOverflow';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', ' ', '\n', '🌹', '🌷'),
  maxLength: 80,
  size: 'max',
});

describe('splitOverflow', () => {
  test('takes an interrupted word out of the text that stays', () => {
    expect(splitOverflow('I remem', 'I rememb')).toEqual({ keptText: 'I ', movedText: 'rememb' });
  });

  test('keeps the whole text when the edit is in its middle', () => {
    expect(splitOverflow('One. Four.', 'One. Two. Four.').keptText).toBe('One. Four.');
  });

  test.each([
    ['appended words', 'I went', 'I went home', 'home'],
    ['a continued word', 'in the gar', 'in the gard', 'gard'],
    ['a paste in the middle', 'One. Four.', 'One. Two, three. Four.', 'Two, three.'],
    ['a replaced selection', 'I was sad today', 'I was very tired today', 'very tired'],
    ['a paste that repeats the next word', 'Feed the dog', 'Feed the cat, the dog', 'the cat, '],
  ])('moves %s', (_edit, previousText, nextText, expectedText) => {
    expect(splitOverflow(previousText, nextText).movedText).toContain(expectedText);
  });

  test('leaves out the unchanged text around an insertion', () => {
    expect(splitOverflow('I went home', 'I went slowly home').movedText.trim()).not.toMatch(
      /^I|home$/
    );
  });

  test('includes any insertion whole and never splits a surrogate pair', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, insertion, suffix) => {
        const { movedText } = splitOverflow(
          `${prefix}${suffix}.`,
          `${prefix}${insertion}${suffix}.`
        );
        return movedText.includes(insertion.trimStart()) && movedText.isWellFormed();
      }),
      PROPERTY_OPTIONS
    );
  });
});

test.each([
  ['after the field was reset', 'I rememe', 'I remembe'],
  ['before the field was reset', 'I remembe', 'I remembe'],
  ['that repeats the refused one', 'I rememb', 'I remembb'],
])('extendRefusedText adds a keystroke %s', (_timing, nextText, expectedText) => {
  expect(extendRefusedText('I remem', 'I rememb', nextText)).toBe(expectedText);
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
