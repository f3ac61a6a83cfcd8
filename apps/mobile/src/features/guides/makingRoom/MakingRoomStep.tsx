import type { StepOfType } from '@linden/shared';
import { useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { AppButton, AppText, FieldError, Paragraphs, Row, SafetyBanner } from '@/components/ui';
import { StepPage } from '@/features/lessons';
import { useSelfHarmCheck } from '@/hooks';

import { GuideScene } from '../GuideScene';
import { Caption } from '../player/Caption';
import { PlayerControls } from '../player/PlayerControls';
import { Transcript } from '../player/Transcript';
import { usePlaybackState } from '../player/usePlayback';
import { ScrollIntoView, type ScrollRef } from '../ScrollIntoView';
import { AfterRating } from '../sessions/AfterRating';
import { IntensityScale } from '../sessions/IntensityScale';
import { EmotionPicker } from './EmotionPicker';
import { useMakingRoom, type MakingRoomExercise } from './useMakingRoom';

interface PhaseProps {
  step: StepOfType<'makingRoom'>;
  exercise: MakingRoomExercise;
  scrollRef: ScrollRef;
}

function FormPhase({ step, exercise, scrollRef }: PhaseProps) {
  const { error } = exercise;
  // The key makes each failed submit scroll to the error again.
  const errorMessage = error && (
    <ScrollIntoView key={exercise.failedSubmitCount} scrollRef={scrollRef}>
      <FieldError message={error.message} />
    </ScrollIntoView>
  );
  return (
    <>
      <Paragraphs template={step.body} />
      <EmotionPicker emotion={exercise.emotion} onChange={exercise.setEmotion} />
      {error?.field === 'emotion' && errorMessage}
      <IntensityScale
        label="How strong is it before you start?"
        value={exercise.intensityBefore}
        onChange={exercise.setIntensityBefore}
      />
      {error?.field === 'intensity' && errorMessage}
    </>
  );
}

function GuidePhase({ step, exercise, scrollRef }: PhaseProps) {
  const { playback, emotion, intensityBefore } = exercise;
  const hasSelfHarmMention = useSelfHarmCheck(emotion);
  return (
    <>
      {hasSelfHarmMention && <SafetyBanner />}
      <GuideScene sceneId={step.lessonId} />
      <Caption playback={playback} />
      <Row wraps gap={4} style={styles.summary}>
        <AppText color="textMuted" style={styles.summaryText}>
          {`${emotion.trim()}, ${intensityBefore} at the start`}
        </AppText>
        <AppButton
          label="Change"
          accessibilityLabel="Change the feeling"
          variant="plain"
          onPress={exercise.editChoices}
        />
      </Row>
      <AfterRating
        playback={playback}
        value={exercise.intensityAfter}
        onChange={exercise.setIntensityAfter}
        scrollRef={scrollRef}
      />
      <Transcript audioAsset={step.audioAsset} />
    </>
  );
}

export function MakingRoomStep({ step }: { step: StepOfType<'makingRoom'> }) {
  const scrollRef = useRef<ScrollView>(null);
  const exercise = useMakingRoom(step, scrollRef);
  const hasEnded = usePlaybackState(exercise.playback, (state) => state.status === 'ended');
  const isFormPhase = exercise.phase === 'form';
  const Phase = isFormPhase ? FormPhase : GuidePhase;

  return (
    <StepPage
      step={step}
      scrollRef={scrollRef}
      hasPrimaryAction={isFormPhase || !hasEnded}
      getDraft={exercise.getDraft}
      beforeExit={exercise.saveSession}
      footer={
        isFormPhase ? (
          <AppButton label="Start the guide" onPress={exercise.startGuide} />
        ) : (
          <PlayerControls playback={exercise.playback} />
        )
      }
    >
      <Phase step={step} exercise={exercise} scrollRef={scrollRef} />
    </StepPage>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  summaryText: { flexShrink: 1 },
});
