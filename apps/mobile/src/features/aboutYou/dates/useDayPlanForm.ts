import {
  dayPlanFields,
  listDayPlanAnswers,
  type DraftKey,
  type UpcomingDate,
} from '@linden/shared';

import { useForm } from '@/components/forms';

import { buildDateUpdate } from './buildDateUpdate';

export function getDayPlanDraftKey(importantDateId: string): DraftKey {
  return { form: 'dayPlan', subject: importantDateId };
}

export function useDayPlanForm({ importantDate, occurrence, plan: storedPlan }: UpcomingDate) {
  const form = useForm({
    draftKey: getDayPlanDraftKey(importantDate.id),
    schemas: dayPlanFields,
    initialValues: {
      company: storedPlan?.company ?? null,
      activity: storedPlan?.activity ?? null,
      fallback: storedPlan?.fallback ?? null,
      note: storedPlan?.note ?? '',
    },
    quotedField: 'note',
  });
  const hasAnswers = listDayPlanAnswers(form.values).length > 0;

  const savePlan = () =>
    void form.save(
      (fields, cache) =>
        buildDateUpdate(cache, importantDate.id, {
          plan: hasAnswers ? { occurrence, ...fields } : null,
        }),
      { message: hasAnswers ? 'Saved. Your plan will be on Home on the day.' : undefined }
    );

  return { ...form, savePlan };
}
