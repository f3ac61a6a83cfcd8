import type { StepOfType } from '@linden/shared';

import { Paragraphs } from '@/components/ui';
import { StepPage } from '@/features/lessons';
import {
  Transcript,
  useHasStarted,
  usePlayback,
  usePlaybackState,
  useRecordedPlayback,
  type Playback,
} from '@/features/player';
import { FavoriteSwitch } from '@/features/sessions';

import { BodyScanCard } from './bodyScan/BodyScanCard';
import { GuideFooter } from './GuideFooter';
import { GuideScene } from './GuideScene';

interface AudioStepProps {
  step: StepOfType<'audio' | 'bodyScan'>;
}

function AudioStepPage({ step, playback }: AudioStepProps & { playback: Playback }) {
  const isBodyScan = step.type === 'bodyScan';
  const hasStarted = useHasStarted(playback);
  const hasEnded = usePlaybackState(playback, (state) => state.status === 'ended');

  return (
    <StepPage
      step={step}
      hasStarted={hasStarted}
      isWorkDone={hasEnded}
      repeatAction={{ label: 'Replay', onPress: playback.play }}
      footer={<GuideFooter playback={playback} isBodyScan={isBodyScan} />}
    >
      {isBodyScan ? <BodyScanCard playback={playback} /> : <GuideScene sceneId={step.lessonId} />}
      {!hasStarted && <Paragraphs template={step.body} />}
      <Transcript audioAsset={step.audioAsset} />
      <FavoriteSwitch exerciseId={step.id} />
    </StepPage>
  );
}

function BodyScanStep({ step }: AudioStepProps) {
  const { playback } = useRecordedPlayback(step.audioAsset, { kind: 'bodyScan', stepId: step.id });
  return <AudioStepPage step={step} playback={playback} />;
}

function ListeningStep({ step }: AudioStepProps) {
  return <AudioStepPage step={step} playback={usePlayback(step.audioAsset)} />;
}

/** Of the two types, only a body scan is stored as a session. */
export function AudioStep({ step }: AudioStepProps) {
  return step.type === 'bodyScan' ? <BodyScanStep step={step} /> : <ListeningStep step={step} />;
}
