import { findWeeklyNote } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { LinkRow, Page, RowGroup, TitledSection } from '@/components/ui';
import { useIsAfterFirstFrame, useSettings } from '@/hooks';

import { WeeklyNoteSwitch } from './WeeklyNoteSettings';

/** More than fit on a screen. The other rows, up to a hundred, follow the first frame. */
const FIRST_FRAME_ROW_COUNT = 12;

/** noteIds is oldest first. An id that this version does not have is skipped. */
function NoteSection({ title, noteIds }: { title: string; noteIds: readonly string[] }) {
  const navigation = useNavigation();
  const notes = [...new Set(noteIds.toReversed())].flatMap((id) => findWeeklyNote(id) ?? []);
  const rowCount = useIsAfterFirstFrame() ? notes.length : FIRST_FRAME_ROW_COUNT;
  if (notes.length === 0) return null;

  return (
    <TitledSection title={title}>
      <RowGroup>
        {notes.slice(0, rowCount).map((note) => (
          <LinkRow
            key={note.id}
            label={note.title}
            onPress={() => navigation.navigate('WeeklyNote', { noteId: note.id })}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}

export function EarlierNotesScreen() {
  const [{ noteHistory, keptNoteIds }] = useSettings('homeSettings');
  const otherIds = noteHistory
    .map(({ noteId }) => noteId)
    .filter((id) => !keptNoteIds.includes(id));

  return (
    <Page title="Earlier notes" subtitle="Each note stays here. There is nothing to catch up on.">
      <RowGroup>
        <WeeklyNoteSwitch />
      </RowGroup>
      <NoteSection title="Kept" noteIds={keptNoteIds} />
      <NoteSection title="Newest first" noteIds={otherIds} />
    </Page>
  );
}
