import {
  completeStep,
  createStepDraft,
  getStepStatus,
  type DraftFields,
  type RecordChange,
  type StepDraft,
} from '@linden/shared';

import { useCommit, useRecords } from '@/hooks';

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
          record: createStepDraft(stepId, fields),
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
