import type { StepOfType } from '@linden/shared';

import { Paragraphs } from '@/components/ui';
import { StepPage, useStepDraft } from '@/features/lessons';

import { BodyScanCard } from './bodyScan/BodyScanCard';
import { GuideScene } from './GuideScene';
import { Caption } from './player/Caption';
import { PlayerControls } from './player/PlayerControls';
import { Transcript } from './player/Transcript';
import { usePlayback, usePlaybackState } from './player/usePlayback';
import { useSessionWriter } from './sessions/useSessionWriter';

export function AudioStep({ step }: { step: StepOfType<'audio' | 'bodyScan'> }) {
  const isBodyScan = step.type === 'bodyScan';
  const playback = usePlayback(step.audioAsset, useStepDraft(step.id)?.audioPositionSec);
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');
  const saveSession = useSessionWriter(
    playback,
    isBodyScan ? { kind: 'bodyScan', stepId: step.id } : null
  );

  return (
    <StepPage
      step={step}
      hasPrimaryAction={!hasEnded}
      footer={<PlayerControls playback={playback} />}
      getDraft={() => ({ audioPositionSec: playback.store.getState().positionSec })}
      beforeExit={saveSession}
    >
      {isBodyScan ? <BodyScanCard playback={playback} /> : <GuideScene sceneId={step.lessonId} />}
      <Caption playback={playback} placeholder={<Paragraphs template={step.body} />} />
      <Transcript audioAsset={step.audioAsset} />
    </StepPage>
  );
}
