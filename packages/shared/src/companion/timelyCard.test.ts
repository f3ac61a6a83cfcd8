import { isHardDayNoteDue, selectTimelyCard } from './timelyCard';

const selectFrom = (...names) =>
  selectTimelyCard(Object.fromEntries(names.map((name) => [name, name])));

test.each([
  ['notCoping', 'grounding'],
  ['grounding', 'hardDayNote'],
  ['hardDayNote', 'night'],
  ['night', 'date'],
  ['date', 'action'],
  ['action', 'letter'],
  ['letter', 'plannedDate'],
  ['plannedDate', 'invitation'],
  ['invitation', 'suggestion'],
])('%s outranks %s', (higherName, lowerName) => {
  expect(selectFrom(lowerName, higherName).topCard).toBe(higherName);
});

test('returns no card when none is due', () => {
  expect(selectTimelyCard({ night: false, letter: undefined })).toEqual({
    topCard: null,
    isLetterWaiting: false,
  });
});

test('an outranked letter is waiting', () => {
  expect(selectFrom('notCoping', 'letter').isLetterWaiting).toBe(true);
});

test('a letter at the top is not also waiting', () => {
  expect(selectFrom('letter').isLetterWaiting).toBe(false);
});

test.each([
  [2, '2027-01-08T12:59:00Z', true],
  [2, '2027-01-08T13:00:00Z', false],
  [3, '2027-01-08T10:00:00Z', false],
])('after mood %i at 10:00 UTC, the hard-day note is due at %s: %s', (mood, now, expected) => {
  const at = '2027-01-08T10:00:00.000Z';
  const checkIn = { mood, localDate: '2027-01-08', at, updatedAt: at };

  expect(isHardDayNoteDue(checkIn, new Date(now))).toBe(expected);
});
