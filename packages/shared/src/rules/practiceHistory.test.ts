import { createExerciseSession } from './exerciseSession';
import { listHelpfulPractices } from './practiceHistory';

const createSession = (practiceId, overrides = {}) =>
  createExerciseSession({ kind: 'guided', practiceId, durationSec: 200, ...overrides });
const listHelpfulIds = (favorites, sessions) =>
  listHelpfulPractices(favorites, sessions).map(({ id }) => id);

test('ranks favorites, then lowered intensity, then repetition', () => {
  const sessions = [
    createSession('fiveSenses'),
    createSession('fiveSenses'),
    createSession('paperwork', { intensityBefore: 7, intensityAfter: 4 }),
  ];
  expect(listHelpfulIds([{ id: 'relief' }], sessions)).toEqual([
    'relief',
    'paperwork',
    'fiveSenses',
  ]);
});

test('excludes a repeated practice that raised intensity', () => {
  const session = createSession('paperwork', { intensityBefore: 4, intensityAfter: 7 });
  expect(listHelpfulIds([], [session, session])).toEqual([]);
});

test('does not count sessions of a few seconds as repetition', () => {
  const session = createSession('paperwork', { durationSec: 5 });
  expect(listHelpfulIds([], [session, session])).toEqual([]);
});
