import { createExerciseSession } from './exerciseSession';
import { listEasingExercises, listHelpfulPractices } from './practiceHistory';

function createSession(year, intensityBefore, intensityAfter) {
  const fields = { kind: 'guided', practiceId: 'paperwork', durationSec: 200, completed: true };
  return createExerciseSession(
    { ...fields, intensityBefore, intensityAfter },
    new Date(year, 0, 1)
  );
}

const listHelpfulIds = (favorites, sessions) =>
  listHelpfulPractices(favorites, sessions).map(({ id }) => id);

test('ranks a marked practice before one that lowered intensity', () => {
  expect(listHelpfulIds([{ id: 'relief' }], [createSession(2020, 7, 4)])).toEqual([
    'relief',
    'paperwork',
  ]);
});

test.each([
  ['was only repeated', [createSession(2020, null, null), createSession(2021, null, null)]],
  ['raised intensity', [createSession(2020, 4, 7)]],
  ['has only an "after" rating', [createSession(2020, null, 2)]],
  ['lowered intensity only to 8', [createSession(2020, 10, 8)]],
  ['was last rated 8', [createSession(2020, 7, 2), createSession(2021, null, 8)]],
  [
    'was last rated 8, but for a session in the future',
    [createSession(2999, 7, 2), createSession(2021, null, 8)],
  ],
])('excludes a practice that %s', (_description, sessions) => {
  expect(listHelpfulIds([], sessions)).toEqual([]);
});

test('includes a practice that lowered intensity after an earlier high rating', () => {
  const sessions = [createSession(2020, null, 9), createSession(2021, 7, 2)];
  expect(listHelpfulIds([], sessions)).toEqual(['paperwork']);
});

test('includes a marked practice whatever its last rating', () => {
  expect(listHelpfulIds([{ id: 'paperwork' }], [createSession(2020, 5, 10)])).toEqual([
    'paperwork',
  ]);
});

test('no Making room guide has eased when the latest of them was rated 8', () => {
  const fields = { kind: 'makingRoom', practiceId: null };
  const sessions = [
    { ...createSession(2020, 6, 4), ...fields },
    { ...createSession(2021, 5, 8), ...fields, stepId: 'L5S2' },
  ];
  expect(listEasingExercises(sessions)).toEqual([]);
});

test('a Making room guide that was last rated 9 has not eased, whatever follows it', () => {
  const fields = { kind: 'makingRoom', practiceId: null };
  const sessions = [
    { ...createSession(2020, 10, 9), ...fields },
    { ...createSession(2021, 4, 4), ...fields, stepId: 'L5S2' },
  ];
  expect(listEasingExercises(sessions)).toEqual([]);
});
