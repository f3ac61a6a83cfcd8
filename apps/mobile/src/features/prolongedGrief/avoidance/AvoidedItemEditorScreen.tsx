import {
  AVOIDANCE_GUIDANCE,
  AVOIDED_KINDS,
  fieldSchemas,
  getRecordSchema,
  isBlank,
  MAX_LENGTH,
  requireChoice,
  UNSORTED_RANK,
  type AvoidedItem,
} from '@linden/shared';

import { RecordLoader, useForm } from '@/components/forms';
import { AppButton, ChoiceChip, ChoiceGroup, Column, FieldError, Page } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { IdeaField } from '../IdeaField';
import { getItemDraftKey } from './draftKeys';

const SCHEMAS = {
  text: fieldSchemas.avoidanceText,
  kind: requireChoice(getRecordSchema('avoidedItem').shape.kind, 'Please choose the nearest one.'),
};

const IDEAS = AVOIDED_KINDS.flatMap(({ id, examples }) =>
  examples.map((text) => ({ text, kind: id }))
);

function AvoidedItemForm({ storedItem }: { storedItem: AvoidedItem | null }) {
  const form = useForm({
    draftKey: getItemDraftKey(storedItem?.id),
    schemas: SCHEMAS,
    initialValues: { text: storedItem?.text ?? '', kind: storedItem?.kind ?? null },
  });

  const saveItem = () =>
    void form.save((fields) => {
      const updatedAt = new Date().toISOString();
      const defaults = {
        id: form.newRecordId,
        rank: UNSORTED_RANK,
        isRegained: false,
        createdAt: updatedAt,
      };
      return [
        {
          operation: 'save',
          type: 'avoidedItem',
          record: { ...(storedItem ?? defaults), ...fields, updatedAt },
        },
      ];
    });

  return (
    <Page
      title="What I miss"
      subtitle={AVOIDANCE_GUIDANCE.scope}
      background="card"
      footer={<AppButton label="Save" onPress={saveItem} />}
    >
      {form.notices}
      <IdeaField
        label="What do you keep away from?"
        maxLength={MAX_LENGTH.avoidanceText}
        ideas={IDEAS}
        onSelectIdea={form.setValues}
        {...form.bindText('text')}
      />
      {!isBlank(form.values.text) && (
        <Column gap={8}>
          <ChoiceGroup label="What kind of thing is it?" role="radiogroup">
            {AVOIDED_KINDS.map(({ id, label }) => (
              <ChoiceChip
                key={id}
                role="radio"
                label={label}
                isSelected={id === form.values.kind}
                onPress={() => form.setValues({ kind: id })}
              />
            ))}
          </ChoiceGroup>
          <FieldError message={form.getError('kind')} />
        </Column>
      )}
    </Page>
  );
}

export function AvoidedItemEditorScreen({ route }: ScreenProps<'AvoidedItemEditor'>) {
  return (
    <RecordLoader type="avoidedItem" id={route.params?.itemId}>
      {(storedItem) => <AvoidedItemForm storedItem={storedItem} />}
    </RecordLoader>
  );
}
