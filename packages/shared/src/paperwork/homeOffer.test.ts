import { isTaskListOffered } from './homeOffer';

it.each([
  ['the day of the death', '2027-01-08', '2027-01-08', true],
  ['the last day of the third month', '2026-10-09', '2027-01-08', true],
  ['the fourth month', '2026-10-08', '2027-01-08', false],
  ['her first weeks with Linden, without a date', null, '2026-12-20', true],
  ['her fourth month with Linden, without a date', null, '2026-10-01', false],
])('%s', (_name, estimatedLossDate, profileDate, expected) => {
  expect(isTaskListOffered(estimatedLossDate, `${profileDate}T12:00:00.000Z`, '2027-01-08')).toBe(
    expected
  );
});
