import { findPractice, formatLocalDate, type ExerciseSession } from '@linden/shared';

import { AppText, RowGroup, StaticRow, TitledSection } from '@/components/ui';

export function hasRating({ intensityBefore, intensityAfter }: ExerciseSession): boolean {
  return intensityBefore !== null || intensityAfter !== null;
}

function getSessionTitle({ practiceId, emotion }: ExerciseSession): string {
  const title = findPractice(practiceId)?.title ?? 'Making room';
  return emotion === null ? title : `${title}: ${emotion}`;
}

function describeRatings({ localDate, intensityBefore, intensityAfter }: ExerciseSession): string {
  const beforeText = intensityBefore === null ? '' : ` Before: ${intensityBefore}.`;
  const afterText = intensityAfter === null ? '' : ` After: ${intensityAfter}.`;
  return `${formatLocalDate(localDate)}.${beforeText}${afterText}`;
}

export function RatingHistory({ sessions }: { sessions: readonly ExerciseSession[] }) {
  return (
    <TitledSection title="How strong it felt lately">
      <AppText color="textMuted">
        These are your own notes, from 0 to 10. A feeling can grow when you give it room. That is no
        failure.
      </AppText>
      <RowGroup>
        {sessions.map((session) => (
          <StaticRow
            key={session.id}
            label={getSessionTitle(session)}
            description={describeRatings(session)}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
