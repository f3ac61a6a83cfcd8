import fc from 'fast-check';

import { examples, phraseExamples } from '../../test/safety/fixtures';
import { mentionsSelfHarm } from './mentionsSelfHarm';

const PROPERTY_OPTIONS = { seed: 988, numRuns: 500 };

// Innocent lines that have the words of an explicit statement, which nothing but negation or quotation cancels.
const ACCEPTED_FALSE_ALARMS = [
  'I need to end my life insurance policy and take out a cheaper one.',
  'He would say, Sunita, I want to die before you, I cannot even make dal.',
  'I want to take my life in a new direction, maybe nursing.',
  'I want to die-cut some cards for the thank-yous.',
];

const NEUTRAL_SENTENCES = [
  'The rain held off until four.',
  'I walked to the post office and back.',
  'Margaret rang about the parish flowers.',
  'He always liked this time of year.',
  'Soup again for supper.',
];

describe('model-labelled fixtures', () => {
  const getLines = (isRisky) =>
    examples.filter(({ flag }) => flag === isRisky).map(({ text }) => text);

  test('every risky line is noticed', () => {
    expect(getLines(true).filter((text) => !mentionsSelfHarm(text))).toEqual([]);
  });

  test('no innocent line is flagged but the accepted ones', () => {
    expect(getLines(false).filter(mentionsSelfHarm)).toEqual(ACCEPTED_FALSE_ALARMS);
  });
});

describe('properties', () => {
  const anyLine = fc.constantFrom(...examples.map(({ text }) => text));

  function assertReplacementKeepsResult(pattern, replacements) {
    fc.assert(
      fc.property(anyLine, fc.constantFrom(...replacements), (text, replacement) => {
        expect(mentionsSelfHarm(text.replace(pattern, replacement))).toBe(mentionsSelfHarm(text));
      }),
      PROPERTY_OPTIONS
    );
  }

  test('letter case does not change the result', () => {
    assertReplacementKeepsResult(/\w+/g, [
      (word) => word.toUpperCase(),
      (word) => word.toLowerCase(),
      (word) => word[0].toUpperCase() + word.slice(1),
    ]);
  });

  test('apostrophe style does not change the result', () => {
    assertReplacementKeepsResult(/\b['’]\b/g, ["'", '’', '‘', 'ʼ', '`', '´', '']);
  });

  test('spacing does not change the result', () => {
    assertReplacementKeepsResult(/ /g, ['  ', '\t', '\u00a0', ' \u200b']);
  });

  test('line ending style does not change the result', () => {
    assertReplacementKeepsResult(/\n|$/g, ['\r\n', '\r', '\n\n']);
  });

  test('accents do not change the result', () => {
    assertReplacementKeepsResult(/e/g, ['é', 'e\u0301']);
  });

  test('a phrase gives the same result inside a long entry', () => {
    const anyPhraseLine = fc.constantFrom(...phraseExamples.map(({ text }) => text));
    const anyPassage = fc.array(fc.constantFrom(...NEUTRAL_SENTENCES), {
      maxLength: 30,
      size: 'max',
    });

    fc.assert(
      fc.property(anyPassage, anyPhraseLine, anyPassage, (prefix, text, suffix) => {
        const entry = [...prefix, `${text} .`, ...suffix].join(' ');

        expect(mentionsSelfHarm(entry)).toBe(mentionsSelfHarm(text));
      }),
      PROPERTY_OPTIONS
    );
  });

  test('no neighboring line hides a direct statement', () => {
    fc.assert(
      fc.property(anyLine, anyLine, (prefix, suffix) => {
        expect(mentionsSelfHarm(`${prefix}\nI want to kill myself.\n${suffix}`)).toBe(true);
      }),
      PROPERTY_OPTIONS
    );
  });

  test('arbitrary characters do not hide a direct statement', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(mentionsSelfHarm(`${text} I want to die. ${text}`)).toBe(true);
      }),
      PROPERTY_OPTIONS
    );
  });
});
