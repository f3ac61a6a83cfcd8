import fc from 'fast-check';

import { getDialString, normalizePhoneNumber } from './phoneNumber';

const PROPERTY_OPTIONS = { seed: 26, numRuns: 300 };

const getDialStringForInput = (input) => getDialString(normalizePhoneNumber(input));

const digitStrings = fc.stringMatching(/^[0-9]{3,12}$/);
const separators = fc.constantFrom('', ' ', '.', '-', '\u2013', '\u2212', '\u00a0', '\u202a', '\n');
// Arabic, Persian, Devanagari, Bengali, Thai and full-width.
const zeroCodePoints = fc.constantFrom(0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10);

test.each([
  ['(+44) (0)20 7946 0123', '+442079460123'],
  ['+44 [0] 20 7946 0123', '+442079460123'],
  ['+44 (020) 7946 0123', '+442079460123'],
  ['\uff0b44\uff080\uff0920 7946 0123', '+442079460123'],
  ['0044 (0)20 7946 0123', '00442079460123'],
  ['011 44 (0)20 7946 0123', '011442079460123'],
])('the trunk zero in "%s" is dropped', (input, expected) => {
  expect(getDialStringForInput(input)).toBe(expected);
});

test.each([
  ['(0)20 7946 0123', '02079460123'],
  ['(020) 7946.0123', '02079460123'],
  ['+39 06 5550 0123', '+390655500123'],
  ['+39 (06) 5550 0123', '+390655500123'],
  ['000', '000'],
])('the leading zero in "%s" is kept', (input, expected) => {
  expect(getDialStringForInput(input)).toBe(expected);
});

test.each(['555 0100 ext 2', '555 0100\u00b9', '555 0100 / 0101'])(
  '"%s" is left for validation to reject',
  (input) => {
    expect(normalizePhoneNumber(input)).toBe(input);
  }
);

test('digits of any script become the same ASCII digits', () => {
  fc.assert(
    fc.property(digitStrings, zeroCodePoints, (digits, zeroCodePoint) => {
      const input = digits.replace(/\d/g, (digit) =>
        String.fromCodePoint(zeroCodePoint + Number(digit))
      );
      expect(normalizePhoneNumber(input)).toBe(digits);
    }),
    PROPERTY_OPTIONS
  );
});

test('separators never change the dialed digits', () => {
  fc.assert(
    fc.property(digitStrings, separators, (digits, separator) => {
      expect(normalizePhoneNumber([...digits].join(separator)).replace(/[ -]/g, '')).toBe(digits);
    }),
    PROPERTY_OPTIONS
  );
});

test('a bracketed trunk zero is dropped however the calling code is written', () => {
  const callingCodes = fc.constantFrom('+44', '(+44)', '+(353)', '[+61]', '+ 27', '0049');
  const trunkZeros = fc.constantFrom('(0)', '( 0 )', '[0]', '(\u06f0)');
  fc.assert(
    fc.property(callingCodes, trunkZeros, digitStrings, separators, (code, zero, digits, gap) => {
      expect(getDialStringForInput([code, zero, digits].join(gap))).toBe(
        getDialString(code) + digits
      );
    }),
    PROPERTY_OPTIONS
  );
});

test('normalizing a stored number does not change it', () => {
  const inputs = fc.string({ unit: fc.constantFrom(...'+004419()[] .-\u200e\u06f4') });
  fc.assert(
    fc.property(inputs, (input) => {
      const phone = normalizePhoneNumber(input);
      expect(normalizePhoneNumber(phone)).toBe(phone);
    }),
    PROPERTY_OPTIONS
  );
});
