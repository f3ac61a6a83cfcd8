import { formatLocalDate, HARD_DAY_NOTE_PROMPT } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import {
  AppButton,
  AppText,
  Column,
  LinkRow,
  QueryErrorNotice,
  RowGroup,
  Surface,
} from '@/components/ui';

import { NOTE_TITLE } from './HardDayNoteOffers';
import { useHardDayNote } from './useHardDayNote';

/** Her note in full, or an invitation to write one. */
export function HardDayNoteSection() {
  const navigation = useNavigation();
  const { data: note, hasFailed, retry } = useHardDayNote();
  if (hasFailed) return <QueryErrorNotice onRetry={retry} />;
  if (note === undefined) return null;

  if (note === null) {
    return (
      <RowGroup tintName="amber">
        <LinkRow
          icon="note-edit-outline"
          tintName="amber"
          label="Write a note for a hard day"
          description="It will be here when you need it."
          onPress={() => navigation.navigate('JournalEditor', { prompt: HARD_DAY_NOTE_PROMPT })}
        />
      </RowGroup>
    );
  }

  return (
    <Surface tintName="amber">
      <Column gap={4}>
        <AppText variant="subheading" role="heading">
          {NOTE_TITLE}
        </AppText>
        <AppText variant="prose">{note.text.trim()}</AppText>
      </Column>
      <AppText variant="footnote" color="textMuted">
        {`From you, ${formatLocalDate(note.localDate)}`}
      </AppText>
      <AppButton
        label="Change my note"
        icon="pencil-outline"
        variant="plain"
        onPress={() => navigation.navigate('JournalEditor', { entryId: note.id })}
      />
    </Surface>
  );
}
