import { canContinueSession, createExerciseSession } from './exerciseSession';

test.each([
  ['2027-01-08T03:00', '2027-01-08T21:00', true],
  ['2027-01-08T23:58', '2027-01-09T00:05', true],
  ['2027-01-08T23:58', '2027-01-09T08:00', false],
  ['2028-01-08T10:00', '2027-01-08T10:00', false],
])('a session started at %s can continue at %s: %s', (startTime, time, expected) => {
  const session = createExerciseSession({ kind: 'makingRoom' }, new Date(startTime));
  expect(canContinueSession(session, new Date(time))).toBe(expected);
});
