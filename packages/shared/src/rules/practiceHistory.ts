import { CALM_PRACTICES, HARD_MOMENTS, NIGHT_PRACTICES, type Practice } from '../content';
import type { ExerciseSession, FavoritePractice } from '../records';

const ALL_PRACTICES: readonly Practice[] = [...CALM_PRACTICES, ...HARD_MOMENTS, ...NIGHT_PRACTICES];

/** A shorter session was only a look at the practice. */
const MIN_VISIT_SEC = 60;

export function hasReturnVisit(sessions: readonly ExerciseSession[]): boolean {
  return (
    sessions.filter((session) => session.completed || session.durationSec >= MIN_VISIT_SEC)
      .length >= 2
  );
}

export function listFavoritePractices(favorites: readonly FavoritePractice[]): Practice[] {
  return ALL_PRACTICES.filter((practice) => favorites.some(({ id }) => id === practice.id));
}

function filterSessions(sessions: readonly ExerciseSession[], practice: Practice) {
  return sessions.filter((session) => session.practiceId === practice.id);
}

export function listRepeatedPractices(sessions: readonly ExerciseSession[]): Practice[] {
  return ALL_PRACTICES.filter((practice) => hasReturnVisit(filterSessions(sessions, practice)));
}

function sumIntensityChange(sessions: readonly ExerciseSession[]): number {
  return sessions.reduce(
    (sum, { intensityBefore, intensityAfter }) =>
      intensityBefore === null || intensityAfter === null
        ? sum
        : sum + intensityAfter - intensityBefore,
    0
  );
}

/** Returns favorites, then practices that lowered intensity, then ones repeated without raising it. */
export function listHelpfulPractices(
  favorites: readonly FavoritePractice[],
  sessions: readonly ExerciseSession[]
): Practice[] {
  const getChange = (practice: Practice) => sumIntensityChange(filterSessions(sessions, practice));
  return [
    ...new Set([
      ...listFavoritePractices(favorites),
      ...ALL_PRACTICES.filter((practice) => getChange(practice) < 0),
      ...listRepeatedPractices(sessions).filter((practice) => getChange(practice) === 0),
    ]),
  ];
}

/** Looks up a stored practiceId, which is not guaranteed to name a practice. */
export function findPractice(practiceId: string | null): Practice | undefined {
  return ALL_PRACTICES.find(({ id }) => id === practiceId);
}
