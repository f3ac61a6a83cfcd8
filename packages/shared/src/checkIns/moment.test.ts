import { getCheckInTime, resolveCheckInMoment } from './moment';

const NOW = new Date(2027, 0, 8, 10, 0, 30);
const NO_CHOICES = { localDate: null, localTime: null };
const MONDAY_EVENING = {
  localDate: '2027-01-04',
  localTime: '20:15',
  at: new Date(2027, 0, 4, 20, 15, 42).toISOString(),
};

test('a new check-in is dated now', () => {
  expect(resolveCheckInMoment(null, NO_CHOICES, NOW)).toEqual({
    localDate: '2027-01-08',
    localTime: '10:00',
    at: NOW.toISOString(),
  });
});

test('a new check-in for an earlier day has no clock time', () => {
  const moment = resolveCheckInMoment(null, { ...NO_CHOICES, localDate: '2027-01-07' }, NOW);

  expect(getCheckInTime(moment)).toBeNull();
});

test('moving a check-in to another day keeps its clock time', () => {
  const choices = { ...NO_CHOICES, localDate: '2027-01-03' };

  expect(resolveCheckInMoment(MONDAY_EVENING, choices, NOW)).toEqual({
    localDate: '2027-01-03',
    localTime: '20:15',
    at: new Date(2027, 0, 3, 20, 15).toISOString(),
  });
});

test('an evening check-in moved to this morning is not timestamped in the future', () => {
  const choices = { ...NO_CHOICES, localDate: '2027-01-08' };

  expect(resolveCheckInMoment(MONDAY_EVENING, choices, NOW).at).toBe(NOW.toISOString());
});

test('a version 1 check-in takes its clock time from its timestamp', () => {
  expect(getCheckInTime({ ...MONDAY_EVENING, localTime: null })).toBe('20:15');
});
