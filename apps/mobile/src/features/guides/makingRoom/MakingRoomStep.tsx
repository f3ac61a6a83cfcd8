import type { StepOfType } from '@linden/shared';

import { StepPage } from '@/features/lessons';

import { MakingRoomContent, MakingRoomFooter } from './MakingRoomContent';
import { useMakingRoom } from './useMakingRoom';

export function MakingRoomStep({ step }: { step: StepOfType<'makingRoom'> }) {
  const exercise = useMakingRoom(step.audioAsset, step.id);

  return (
    <StepPage
      step={step}
      form={exercise.form}
      hasStarted={exercise.phase === 'guide'}
      isWorkDone={exercise.isFinished}
      repeatAction={{ label: 'Replay', onPress: exercise.finishSession }}
      onCompleted={exercise.finishSession}
      footer={<MakingRoomFooter exercise={exercise} />}
    >
      <MakingRoomContent exercise={exercise} exerciseId={step.id} introduction={step.body} />
    </StepPage>
  );
}
