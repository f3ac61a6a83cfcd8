import type { StepDraft } from '../records';

export type StepDraftFields = Partial<Omit<StepDraft, 'stepId' | 'updatedAt'>>;

export function createStepDraft(stepId: string, fields: StepDraftFields): StepDraft {
  return {
    stepId,
    audioPositionSec: null,
    text: null,
    recordId: null,
    emotion: null,
    intensityBefore: null,
    ...fields,
    updatedAt: new Date().toISOString(),
  };
}
