import { formatDateWithWeekday, type ThoughtNote } from '@linden/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  AppText,
  ConfirmDialog,
  EmptyView,
  Page,
  PagedList,
  PageTitle,
  Surface,
} from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  presentToast,
  useAsyncAction,
  useCommit,
  type PageLoader,
} from '@/hooks';
import { gaps } from '@/theme';
import type { ScreenProps } from '@/types/routes';

const loadThoughtPage: PageLoader<ThoughtNote> = (repository, request) =>
  repository.thoughtNote.listPage(request);

function SavedThought({ note, onDelete }: { note: ThoughtNote; onDelete: () => void }) {
  return (
    <Surface style={styles.card}>
      <AppText variant="footnoteStrong" color="textMuted">
        {formatDateWithWeekday(note.localDate)}
      </AppText>
      <AppText variant="prose">{note.reframed}</AppText>
      <AppButton
        label="Delete"
        accessibilityLabel={`Delete thought: ${note.text}`}
        icon="trash-can-outline"
        variant="plain"
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </Surface>
  );
}

export function SavedThoughtsScreen({ navigation }: ScreenProps<'SavedThoughts'>) {
  const commit = useCommit();
  const [noteIdToDelete, setNoteIdToDelete] = useState<string | null>(null);

  const deleteNote = useAsyncAction(async () => {
    if (noteIdToDelete === null) return;
    await commit([{ operation: 'delete', type: 'thoughtNote', id: noteIdToDelete }]);
    presentToast('Thought deleted.');
  }, DELETE_FAILED_MESSAGE);

  return (
    <Page isScrollable={false}>
      <PagedList
        recordType="thoughtNote"
        loadPage={loadThoughtPage}
        header={<PageTitle title="Saved thoughts" />}
        renderItem={({ item }) => (
          <SavedThought note={item} onDelete={() => setNoteIdToDelete(item.id)} />
        )}
        emptyView={
          <EmptyView
            sceneId="emptyThoughts"
            message="Thoughts that you save in the Unhooking lesson will appear here."
          >
            <AppButton
              label="Open Unhooking"
              variant="secondary"
              onPress={() => navigation.navigate('LessonDetail', { lessonId: 'L2' })}
            />
          </EmptyView>
        }
      />
      <ConfirmDialog
        isOpen={noteIdToDelete !== null}
        title="Delete this thought?"
        message="It will be removed from this phone. This cannot be undone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteNote}
        onClose={() => setNoteIdToDelete(null)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps[4], paddingBottom: gaps[4] },
  deleteButton: { alignSelf: 'flex-end', marginRight: -gaps[12] },
});
