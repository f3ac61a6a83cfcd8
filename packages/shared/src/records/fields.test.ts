import fc from 'fast-check';

import { fieldSchemas, getFieldError, normalizeText } from './fields';

test.each([
  ['(020) 7946.0018', '020 7946 0018'],
  ['555\u20130100', '555-0100'],
  ['\u202A+1 555\u00A00100\u202C', '+1 555 0100'],
  ['+44 (0)20 7946 0018', '+44 20 7946 0018'],
  [' 000\n', '000'],
])('normalizes the phone number %j to %j', (input, expected) => {
  expect(fieldSchemas.phone.parse(input)).toBe(expected);
});

test.each([
  ['12', /three digits/],
  ['+ - -', /three digits/],
  ['555 HELP', /only digits/],
  ['1'.repeat(21), /up to 20/],
])('names the cause when rejecting the phone number %j', (input, expectedMessage) => {
  expect(getFieldError('phone', input)).toMatch(expectedMessage);
});

test.each(['', ' \n\t', '\u200B'])('rejects the blank journal text %j', (text) => {
  expect(getFieldError('journalText', text)).toMatch(/nothing to save/);
});

test('accepts journal text at the length limit', () => {
  expect(getFieldError('journalText', 'a'.repeat(10_000))).toBeNull();
});

test('rejects journal text over the length limit', () => {
  expect(getFieldError('journalText', 'a'.repeat(10_001))).toMatch(/10,000 characters/);
});

test('keeps the indentation and blank lines of journal text', () => {
  expect(fieldSchemas.journalText.parse('  one\r\n\r\ntwo ')).toBe('  one\n\ntwo ');
});

test('normalizeText is idempotent', () => {
  const codeUnit = fc.constantFrom('\0', '\r', '\n', '\uD83C', '\uDF3F', 'a');
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
    { seed: 1 }
  );
});
