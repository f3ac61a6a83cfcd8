import type { StepOfType } from '@linden/shared';

import { Paragraphs } from '@/components/ui';
import { StepPage, useStepDraft } from '@/features/lessons';

import { GuideScene } from '../GuideScene';
import { useReadingPlayer } from './useReadingPlayer';

export function ReadStep({ step }: { step: StepOfType<'read'> }) {
  const draft = useStepDraft(step.id);
  const { playback, listenButton, footer } = useReadingPlayer(
    step.audioAsset,
    draft?.audioPositionSec
  );

  return (
    <StepPage
      step={step}
      footer={footer}
      getDraft={() => ({ audioPositionSec: playback.store.getState().positionSec })}
    >
      <GuideScene sceneId={step.sceneId} />
      {listenButton}
      <Paragraphs template={step.body} />
    </StepPage>
  );
}
