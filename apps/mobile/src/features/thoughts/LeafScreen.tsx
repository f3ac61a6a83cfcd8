import { LEAF_EXERCISE, type ThoughtNote } from '@linden/shared';

import { RecordLoader } from '@/components/forms';
import { AppButton, AppText, Page } from '@/components/ui';
import { FooterNote } from '@/features/lessons';
import type { ScreenProps } from '@/types/routes';

import { ThoughtContent } from './ThoughtContent';
import { ThoughtButton, useFooterNote } from './ThoughtFooter';
import { useThoughtExercise } from './useThoughtExercise';

interface LeafPageProps {
  savedNote: ThoughtNote | null;
  onWriteAnother: () => void;
}

function LeafPage({ savedNote, onWriteAnother }: LeafPageProps) {
  const exercise = useThoughtExercise({
    draftKey: { form: 'leaf', subject: savedNote?.id ?? '' },
    savedText: savedNote?.text,
  });
  const { form, stage } = exercise;
  const isFinished = stage === 'floated' || stage === 'card';
  const note = useFooterNote(exercise, isFinished);

  const deleteDraftAndClose = () => void form.remove(() => []);

  return (
    <Page
      footer={
        <>
          <FooterNote text={note} />
          {isFinished ? (
            <AppButton label="Done" icon="check" onPress={deleteDraftAndClose} />
          ) : (
            <ThoughtButton exercise={exercise} />
          )}
        </>
      }
    >
      <AppText variant="title" role="heading">
        {LEAF_EXERCISE.title}
      </AppText>
      {form.notices}
      <ThoughtContent
        // A new thought's draft must not be filed under the saved one.
        exercise={savedNote ? { ...exercise, editThought: onWriteAnother } : exercise}
        promptContent={LEAF_EXERCISE}
        isFinished={isFinished}
      />
    </Page>
  );
}

/** The leaf outside its lesson. It never changes lesson progress. */
export function LeafScreen({ route, navigation }: ScreenProps<'Leaf'>) {
  return (
    <RecordLoader type="thoughtNote" id={route.params?.thoughtNoteId}>
      {(note) => <LeafPage savedNote={note} onWriteAnother={() => navigation.replace('Leaf')} />}
    </RecordLoader>
  );
}
