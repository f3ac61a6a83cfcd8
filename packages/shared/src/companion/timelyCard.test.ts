import { selectTimelyCard } from './timelyCard';

const selectFrom = (...names) =>
  selectTimelyCard(Object.fromEntries(names.map((name) => [name, name])));

test.each([
  ['grounding', 'notCoping'],
  ['notCoping', 'hardDayNote'],
  ['hardDayNote', 'night'],
  ['night', 'date'],
  ['date', 'letter'],
  ['letter', 'action'],
  ['action', 'plannedDate'],
  ['plannedDate', 'invitation'],
  ['invitation', 'suggestion'],
])('%s outranks %s', (higherName, lowerName) => {
  expect(selectFrom(lowerName, higherName).topCard).toBe(higherName);
});

test('returns no card when none is due', () => {
  expect(selectTimelyCard({ night: false, letter: undefined })).toEqual({
    topCard: null,
    waitingLetter: null,
  });
});

test('an outranked letter is returned as waiting', () => {
  expect(selectFrom('notCoping', 'letter').waitingLetter).toBe('letter');
});

test('a letter at the top is not also waiting', () => {
  expect(selectFrom('letter').waitingLetter).toBeNull();
});
