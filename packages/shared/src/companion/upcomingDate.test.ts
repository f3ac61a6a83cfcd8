import { formatUpcomingDay, selectUpcomingDates } from './upcomingDate';

const TODAY = '2027-01-08';

const createDate = (date, fields) => ({ date, dismissedOccurrence: null, plan: null, ...fields });

test.each([
  ['1980-01-08', TODAY, 'Today'],
  ['1980-01-15', TODAY, 'Friday 15 January'],
  ['1980-01-16', TODAY, undefined],
  ['1980-01-07', TODAY, undefined],
  ['1980-01-01', '2027-12-31', 'Tomorrow'],
  ['1980-02-29', '2027-02-28', 'Today'],
  ['1980-02-29', '2028-02-28', 'Tomorrow'],
])('the date %s seen on %s is offered as %j', (date, today, expected) => {
  const { pendingDate } = selectUpcomingDates([createDate(date)], today);
  expect(pendingDate && formatUpcomingDay(pendingDate)).toBe(expected);
});

test.each([{ dismissedOccurrence: '2026-01-10' }, { plan: { occurrence: '2026-01-10' } }])(
  "last year's %j does not apply to this year",
  (fields) => {
    const { pendingDate } = selectUpcomingDates([createDate('1980-01-10', fields)], TODAY);
    expect(pendingDate).toMatchObject({ occurrence: '2027-01-10', plan: null });
  }
);

test('a planned date makes way for a later one that has no plan', () => {
  const dates = [
    createDate('1980-01-10', { plan: { occurrence: '2027-01-10' } }),
    createDate('1980-01-12'),
  ];
  expect(selectUpcomingDates(dates, TODAY).pendingDate.occurrence).toBe('2027-01-12');
});
