import { listEasingExercises, listMarkedExercises, type Exercise } from '@linden/shared';

import {
  AppText,
  EmptyView,
  Page,
  PagedList,
  PageTitle,
  RowGroup,
  TitledSection,
} from '@/components/ui';
import { HardDayNoteSection } from '@/features/hardDayNote';
import { ContactList } from '@/features/help';
import { useRecords } from '@/hooks';

import { ExerciseRow } from './ExerciseRow';
import { listRatedSessionPage } from './listRatedSessionPage';
import { RatingCard } from './RatingCard';
import { useSessionHistory } from './useSessionHistory';

const EMPTY_MESSAGE =
  'Choose "This helps me" on any practice to keep it here. If you rate a feeling lower after a practice, that one appears too.';

function ExerciseSection({ title, exercises }: { title: string; exercises: readonly Exercise[] }) {
  if (exercises.length === 0) return null;
  return (
    <TitledSection title={title}>
      <RowGroup>
        {exercises.map((exercise) => (
          <ExerciseRow key={exercise.id} exercise={exercise} />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

export function WhatHelpsScreen() {
  const ratedSessions = useSessionHistory().data ?? [];
  const marked = listMarkedExercises(useRecords('favoritePractice'));
  const easing = listEasingExercises(ratedSessions).filter(
    (exercise) => !marked.some(({ id }) => id === exercise.id)
  );

  return (
    <Page isScrollable={false}>
      <PagedList
        recordType="exerciseSession"
        loadPage={listRatedSessionPage}
        renderItem={({ item }) => <RatingCard session={item} />}
        header={
          <>
            <PageTitle title="What helps me" />
            <HardDayNoteSection />
            <ExerciseSection title="You marked these" exercises={marked} />
            <ExerciseSection title="A feeling eased after these" exercises={easing} />
            <ContactList title="Your people" />
            {ratedSessions.length > 0 && (
              <TitledSection title="How strong it felt">
                <AppText color="textMuted">
                  These are your own notes, from 0 to 10. A feeling can grow when you give it room.
                  That is no failure.
                </AppText>
              </TitledSection>
            )}
          </>
        }
        emptyView={
          <>
            {marked.length === 0 && <EmptyView sceneId="emptyFavorites" message={EMPTY_MESSAGE} />}
          </>
        }
      />
    </Page>
  );
}
