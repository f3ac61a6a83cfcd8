import { isActionOverdue, listCurrentActions, setActionStatus } from './actions';

const TODAY = '2027-01-08';
const LATE_TODAY = new Date(2027, 0, 8, 23, 30).toISOString();
const LATE_YESTERDAY = new Date(2027, 0, 7, 23, 30).toISOString();
const LAST_YEAR = new Date(2026, 0, 8).toISOString();

function buildAction(overrides) {
  return { status: 'planned', dueDate: null, doneAt: null, updatedAt: LAST_YEAR, ...overrides };
}

test.each([
  ['planned', '2027-01-07', true],
  ['planned', TODAY, false],
  ['planned', null, false],
  ['done', '2027-01-07', false],
  ['dropped', '2027-01-07', false],
])('isActionOverdue with status %s and dueDate %s is %s', (status, dueDate, expected) => {
  expect(isActionOverdue(buildAction({ status, dueDate }), TODAY)).toBe(expected);
});

test('setActionStatus keeps doneAt of an action that is already done', () => {
  const action = buildAction({ status: 'done', doneAt: LAST_YEAR });

  expect(setActionStatus(action, 'done', LATE_TODAY).doneAt).toBe(LAST_YEAR);
});

test('current actions are ordered by due date, with undated ones last', () => {
  const actions = [null, '2027-02-01', '2026-12-01'].map((dueDate, id) =>
    buildAction({ id, dueDate })
  );

  expect(listCurrentActions(actions, TODAY)).toEqual(actions.toReversed());
});

test.each([
  [LATE_TODAY, 1],
  [LATE_YESTERDAY, 0],
])('an action done at %s is current only on that local day', (doneAt, expectedCount) => {
  expect(listCurrentActions([buildAction({ status: 'done', doneAt })], TODAY)).toHaveLength(
    expectedCount
  );
});

test('an action that is passed twice is listed once', () => {
  const action = buildAction({ id: 'action-1' });

  expect(listCurrentActions([action, { ...action }], TODAY)).toEqual([action]);
});
