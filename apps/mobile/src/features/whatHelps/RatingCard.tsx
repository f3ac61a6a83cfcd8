import {
  findExercise,
  formatLocalDate,
  getExerciseId,
  MAKING_ROOM_EXERCISE,
  type ExerciseSession,
} from '@linden/shared';

import { RowGroup, StaticRow } from '@/components/ui';

function getSessionTitle(session: ExerciseSession): string {
  const exercise =
    session.kind === 'makingRoom' ? MAKING_ROOM_EXERCISE : findExercise(getExerciseId(session));
  const title = exercise?.title ?? 'A practice';
  return session.emotion === null ? title : `${title}: ${session.emotion}`;
}

function describeRatings({ localDate, intensityBefore, intensityAfter }: ExerciseSession): string {
  const beforeText = intensityBefore === null ? '' : ` Before: ${intensityBefore}.`;
  const afterText = intensityAfter === null ? '' : ` After: ${intensityAfter}.`;
  return `${formatLocalDate(localDate)}.${beforeText}${afterText}`;
}

export function RatingCard({ session }: { session: ExerciseSession }) {
  return (
    <RowGroup>
      <StaticRow label={getSessionTitle(session)} description={describeRatings(session)} />
    </RowGroup>
  );
}
