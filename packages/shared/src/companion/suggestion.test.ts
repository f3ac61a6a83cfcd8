import fc from 'fast-check';

import { CIRCUMSTANCES, getPractice } from '../content';
import { getPiece } from '../findSupport';
import { CHECK_IN_TAGS } from '../records';
import { addDays } from '../rules/localDate';
import { getSuggestion } from './suggestion';

const START_DATE = '2027-01-08';
const BASE_INPUT = {
  today: START_DATE,
  startDate: START_DATE,
  latestCheckIn: undefined,
  estimatedLossDate: null,
  circumstanceIds: [],
  helpfulPractices: [],
  hasStartedTaskList: false,
};

/** Returns one suggestion a day. checkIn, if given, is made on each of them. */
function listSuggestions(dayCount, { daysSinceLoss = null, checkIn, ...overrides } = {}) {
  const estimatedLossDate = daysSinceLoss === null ? null : addDays(START_DATE, -daysSinceLoss);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const today = addDays(START_DATE, dayIndex);
    const latestCheckIn = checkIn && { mood: 3, tags: [], ...checkIn, localDate: today };
    return getSuggestion({ ...BASE_INPUT, today, estimatedLossDate, latestCheckIn, ...overrides });
  });
}

const listPieceIds = (...args) => listSuggestions(...args).map(({ pieceId }) => pieceId);

test('three weeks after the death, the first suggestion is "The first weeks"', () => {
  expect(listPieceIds(1, { daysSinceLoss: 21 })).toEqual(['firstWeeks']);
});

test.each([
  [false, true],
  [true, false],
])(
  'with hasStartedTaskList %s, the task list is suggested: %s',
  (hasStartedTaskList, isExpected) => {
    const pieceIds = listPieceIds(30, { daysSinceLoss: 21, hasStartedTaskList });
    expect(pieceIds.includes('thingsToSortOut')).toBe(isExpected);
  }
);

describe.each([null, 21, 152, 1096])('at day count %s', (daysSinceLoss) => {
  test('a fortnight has ten different suggestions or more', () => {
    expect(new Set(listPieceIds(14, { daysSinceLoss })).size).toBeGreaterThanOrEqual(10);
  });

  test('ten weekly visits have seven different suggestions or more', () => {
    const weeklyIds = listPieceIds(70, { daysSinceLoss }).filter((_, index) => index % 7 === 0);
    expect(new Set(weeklyIds).size).toBeGreaterThanOrEqual(7);
  });

  test('a week has both readings and practices', () => {
    const kinds = listPieceIds(7, { daysSinceLoss }).map((id) => getPiece(id).kind);
    expect(kinds).toEqual(expect.arrayContaining(['reading', 'practice']));
  });
});

test.each([
  [395, false],
  // Version 1 stored 730 days for "1 to 3 years", which includes month 13.
  [730, false],
  [1096, true],
])(
  'for sadness %i days after the estimated date, yearsLater is offered: %s',
  (daysSinceLoss, expected) => {
    const pieceIds = listPieceIds(30, { daysSinceLoss, checkIn: { tags: ['sad'] } });
    expect(pieceIds.includes('yearsLater')).toBe(expected);
  }
);

test('never raises a circumstance that was not chosen', () => {
  const inputArbitrary = fc.record({
    daysSinceLoss: fc.option(fc.nat(1500)),
    circumstanceIds: fc.subarray(CIRCUMSTANCES.map(({ id }) => id)),
    checkIn: fc.option(fc.record({ tags: fc.subarray([...CHECK_IN_TAGS]) }), {
      freq: 2,
      nil: undefined,
    }),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const unchosenPieces = listPieceIds(90, input)
        .map(getPiece)
        .filter((piece) =>
          piece.circumstanceIds?.every((id) => !input.circumstanceIds.includes(id))
        );
      expect(unchosenPieces).toEqual([]);
    }),
    { seed: 1, numRuns: 30 }
  );
});

test('starts with a chosen circumstance', () => {
  expect(listPieceIds(1, { circumstanceIds: ['laterLife'] })).toEqual(['managingAlone']);
});

test('after a sudden death, suggests nothing with a content warning', () => {
  const pieces = listPieceIds(200, { daysSinceLoss: 21, circumstanceIds: ['suddenDeath'] }).map(
    getPiece
  );
  expect(pieces.filter((piece) => piece.contentWarning)).toEqual([]);
});

test('after a suicide, suggests the reading on looking after her own life', () => {
  expect(listPieceIds(14, { daysSinceLoss: 21, circumstanceIds: ['suicide'] })).toContain(
    'ownLifeAfterSuicide'
  );
});

test.each([
  [{ tags: ['lonely'] }, 'Because you felt lonely'],
  [{ mood: 2 }, 'Because today is hard'],
  [{ mood: 5, tags: ['calm'] }, 'Something to read'],
])('a check-in of %j gives the reason "%s"', (checkIn, expected) => {
  expect(listSuggestions(1, { checkIn })[0].reason).toBe(expected);
});

test("ignores an earlier day's check-in", () => {
  const latestCheckIn = { mood: 1, tags: ['lonely'], localDate: '2027-01-07' };
  expect(getSuggestion({ ...BASE_INPUT, latestCheckIn })).toEqual(getSuggestion(BASE_INPUT));
});

test('says "This has helped you before" only of a helpful practice', () => {
  const helpfulPractices = ['imagesOfDeath', 'eveningWalk', 'emptyHouse'].map(getPractice);
  const suggestions = listSuggestions(12, { helpfulPractices }).filter(
    ({ reason }) => reason === 'This has helped you before'
  );
  expect(suggestions.map(({ pieceId }) => pieceId)).toEqual(['emptyHouse', 'emptyHouse']);
});
