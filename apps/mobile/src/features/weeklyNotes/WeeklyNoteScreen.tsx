import { findWeeklyNote, type WeeklyNote } from '@linden/shared';
import { StyleSheet, View } from 'react-native';

import {
  AppButton,
  AppText,
  Page,
  Paragraphs,
  Row,
  RowGroup,
  Surface,
  SwitchRow,
} from '@/components/ui';
import { useReadingPlayer } from '@/features/guides';
import { SceneThumbnail } from '@/features/library';
import { presentSaveFailure, useSettings } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { useNextStep } from './useNextStep';
import { EarlierNotesRow } from './WeeklyNoteSettings';

function KeepSwitch({ noteId }: { noteId: string }) {
  const [{ keptNoteIds }, updateHomeSettings] = useSettings('homeSettings');

  function setIsKept(isKept: boolean) {
    const otherIds = keptNoteIds.filter((id) => id !== noteId);
    updateHomeSettings({ keptNoteIds: isKept ? [...otherIds, noteId] : otherIds }).catch(
      presentSaveFailure
    );
  }

  return (
    <SwitchRow
      icon="heart-outline"
      tintName="rose"
      label="Keep this note"
      isOn={keptNoteIds.includes(noteId)}
      onChange={setIsKept}
    />
  );
}

function NotePage({ note }: { note: WeeklyNote }) {
  const { listenButton, footer: playerControls } = useReadingPlayer(note.audioAsset);
  const { sceneId, caption, text, buttonLabel, openStep } = useNextStep(note);
  const nextStepButton = <AppButton label={buttonLabel} onPress={openStep} />;

  return (
    <Page footer={playerControls ?? nextStepButton}>
      <AppText variant="title" role="heading">
        {note.title}
      </AppText>
      {listenButton}
      <Paragraphs template={note.loadBody()} />
      <Surface tintName="teal">
        <Row>
          <SceneThumbnail sceneId={sceneId} />
          <View style={styles.nextStepText}>
            <AppText variant="footnoteStrong" color="textMuted">
              {caption}
            </AppText>
            <AppText variant="bodyStrong">{text}</AppText>
          </View>
        </Row>
        {playerControls && nextStepButton}
      </Surface>
      <RowGroup>
        <KeepSwitch noteId={note.id} />
        <EarlierNotesRow />
      </RowGroup>
    </Page>
  );
}

export function WeeklyNoteScreen({ route }: ScreenProps<'WeeklyNote'>) {
  const note = findWeeklyNote(route.params.noteId);
  return note && <NotePage key={note.id} note={note} />;
}

const styles = StyleSheet.create({ nextStepText: { flex: 1 } });
