import type { TemplateText } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, FieldError, Paragraphs, Reveal, Row } from '@/components/ui';
import { FavoriteSwitch } from '@/features/sessions';

import { GuideFooter } from '../GuideFooter';
import { GuideScene } from '../GuideScene';
import { IntensityScale } from '../ratings/IntensityScale';
import { RatingAndTranscript } from '../ratings/RatingAndTranscript';
import { EmotionPicker } from './EmotionPicker';
import type { MakingRoomExercise } from './useMakingRoom';

interface MakingRoomContentProps {
  exercise: MakingRoomExercise;
  exerciseId: string;
  introduction: TemplateText;
}

function FormPhase({ exercise, introduction }: MakingRoomContentProps) {
  const { values, setValues, getError } = exercise.form;
  return (
    <>
      <Paragraphs template={introduction} />
      <EmotionPicker emotion={values.emotion} onChange={(emotion) => setValues({ emotion })} />
      <FieldError message={getError('emotion')} />
      <IntensityScale
        label="How strong is it before you start?"
        value={values.intensityBefore}
        onChange={exercise.rateBefore}
      />
      <FieldError message={getError('intensityBefore')} />
      <AppButton
        label="Read the transcript instead"
        icon="text-long"
        variant="plain"
        onPress={() => exercise.startGuide('read')}
      />
    </>
  );
}

function GuidePhase({ exercise, exerciseId }: MakingRoomContentProps) {
  const { recording, isReading } = exercise;
  const { session } = recording.recorder;
  return (
    <>
      <Reveal isActive={!isReading}>
        <GuideScene sceneId="L5" />
      </Reveal>
      <Row wraps gap={4} style={styles.summary}>
        <AppText color="textMuted" style={styles.summaryText}>
          {`${session?.emotion}, ${session?.intensityBefore} at the start`}
        </AppText>
        <AppButton
          label="Change"
          accessibilityLabel="Change the feeling"
          variant="plain"
          onPress={exercise.editAnswers}
        />
      </Row>
      <RatingAndTranscript recording={recording} isTranscriptExpanded={isReading} />
      <FavoriteSwitch exerciseId={exerciseId} />
    </>
  );
}

export function MakingRoomContent(props: MakingRoomContentProps) {
  const { phase } = props.exercise;
  if (phase === 'loading') return null;
  return phase === 'form' ? <FormPhase {...props} /> : <GuidePhase {...props} />;
}

export function MakingRoomFooter({ exercise }: { exercise: MakingRoomExercise }) {
  if (exercise.phase === 'loading') return null;
  return exercise.phase === 'form' ? (
    <AppButton label="Start the guide" onPress={() => exercise.startGuide('listen')} />
  ) : (
    <GuideFooter
      playback={exercise.recording.playback}
      intensityAfter={exercise.recording.intensityAfter}
    />
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  summaryText: { flexShrink: 1 },
});
