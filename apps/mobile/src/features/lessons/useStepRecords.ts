import { completeStep, getStepStatus, type RecordChange, type StepDraft } from '@linden/shared';

import { useCommit, useRecords } from '@/hooks';

export type DraftFields = Partial<Omit<StepDraft, 'stepId' | 'updatedAt'>>;

const EMPTY_DRAFT = {
  audioPositionSec: null,
  text: null,
  recordId: null,
  dueDate: null,
  emotion: null,
  intensityBefore: null,
};

/** Returns the state that the step was left in, if any. */
export function useStepDraft(stepId: string): StepDraft | undefined {
  return useRecords('stepDraft').find((draft) => draft.stepId === stepId);
}

export function useStepWriter(stepId: string) {
  const commit = useCommit();

  const saveDraft = (fields: DraftFields) =>
    commit(({ stepProgress }) => {
      const updatedAt = new Date().toISOString();
      const changes: RecordChange[] = [
        {
          operation: 'save',
          type: 'stepDraft',
          record: { ...EMPTY_DRAFT, ...fields, stepId, updatedAt },
        },
      ];
      if (getStepStatus(stepId, stepProgress) !== 'complete') {
        changes.push({
          operation: 'save',
          type: 'stepProgress',
          record: { stepId, status: 'inProgress', completedAt: null, updatedAt },
        });
      }
      return changes;
    });

  const saveCompletion = () =>
    commit(({ stepProgress }) => [
      {
        operation: 'save',
        type: 'stepProgress',
        record: completeStep(stepId, stepProgress, new Date().toISOString()),
      },
      { operation: 'delete', type: 'stepDraft', id: stepId },
    ]);

  return { saveDraft, saveCompletion };
}
