import { getFieldError, isBlank, type StepOfType } from '@linden/shared';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useStepDraft } from '@/features/lessons';

import { usePlayback } from '../player/usePlayback';
import type { ScrollRef } from '../ScrollIntoView';
import { useSessionWriter } from '../sessions/useSessionWriter';

export type MakingRoomExercise = ReturnType<typeof useMakingRoom>;

function findFirstError(emotion: string, intensityBefore: number | null) {
  const emotionMessage = getFieldError('emotion', emotion);
  if (emotionMessage !== null) return { field: 'emotion', message: emotionMessage } as const;
  if (intensityBefore !== null) return null;
  return { field: 'intensity', message: 'Please choose a number. A rough guess is fine.' } as const;
}

export function useMakingRoom(step: StepOfType<'makingRoom'>, scrollRef: ScrollRef) {
  const draft = useStepDraft(step.id);
  const playback = usePlayback(step.audioAsset, draft?.audioPositionSec);
  const [emotion, setEmotion] = useState(draft?.emotion ?? '');
  const [intensityBefore, setIntensityBefore] = useState(draft?.intensityBefore ?? null);
  const [intensityAfter, setIntensityAfter] = useState<number | null>(null);
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const error = findFirstError(emotion, intensityBefore);
  const [phase, setPhase] = useState<'form' | 'guide'>(() =>
    error === null && playback.store.getState().positionSec > 0 ? 'guide' : 'form'
  );

  const choices = { emotion: isBlank(emotion) ? null : emotion, intensityBefore };
  const saveSession = useSessionWriter(playback, {
    kind: 'makingRoom',
    stepId: step.id,
    intensityAfter,
    ...choices,
  });

  function changePhase(nextPhase: typeof phase) {
    setPhase(nextPhase);
    setFailedSubmitCount(0);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function startGuide() {
    Keyboard.dismiss();
    if (error) {
      setFailedSubmitCount(failedSubmitCount + 1);
      return;
    }
    changePhase('guide');
    playback.play();
  }

  function editChoices() {
    playback.pause();
    changePhase('form');
  }

  return {
    playback,
    phase,
    emotion,
    setEmotion,
    intensityBefore,
    setIntensityBefore,
    intensityAfter,
    setIntensityAfter,
    error: failedSubmitCount > 0 ? error : null,
    failedSubmitCount,
    startGuide,
    editChoices,
    saveSession,
    getDraft: () => ({ ...choices, audioPositionSec: playback.store.getState().positionSec }),
  };
}
