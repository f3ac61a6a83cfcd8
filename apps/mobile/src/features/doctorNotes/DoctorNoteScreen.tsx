import { buildDraftDelete, canEditDoctorNote, DOCTOR_NOTE_GUIDANCE } from '@linden/shared';
import { useCallback } from 'react';

import { DraftButton, DraftNotice, useDraft } from '@/components/forms';
import {
  AppButton,
  AppText,
  Column,
  DeleteButton,
  LoadingPage,
  Notice,
  Page,
} from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  useAsyncAction,
  useCloseScreen,
  useCommit,
  useCurrentHour,
  useRepositoryQuery,
} from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import { useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { loadDoctorNote } from './loadDoctorNote';
import { getNoteDraftKey } from './questions/useDoctorNoteForm';
import { ShareSummaryButton } from './ShareSummaryButton';
import { SummaryView } from './SummaryView';
import { useHandOver } from './useHandOver';

export function DoctorNoteScreen({ navigation, route }: ScreenProps<'DoctorNote'>) {
  const { noteId } = route.params;
  const { today } = useCurrentHour();
  const { isLargeText } = useAppTheme();
  const commit = useCommit();
  const closeScreen = useCloseScreen();
  const draft = useDraft(getNoteDraftKey(noteId));
  const { willLock, handOver } = useHandOver();
  const { data, hasFailed, retry } = useRepositoryQuery(
    ['doctorNote', 'checkIn'],
    useCallback((repository: Repository) => loadDoctorNote(repository, noteId), [noteId])
  );

  const deleteNote = useAsyncAction(async () => {
    await commit([
      { operation: 'delete', type: 'doctorNote', id: noteId },
      buildDraftDelete(getNoteDraftKey(noteId)),
    ]);
    closeScreen();
  }, DELETE_FAILED_MESSAGE);

  if (hasFailed || !data) return <LoadingPage hasFailed={hasFailed} onRetry={retry} />;
  const { note, summary } = data;
  const canEdit = canEditDoctorNote(note, today);
  const shareButton = <ShareSummaryButton summary={summary} localDate={note.localDate} />;
  const editNote = () => navigation.navigate('DoctorQuestions', { noteId });

  return (
    <Page
      background="card"
      footer={
        <>
          <AppButton label="Show my doctor" onPress={() => handOver(summary)} />
          {!isLargeText && shareButton}
        </>
      }
    >
      {draft && canEdit && (
        <DraftNotice label="You have unsaved changes from" localDate={draft.localDate}>
          <DraftButton label="Finish changing it" onPress={editNote} />
        </DraftNotice>
      )}
      {summary.urgentAnswer && canEdit && (
        <Notice icon="hand-heart-outline" tintName="sky" message={DOCTOR_NOTE_GUIDANCE.urgency} />
      )}
      <SummaryView summary={summary} />
      <Column>
        <AppText variant="footnote" color="textMuted">
          {willLock
            ? 'When you show this page, the rest of Linden locks behind it.'
            : 'To lock the rest of Linden while you show this page, turn on the lock in Settings.'}
        </AppText>
        {isLargeText && shareButton}
        {canEdit && (
          <AppButton
            label="Change my answers"
            icon="pencil-outline"
            variant="secondary"
            onPress={editNote}
          />
        )}
        <DeleteButton recordName="note" onDelete={deleteNote} />
      </Column>
    </Page>
  );
}
