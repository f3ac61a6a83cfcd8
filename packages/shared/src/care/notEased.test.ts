import { getSuggestion } from '../companion';
import { getReading, getStep, VALUE_LABELS } from '../content';
import { searchPieces } from '../findSupport';
import { addDays } from '../rules/localDate';
import { estimateLossDate, LOSS_PERIODS } from '../rules/lossPeriods';
import {
  buildWeekItemSave,
  getWeekEndDate,
  hasWeekEnded,
  moveInOrder,
  UNSORTED_RANK,
  WEEK_SLOTS,
} from '.';

const TODAY = '2027-01-08';

test.each([
  ['2027-01-07', true],
  ['2027-01-08', false],
  ['2027-01-14', false],
  ['2028-01-14', true],
])('hasWeekEnded for an endDate of %s returns %s', (endDate, expected) => {
  expect(hasWeekEnded({ endDate }, TODAY)).toBe(expected);
});

test('an item added during a week ends with that week', () => {
  const entries = [{ item: { endDate: '2027-01-01' } }, { item: { endDate: '2027-01-11' } }];

  expect(getWeekEndDate(entries, TODAY)).toBe('2027-01-11');
});

test("a slot does not take over another slot's action with the same text", () => {
  const action = { id: 'existing', text: 'Walk with Ruth', status: 'planned' };
  const item = { id: 'contact', actionId: action.id, endDate: TODAY };
  const choice = {
    slotId: 'selfCare',
    text: action.text,
    valueLabel: 'Health',
    newActionId: 'new',
  };
  const week = { entries: [{ item, action }], plannedActions: [action] };

  expect(buildWeekItemSave(choice, week, [], new Date(2027, 0, 8)).at(-1).record).toMatchObject({
    id: 'selfCare',
    actionId: 'new',
  });
});

test('ideas use only listed values', () => {
  const labels = Object.values(WEEK_SLOTS).flatMap(({ ideas }) =>
    ideas.map((idea) => idea.valueLabel)
  );

  expect(VALUE_LABELS).toEqual(expect.arrayContaining(labels));
});

describe('moveInOrder', () => {
  const items = ['a', 'b', 'c'].map((id) => ({ id, rank: UNSORTED_RANK }));

  test('gives distinct ranks to records that shared one', () => {
    expect(moveInOrder(items, 2, -1, '')).toMatchObject([
      { id: 'a', rank: 0 },
      { id: 'c', rank: 1 },
      { id: 'b', rank: 2 },
    ]);
  });

  test.each([
    [0, -1],
    [2, 1],
  ])('changes nothing when index %i moves by %i', (index, offset) => {
    expect(moveInOrder(items, index, offset, '')).toEqual([]);
  });
});

test.each([
  ['askingADoctor', getReading('askingADoctor').loadDetails(), 'doctorNote'],
  ['L5S6', getStep('L5S6'), 'doctorNote'],
  ['prolongedGrief', getReading('prolongedGrief').loadDetails(), 'notEased'],
])('%s leads to its tool', (_id, { nextIds }, toolId) => {
  expect(nextIds).toContain(toolId);
});

test.each([
  ['what do I tell my GP', 'doctorNote'],
  ['doctors appointment tomorrow', 'doctorNote'],
  ["can't go into his shed", 'notEased'],
  ['I avoid places we used to go', 'notEased'],
])('a search for "%s" finds %s in the first three', (query, toolId) => {
  expect(
    searchPieces(query)
      .slice(0, 3)
      .map(({ id }) => id)
  ).toContain(toolId);
});

describe('Home', () => {
  /** Returns the days of the year after TODAY, counted from 0, on which Home suggests the tool. */
  function listOfferDays(estimatedLossDate) {
    const input = {
      startDate: TODAY,
      estimatedLossDate,
      circumstanceIds: [],
      helpfulPractices: [],
    };
    return [...Array(365).keys()].filter(
      (day) => getSuggestion({ ...input, today: addDays(TODAY, day) }).pieceId === 'notEased'
    );
  }

  test('never offers the tool when she has not said how long it has been', () => {
    expect(listOfferDays(null)).toEqual([]);
  });

  test.each(LOSS_PERIODS)(
    'after "$label", first offers it when six months must have passed',
    (period) => {
      const [firstDay] = listOfferDays(estimateLossDate(period, TODAY));

      expect(period.minDayCount + firstDay).toBeGreaterThanOrEqual(183);
    }
  );
});
