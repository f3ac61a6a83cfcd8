import {
  buildDraftDelete,
  fieldSchemas,
  getRecordSchema,
  moveDayPlan,
  requireChoice,
  toLocalDate,
} from '@linden/shared';

import { useForm } from '@/components/forms';
import { useRecords } from '@/hooks';

import { getDayPlanDraftKey } from './useDayPlanForm';

const SCHEMAS = {
  date: requireChoice(getRecordSchema('importantDate').shape.date, 'Please choose the day.'),
  label: fieldSchemas.dateLabel,
};

/** importantDateId is undefined for a new date. */
export function useImportantDateForm(importantDateId: string | undefined) {
  const storedRecord = useRecords('importantDate').find((record) => record.id === importantDateId);
  const form = useForm({
    draftKey: { form: 'importantDate', subject: importantDateId ?? '' },
    schemas: SCHEMAS,
    initialValues: { date: storedRecord?.date ?? null, label: storedRecord?.label ?? '' },
    quotedField: 'label',
  });
  const id = importantDateId ?? form.newRecordId;

  const saveDate = () =>
    void form.save((fields) => {
      const now = new Date();
      const updatedAt = now.toISOString();
      const plan = storedRecord ? moveDayPlan(storedRecord, fields.date, toLocalDate(now)) : null;
      const defaults = { id, dismissedOccurrence: null, createdAt: updatedAt };
      const record = { ...(storedRecord ?? defaults), ...fields, plan, updatedAt };
      return [{ operation: 'save', type: 'importantDate', record }];
    });

  const deleteDate = () =>
    void form.remove(() => [
      { operation: 'delete', type: 'importantDate', id },
      buildDraftDelete(getDayPlanDraftKey(id)),
    ]);

  return { ...form, saveDate, deleteDate };
}
