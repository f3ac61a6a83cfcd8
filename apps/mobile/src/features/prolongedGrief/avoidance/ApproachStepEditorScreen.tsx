import {
  AVOIDED_KINDS,
  fieldSchemas,
  MAX_LENGTH,
  UNSORTED_RANK,
  type ApproachStep,
  type AvoidedItem,
} from '@linden/shared';

import { RecordLoader, useForm } from '@/components/forms';
import { AppButton, DeleteButton, Page } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { IdeaField } from '../IdeaField';
import { getApproachStepDraftKey } from './draftKeys';

const SCHEMAS = { text: fieldSchemas.avoidanceText };

function StepForm({ item, storedStep }: { item: AvoidedItem; storedStep: ApproachStep | null }) {
  const form = useForm({
    draftKey: getApproachStepDraftKey((storedStep ?? item).id),
    schemas: SCHEMAS,
    initialValues: { text: storedStep?.text ?? '' },
  });
  const stepIdeas = AVOIDED_KINDS.find(({ id }) => id === item.kind)?.stepIdeas ?? [];

  const saveStep = () =>
    void form.save(({ text }) => {
      const updatedAt = new Date().toISOString();
      const defaults = {
        id: form.newRecordId,
        itemId: item.id,
        rank: UNSORTED_RANK,
        createdAt: updatedAt,
      };
      return [
        {
          operation: 'save',
          type: 'approachStep',
          record: { ...(storedStep ?? defaults), text, updatedAt },
        },
      ];
    });

  return (
    <Page
      title="A small step"
      subtitle={item.text}
      background="card"
      footer={<AppButton label="Save" onPress={saveStep} />}
    >
      {form.notices}
      <IdeaField
        label="What will you do?"
        maxLength={MAX_LENGTH.avoidanceText}
        ideas={stepIdeas.map((text) => ({ text }))}
        onSelectIdea={form.setValues}
        {...form.bindText('text')}
      />
      {storedStep && (
        <DeleteButton
          recordName="step"
          message="Its ratings will go too. This cannot be undone."
          onDelete={() =>
            void form.remove(() => [
              { operation: 'delete', type: 'approachStep', id: storedStep.id },
            ])
          }
        />
      )}
    </Page>
  );
}

export function ApproachStepEditorScreen({ route }: ScreenProps<'ApproachStepEditor'>) {
  return (
    <RecordLoader type="approachStep" id={route.params.stepId}>
      {(storedStep) => <StepForm item={route.params.item} storedStep={storedStep} />}
    </RecordLoader>
  );
}
