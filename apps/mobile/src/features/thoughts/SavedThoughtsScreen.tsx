import type { ThoughtNote } from '@linden/shared';
import { useState } from 'react';

import { AppButton, ConfirmDialog, EmptyView, Page, PagedList, PageTitle } from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  presentToast,
  useAsyncAction,
  useCommit,
  type PageLoader,
} from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { SavedThoughtCard } from './SavedThoughtCard';

const loadThoughtPage: PageLoader<ThoughtNote> = (repository, request) =>
  repository.thoughtNote.listPage(request);

export function SavedThoughtsScreen({ navigation }: ScreenProps<'SavedThoughts'>) {
  const commit = useCommit();
  const [noteIdToDelete, setNoteIdToDelete] = useState<string | null>(null);

  const deleteNote = useAsyncAction(async () => {
    if (noteIdToDelete === null) return;
    await commit([{ operation: 'delete', type: 'thoughtNote', id: noteIdToDelete }]);
    presentToast('Thought deleted.');
  }, DELETE_FAILED_MESSAGE);

  return (
    <Page
      isScrollable={false}
      footer={<AppButton label="Notice a thought" onPress={() => navigation.navigate('Leaf')} />}
    >
      <PagedList
        recordType="thoughtNote"
        loadPage={loadThoughtPage}
        header={<PageTitle title="Saved thoughts" subtitle="Kept here until you delete them." />}
        renderItem={({ item }) => (
          <SavedThoughtCard note={item} onDelete={() => setNoteIdToDelete(item.id)} />
        )}
        emptyView={
          <EmptyView sceneId="emptyThoughts" message="Thoughts that you save will appear here." />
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
