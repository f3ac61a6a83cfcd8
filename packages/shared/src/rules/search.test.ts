import fc from 'fast-check';

import { foldForSearch } from './search';

test.each([
  ['José', 'jose'],
  ['Jose\u0301', 'jose'],
  ['SØREN Łódź Straße Cœur', 'soren lodz strasse coeur'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['can’t can´t', 'cant cant'],
  ['“well”… self\u2011blame', '"well"... selfblame'],
  ['שָׁלוֹם', 'שלום'],
  ['مُحَمَّد', 'محمد'],
  ['gar\u00ADden\u200B', 'garden'],
  ['❤\uFE0F', '❤'],
  ['किताब', 'किताब'],
])('folds %j to %j', (text, expected) => {
  expect(foldForSearch(text)).toBe(expected);
});

test('the folded text contains every folded part of it', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(anyText, anyText, anyText, (prefix, part, suffix) => {
      expect(foldForSearch(prefix + part + suffix)).toContain(foldForSearch(part));
    }),
    { seed: 1, numRuns: 500 }
  );
});
