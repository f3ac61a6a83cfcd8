import { DOCTOR_NOTE_GUIDANCE, formatDateWithWeekday, type DoctorNote } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { useDraft } from '@/components/forms';
import {
  AppButton,
  AppText,
  Column,
  LinkRow,
  Notice,
  Page,
  PagedList,
  PageTitle,
  RowGroup,
} from '@/components/ui';
import { GuideScene } from '@/features/guides';
import type { PageLoader } from '@/hooks';

import { getNoteDraftKey } from './questions/useDoctorNoteForm';

const loadNotePage: PageLoader<DoctorNote> = (repository, request) =>
  repository.doctorNote.listPage(request);

function NoteRow({ note }: { note: DoctorNote }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <LinkRow
        label={formatDateWithWeekday(note.localDate)}
        description="Show it, or print it"
        icon="file-document-outline"
        tintName="sky"
        onPress={() => navigation.navigate('DoctorNote', { noteId: note.id })}
      />
    </RowGroup>
  );
}

export function DoctorNotesScreen() {
  const navigation = useNavigation();
  const draft = useDraft(getNoteDraftKey(null));

  return (
    <Page
      isScrollable={false}
      footer={
        <AppButton
          label={draft ? 'Finish my note' : 'Start a note'}
          onPress={() => navigation.navigate('DoctorQuestions')}
        />
      }
    >
      <PagedList
        recordType="doctorNote"
        loadPage={loadNotePage}
        renderItem={({ item }) => <NoteRow note={item} />}
        header={
          <>
            <PageTitle title="A note for my doctor" />
            <GuideScene sceneId="askingADoctor" />
          </>
        }
        emptyView={
          <Column gap={16}>
            <AppText variant="prose">{DOCTOR_NOTE_GUIDANCE.introduction}</AppText>
            <Notice icon="shield-check-outline" message={DOCTOR_NOTE_GUIDANCE.contents} />
            <AppButton
              label="Read about asking for help"
              variant="plain"
              onPress={() => navigation.navigate('Reading', { readingId: 'askingADoctor' })}
            />
          </Column>
        }
      />
    </Page>
  );
}
