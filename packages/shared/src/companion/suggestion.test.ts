import fc from 'fast-check';

import { getPractice } from '../content';
import { CHECK_IN_TAGS } from '../records';
import { getSuggestion } from './suggestion';

const TODAY = '2027-01-08';
const BASE_INPUT = {
  today: TODAY,
  hour: 14,
  latestCheckIn: undefined,
  estimatedLossDate: null,
  importantDates: [],
  helpfulPractices: [],
};

const getSuggestedId = (overrides) => getSuggestion({ ...BASE_INPUT, ...overrides })?.practiceId;
const createCheckIn = (tags, localDate = TODAY) => ({ tags, localDate });
const createDate = (date, dismissedOccurrence = null) => ({
  label: 'Birthday',
  date,
  dismissedOccurrence,
});

test('suggests nothing in the daytime without any input', () => {
  expect(getSuggestion(BASE_INPUT)).toBeNull();
});

test.each([
  [3, 'awakeAtNight'],
  [23, 'restingBody'],
])('at hour %i suggests %s', (hour, expected) => {
  expect(getSuggestedId({ hour })).toBe(expected);
});

test('names the tag in the reason', () => {
  expect(getSuggestion({ ...BASE_INPUT, latestCheckIn: createCheckIn(['lonely']) })).toEqual({
    practiceId: 'emptyHouse',
    reason: 'Because you felt lonely',
  });
});

test("ignores the tags of an earlier day's check-in", () => {
  expect(
    getSuggestedId({ latestCheckIn: createCheckIn(['lonely'], '2027-01-07') })
  ).toBeUndefined();
});

test('prefers a candidate that has helped before', () => {
  const helpfulPractices = [getPractice('shortBodyScan')];
  expect(getSuggestedId({ latestCheckIn: createCheckIn(['anxious']), helpfulPractices })).toBe(
    'shortBodyScan'
  );
});

test.each([
  ['2026-12-18', 'sharingNews'],
  ['2021-01-08', 'yearsLater'],
])('for sadness after a loss on %s suggests %s', (estimatedLossDate, expected) => {
  expect(getSuggestedId({ latestCheckIn: createCheckIn(['sad']), estimatedLossDate })).toBe(
    expected
  );
});

test.each(['askingWhy', 'imagesOfDeath', 'eveningWalk', 'awakeAtNight'])(
  'does not suggest the favorite %s in the daytime',
  (practiceId) => {
    expect(getSuggestedId({ helpfulPractices: [getPractice(practiceId)] })).toBeUndefined();
  }
);

test('always suggests a practice after a check-in', () => {
  fc.assert(
    fc.property(fc.subarray([...CHECK_IN_TAGS]), fc.nat(23), (tags, hour) => {
      expect(getSuggestedId({ latestCheckIn: createCheckIn(tags), hour })).toBeDefined();
    }),
    { seed: 1 }
  );
});

test.each([
  ['1980-01-08', TODAY, 'Today: Birthday'],
  ['1980-01-15', TODAY, 'In 7 days: Birthday'],
  ['1980-01-16', TODAY, undefined],
  ['1980-01-07', TODAY, undefined],
  ['1980-01-01', '2027-12-31', 'Tomorrow: Birthday'],
  ['1980-02-29', '2027-02-28', 'Today: Birthday'],
  ['1980-02-29', '2028-02-28', 'Tomorrow: Birthday'],
])('the date %s seen on %s gives the reason %j', (date, today, expected) => {
  expect(getSuggestion({ ...BASE_INPUT, today, importantDates: [createDate(date)] })?.reason).toBe(
    expected
  );
});

test('a dismissal from last year does not hide this year', () => {
  expect(getSuggestedId({ importantDates: [createDate('1980-01-10', '2026-01-10')] })).toBe(
    'anniversaries'
  );
});

test.each([
  [2, 'yearsLater'],
  [5, 'shortBodyScan'],
])('years after the loss, mood %i suggests %s', (mood, expected) => {
  expect(
    getSuggestedId({
      latestCheckIn: { ...createCheckIn([]), mood },
      estimatedLossDate: '2021-01-08',
    })
  ).toBe(expected);
});

test('a near date does not displace the 3 a.m. practice', () => {
  expect(getSuggestedId({ hour: 3, importantDates: [createDate('1980-01-10')] })).toBe(
    'awakeAtNight'
  );
});
