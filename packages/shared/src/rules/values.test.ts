import { createValue, deduplicateValueLabels, findValueByLabel } from './values';

const TIMESTAMP = '2027-01-08T15:00:00.000Z';

test('createValue gives a bundled label its bundled spelling', () => {
  expect(createValue(' fAMILY ', TIMESTAMP)).toMatchObject({ label: 'Family', isCustom: false });
});

test('createValue marks any other label as custom', () => {
  expect(createValue('Music', TIMESTAMP)).toMatchObject({ label: 'Music', isCustom: true });
});

test('findValueByLabel ignores case and spacing', () => {
  const value = createValue('My garden', TIMESTAMP);

  expect(findValueByLabel([value], 'MY  GARDEN ')).toBe(value);
});

test('deduplicateValueLabels keeps the first spelling and the order', () => {
  expect(deduplicateValueLabels(['Music', 'Home', 'music'])).toEqual(['Music', 'Home']);
});
