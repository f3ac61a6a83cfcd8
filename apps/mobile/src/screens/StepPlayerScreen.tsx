import { getStep } from '@linden/shared';

import { BreathingStep } from '@/features/breathing';
import { AudioStep, MakingRoomStep, ReadStep } from '@/features/guides';
import { JournalStep } from '@/features/journal';
import { NextPieces } from '@/features/library';
import { UnhookStep } from '@/features/thoughts';
import { ValuesStep } from '@/features/values';
import type { ScreenProps } from '@/types/routes';

export function StepPlayerScreen({ route }: ScreenProps<'StepPlayer'>) {
  const step = getStep(route.params.stepId);
  switch (step.type) {
    case 'read':
      return (
        <ReadStep step={step}>{step.nextIds && <NextPieces pieceIds={step.nextIds} />}</ReadStep>
      );
    case 'audio':
    case 'bodyScan':
      return <AudioStep step={step} />;
    case 'breathing':
      return <BreathingStep step={step} />;
    case 'unhook':
      return <UnhookStep step={step} />;
    case 'values':
      return <ValuesStep step={step} />;
    case 'journal':
      return <JournalStep step={step} />;
    case 'makingRoom':
      return <MakingRoomStep step={step} />;
  }
}
