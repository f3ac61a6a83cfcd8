import type { StepDraft } from '@linden/shared';

import { useRecords } from '@/hooks';

/** Returns the state that the step was left in, if any. */
export function useStepDraft(stepId: string): StepDraft | undefined {
  return useRecords('stepDraft').find((draft) => draft.stepId === stepId);
}
