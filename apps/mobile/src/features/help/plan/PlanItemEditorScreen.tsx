import {
  createPlanItemDeleteChanges,
  getPlanItemDraftKey,
  SAFETY_PLAN_PARTS,
  type SafetyPlanItem,
} from '@linden/shared';
import { useState } from 'react';

import { AppButton, DeleteButton, Page } from '@/components/ui';
import { useRecords } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { PlanEntryFields } from './PlanEntryFields';
import { usePlanEntryForm } from './usePlanEntryForm';

function PlanItemForm({ item }: { item: SafetyPlanItem }) {
  const form = usePlanEntryForm(getPlanItemDraftKey(item.id), item);

  const saveItem = () =>
    void form.save((entry, cache) => {
      // Editing a contact can have changed the item since this form opened.
      const current = cache.safetyPlanItem.find(({ id }) => id === item.id) ?? item;
      const record = {
        ...current,
        text: entry.text === item.text ? current.text : entry.text,
        phone: entry.phone === item.phone ? current.phone : entry.phone,
        updatedAt: new Date().toISOString(),
      };
      return [{ operation: 'save', type: 'safetyPlanItem', record }];
    });

  return (
    <Page
      title="Edit my plan"
      subtitle={SAFETY_PLAN_PARTS[item.section].title}
      background="card"
      footer={<AppButton label="Save" onPress={saveItem} />}
    >
      {form.notices}
      <PlanEntryFields section={item.section} form={form} multiline />
      <DeleteButton
        recordName="item"
        message="It will no longer be in your safety plan."
        onDelete={() => void form.remove(() => createPlanItemDeleteChanges(item.id))}
      />
    </Page>
  );
}

export function PlanItemEditorScreen({ route }: ScreenProps<'PlanItemEditor'>) {
  // Read once, so that the page stays while it closes after a delete.
  const [item] = useState(
    useRecords('safetyPlanItem').find(({ id }) => id === route.params.itemId)
  );
  return item ? <PlanItemForm item={item} /> : null;
}
