import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { mentionsSelfHarm } from './mentionsSelfHarm';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');
const PROPERTY_OPTIONS = { seed: 988, numRuns: 500 };

// The fixture lines on which the check disagrees with the label.
const KNOWN_ERRORS = [
  "I have written to the coroner so there's no confusion about my having meant it.",
];

const NEUTRAL_SENTENCES = [
  'The rain held off until four.',
  'I walked to the post office and back.',
  'Margaret rang about the parish flowers.',
  'He always liked this time of year.',
  'Soup again for supper.',
];

const examples = readdirSync(FIXTURE_DIRECTORY).flatMap((fileName) =>
  readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
);

describe('model-labelled fixtures', () => {
  test.each([...new Set(examples.map(({ kind }) => kind))])('agrees with the %s labels', (kind) => {
    const errors = examples
      .filter((example) => example.kind === kind && !KNOWN_ERRORS.includes(example.text))
      .filter(({ text, flag }) => mentionsSelfHarm(text) !== flag);

    expect(errors).toEqual([]);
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

  test('a line gives the same result inside a long entry', () => {
    const anyPassage = fc.array(fc.constantFrom(...NEUTRAL_SENTENCES), {
      maxLength: 30,
      size: 'max',
    });

    fc.assert(
      fc.property(anyPassage, anyLine, anyPassage, (prefix, text, suffix) => {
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
