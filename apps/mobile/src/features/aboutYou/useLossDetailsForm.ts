import {
  estimateLossDate,
  fieldSchemas,
  getLossPeriod,
  getRecordSchema,
  isBlank,
  replaceNameInDateLabel,
  SINGLETON_ID,
  type LossPeriod,
  type RecordChange,
  type ValidValues,
} from '@linden/shared';

import { useForm } from '@/components/forms';
import { useCurrentHour, useSettings } from '@/hooks';
import type { RecordCache } from '@/store';

const SCHEMAS = {
  partnerName: fieldSchemas.partnerName,
  estimatedLossDate: getRecordSchema('lossDetails').shape.estimatedLossDate,
  circumstanceIds: getRecordSchema('lossDetails').shape.circumstanceIds,
};

function buildChanges(fields: ValidValues<typeof SCHEMAS>, cache: RecordCache): RecordChange[] {
  const oldName = cache.lossDetails[0]?.partnerName ?? null;
  const partnerName = isBlank(fields.partnerName) ? null : fields.partnerName;
  const updatedAt = new Date().toISOString();

  const labelChanges = cache.importantDate.flatMap((importantDate): RecordChange[] => {
    const label = replaceNameInDateLabel(importantDate.label, oldName, partnerName);
    if (label === importantDate.label) return [];
    return [
      { operation: 'save', type: 'importantDate', record: { ...importantDate, label, updatedAt } },
    ];
  });
  return [
    {
      operation: 'save',
      type: 'lossDetails',
      record: { ...fields, id: SINGLETON_ID, partnerName, updatedAt },
    },
    ...labelChanges,
  ];
}

export function useLossDetailsForm() {
  const { today } = useCurrentHour();
  const [{ partnerName, estimatedLossDate: storedDate, circumstanceIds }] =
    useSettings('lossDetails');
  const form = useForm({
    draftKey: { form: 'lossDetails', subject: '' },
    schemas: SCHEMAS,
    initialValues: {
      partnerName: partnerName ?? '',
      estimatedLossDate: storedDate,
      circumstanceIds,
    },
  });
  const { estimatedLossDate } = form.values;

  function selectPeriod(period: LossPeriod | null) {
    // A storedDate after today came from a wrong clock, and is replaced.
    if (storedDate !== null && storedDate <= today && period === getLossPeriod(storedDate, today)) {
      // A new estimate would discard the time that has passed since the stored one.
      form.setValues({ estimatedLossDate: storedDate });
    } else {
      form.setValues({ estimatedLossDate: period && estimateLossDate(period, today) });
    }
  }

  return {
    ...form,
    selectedPeriod: estimatedLossDate === null ? null : getLossPeriod(estimatedLossDate, today),
    selectPeriod,
    /** Keeps the screen open. Resolves to false when the write fails. */
    saveChanges: async () => !form.isDirty || form.save(buildChanges, { after: 'stay' }),
    saveAndClose: () => form.save(buildChanges, { message: 'Saved.' }),
  };
}

export interface LossDetailsFieldProps {
  form: ReturnType<typeof useLossDetailsForm>;
}
