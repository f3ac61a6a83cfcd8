import { getPractice, getReading, isPieceSuitable } from '.';

it.each([
  [13, false],
  [24, true],
  [null, false],
])('yearsLater at monthCount %p is suitable: %p', (monthCount, expected) => {
  expect(isPieceSuitable(getPractice('yearsLater'), { monthCount, circumstanceIds: [] })).toBe(
    expected
  );
});

it.each([
  [0, true],
  [2, false],
  [null, false],
])('firstWeeks at monthCount %p is suitable: %p', (monthCount, expected) => {
  expect(isPieceSuitable(getReading('firstWeeks'), { monthCount, circumstanceIds: [] })).toBe(
    expected
  );
});

it.each([
  [[], false],
  [['children'], false],
  [['suddenDeath'], true],
  [['work', 'suicide'], true],
])('askingWhy with circumstanceIds %j is suitable: %p', (circumstanceIds, expected) => {
  expect(isPieceSuitable(getPractice('askingWhy'), { monthCount: null, circumstanceIds })).toBe(
    expected
  );
});

it('a piece with isOnRequestOnly is not suitable within its months', () => {
  expect(
    isPieceSuitable(getReading('findingASecret'), { monthCount: 6, circumstanceIds: [] })
  ).toBe(false);
});
