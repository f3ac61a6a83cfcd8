import {
  buildDraftDelete,
  completeStep,
  getStepStatus,
  type DraftKey,
  type RecordChange,
} from '@linden/shared';

import type { RecordCache } from '@/store';

/** The key of the draft that Leave keeps and Mark complete deletes. */
export function getStepDraftKey(stepId: string): DraftKey {
  return { form: 'step', subject: stepId };
}

/** Returns no change for a step that is already in progress or complete. */
export function buildStepStart(stepId: string, { stepProgress }: RecordCache): RecordChange[] {
  if (getStepStatus(stepId, stepProgress) !== 'notStarted') return [];
  const updatedAt = new Date().toISOString();
  return [
    {
      operation: 'save',
      type: 'stepProgress',
      record: { stepId, status: 'inProgress', completedAt: null, updatedAt },
    },
  ];
}

export function buildStepCompletion(stepId: string, cache: RecordCache): RecordChange[] {
  const record = completeStep(stepId, cache.stepProgress, new Date().toISOString());
  return [
    { operation: 'save', type: 'stepProgress', record },
    ...cache.draft.filter(({ subject }) => subject === stepId).map(buildDraftDelete),
  ];
}
