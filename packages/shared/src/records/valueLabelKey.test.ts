import { getValueLabelKey } from './valueLabelKey';

test.each([
  ['Family', 'fAMILY'],
  ['Quiet time', ' quiet\u00A0 time '],
  ['Café', 'CAFE\u0301'],
  ['God’s love', "god's love"],
  ['Spaß', 'SPASS'],
])('treats %j and %j as the same label', (left, right) => {
  expect(getValueLabelKey(left)).toBe(getValueLabelKey(right));
});

test('treats labels that differ by an accent as different', () => {
  expect(getValueLabelKey('Rose')).not.toBe(getValueLabelKey('Rosé'));
});
