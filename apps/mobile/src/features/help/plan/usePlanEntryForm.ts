import { planEntrySchemas, type DraftKey, type PlanEntry } from '@linden/shared';

import { useForm } from '@/components/forms';

export function usePlanEntryForm(draftKey: DraftKey, storedEntry?: PlanEntry) {
  return useForm({
    draftKey,
    schemas: planEntrySchemas,
    initialValues: { text: storedEntry?.text ?? '', phone: storedEntry?.phone ?? '' },
    quotedField: 'text',
  });
}
