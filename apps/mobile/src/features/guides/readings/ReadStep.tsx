import type { StepOfType } from '@linden/shared';
import type { ReactNode } from 'react';

import { Paragraphs } from '@/components/ui';
import { StepPage } from '@/features/lessons';
import { usePlaybackState } from '@/features/player';

import { GuideScene } from '../GuideScene';
import { useReadingPlayer } from './useReadingPlayer';

interface ReadStepProps {
  step: StepOfType<'read'>;
  /** Shown under the reading. */
  children?: ReactNode;
}

export function ReadStep({ step, children }: ReadStepProps) {
  const { playback, listenButton, footer } = useReadingPlayer(step.audioAsset);
  const hasPlayed = usePlaybackState(playback, (state) => state.hasPlayed);
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');

  return (
    <StepPage
      step={step}
      footer={footer}
      hasStarted={hasPlayed}
      isWorkDone={footer === null || hasEnded}
      repeatAction={hasEnded ? { label: 'Replay', onPress: playback.play } : null}
    >
      <GuideScene sceneId={step.sceneId} />
      {!hasEnded && listenButton}
      <Paragraphs template={step.body} />
      {children}
    </StepPage>
  );
}
