import { makingRoomSchemas } from '@linden/shared';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useForm } from '@/components/forms';
import { getStepDraftKey } from '@/features/lessons';
import { usePlaybackState, useRecordedPlayback } from '@/features/player';
import { useCurrentHour } from '@/hooks';

import { useStepSessionLoader } from './useStepSessionLoader';

const EMPTY_FORM = { emotion: '', intensityBefore: null };

type GuideMode = 'listen' | 'read';

export type MakingRoomExercise = ReturnType<typeof useMakingRoom>;

/** The feeling and its "before" rating. A rating from an earlier day is asked for again. */
function useFeelingForm(stepId: string | null) {
  const form = useForm({
    draftKey: stepId === null ? { form: 'makingRoom', subject: '' } : getStepDraftKey(stepId),
    schemas: makingRoomSchemas,
    initialValues: EMPTY_FORM,
    isGuarded: false,
  });
  const { setValues } = form;
  const { today } = useCurrentHour();
  const [ratingDate, setRatingDate] = useState(form.restoredDraft?.localDate ?? today);

  useEffect(() => {
    if (ratingDate !== today) setValues({ intensityBefore: null });
  }, [ratingDate, today, setValues]);

  function rateBefore(intensityBefore: number) {
    setRatingDate(today);
    setValues({ intensityBefore });
  }

  return { form, rateBefore };
}

/** The form holds her answers until she starts, and the session after. stepId is null outside the lesson. */
export function useMakingRoom(audioAsset: string, stepId: string | null) {
  const { form, rateBefore } = useFeelingForm(stepId);
  const loadSession = useStepSessionLoader(stepId);
  const recording = useRecordedPlayback(
    audioAsset,
    { kind: 'makingRoom', stepId },
    { loadSession }
  );
  const { playback, recorder } = recording;
  const { session } = recorder;
  const hasPlayed = usePlaybackState(playback, (state) => state.hasPlayed);
  const [selectedMode, setSelectedMode] = useState<GuideMode | null>(null);
  const wasOnlyRead = session?.durationSec === 0 && playback.savedPositionSec === 0;
  const isReading = selectedMode === null ? wasOnlyRead : selectedMode === 'read';
  const isSessionDone =
    session !== null &&
    (session.completed || (isReading && !hasPlayed && session.intensityAfter !== null));

  function startGuide(mode: GuideMode) {
    Keyboard.dismiss();
    const answers = form.validate();
    if (!answers) return;
    const hasSessionExpired = !session && hasPlayed;
    if (isSessionDone || hasSessionExpired) finishSession();
    // A new session starts at the beginning. The player offers the earlier position.
    if (!session && mode === 'listen') playback.seekTo(0);
    recorder.updateSession(answers);
    form.setValues(EMPTY_FORM);
    setSelectedMode(mode);
    if (mode === 'listen') playback.play();
  }

  function editAnswers() {
    playback.pause();
    form.setValues({
      emotion: session?.emotion ?? '',
      intensityBefore: session?.intensityBefore ?? null,
    });
  }

  /** Returns to the form, because each session needs its own "before". */
  function finishSession() {
    playback.pause();
    recorder.closeSession();
    playback.reset();
  }

  const phase = session && !form.isDirty ? 'guide' : 'form';
  return {
    phase: recorder.isLoading ? 'loading' : phase,
    form,
    recording,
    isFinished: phase === 'guide' && isSessionDone,
    isReading,
    rateBefore,
    startGuide,
    editAnswers,
    finishSession,
  } as const;
}
