import type { Practice } from '../content';
import type { ExerciseSession, FavoritePractice } from '../records';
import { getExerciseId, listExercises, type Exercise } from './exercises';

export const MIN_HIGH_INTENSITY = 8;

export function isHighIntensity(intensity: number | null): boolean {
  return intensity !== null && intensity >= MIN_HIGH_INTENSITY;
}

export function listMarkedExercises(favorites: readonly FavoritePractice[]): Exercise[] {
  return listExercises().filter((exercise) => favorites.some(({ id }) => id === exercise.id));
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

function getLastIntensityAfter(sessions: readonly ExerciseSession[], now: Date): number | null {
  // A time in the future comes from a wrong clock, so it never makes a session the latest.
  const getRank = ({ startedAt }: ExerciseSession) =>
    startedAt > now.toISOString() ? 0 : Date.parse(startedAt);
  const [latest] = sessions
    .filter(({ intensityAfter }) => intensityAfter !== null)
    .sort((first, second) => getRank(second) - getRank(first));
  return latest?.intensityAfter ?? null;
}

/** Returns the exercises that lowered intensity overall and did not last leave it high. */
export function listEasingExercises(
  sessions: readonly ExerciseSession[],
  now = new Date()
): Exercise[] {
  const isLastRatingHigh = (group: readonly ExerciseSession[]) =>
    isHighIntensity(getLastIntensityAfter(group, now));
  const isMakingRoom = ({ kind }: ExerciseSession) => kind === 'makingRoom';

  return listExercises().filter(({ id }) => {
    const ownSessions = sessions.filter((session) => getExerciseId(session) === id);
    if (sumIntensityChange(ownSessions) >= 0 || isLastRatingHigh(ownSessions)) return false;
    // The Making room guides are one practice, in the lesson and outside it.
    return !(ownSessions.some(isMakingRoom) && isLastRatingHigh(sessions.filter(isMakingRoom)));
  });
}

/** Returns the practices that may be said to have helped: marked ones first. */
export function listHelpfulPractices(
  favorites: readonly FavoritePractice[],
  sessions: readonly ExerciseSession[]
): Practice[] {
  const practices = [...listMarkedExercises(favorites), ...listEasingExercises(sessions)].flatMap(
    (exercise) => (exercise.type === 'practice' ? [exercise.practice] : [])
  );
  return [...new Set(practices)];
}
