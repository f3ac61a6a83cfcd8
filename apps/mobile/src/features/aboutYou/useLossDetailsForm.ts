import {
  estimateLossDate,
  fieldSchemas,
  getLossPeriod,
  isBlank,
  recordSchemas,
  SINGLETON_ID,
  type LossPeriod,
  type RecordChange,
  type ValidValues,
} from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { useForm } from '@/components/forms';
import { useCurrentHour, useRecords } from '@/hooks';

const SCHEMAS = {
  partnerName: fieldSchemas.partnerName,
  estimatedLossDate: recordSchemas.lossDetails.shape.estimatedLossDate,
  circumstanceIds: recordSchemas.lossDetails.shape.circumstanceIds,
};

function buildChanges(fields: ValidValues<typeof SCHEMAS>): RecordChange[] {
  const partnerName = isBlank(fields.partnerName) ? null : fields.partnerName;
  const updatedAt = new Date().toISOString();
  return [
    {
      operation: 'save',
      type: 'lossDetails',
      record: { ...fields, id: SINGLETON_ID, partnerName, updatedAt },
    },
  ];
}

export function useLossDetailsForm() {
  const navigation = useNavigation();
  const { today } = useCurrentHour();
  const [lossDetails] = useRecords('lossDetails');
  const storedDate = lossDetails?.estimatedLossDate ?? null;
  const form = useForm({
    draftKey: { form: 'lossDetails', subject: '' },
    schemas: SCHEMAS,
    initialValues: {
      partnerName: lossDetails?.partnerName ?? '',
      estimatedLossDate: storedDate,
      circumstanceIds: lossDetails?.circumstanceIds ?? [],
    },
  });
  const { estimatedLossDate } = form.values;

  function selectPeriod(period: LossPeriod | null) {
    if (storedDate !== null && period === getLossPeriod(storedDate, today)) {
      // A new estimate would discard the time that has passed since the stored one.
      form.setValues({ estimatedLossDate: storedDate });
    } else {
      form.setValues({ estimatedLossDate: period && estimateLossDate(period, today) });
    }
  }

  /** Saves first, because the date's suggested labels use the partner's name. */
  async function openDate(importantDateId?: string) {
    if (form.isDirty && !(await form.save(buildChanges, { after: 'stay' }))) return;
    const params = importantDateId === undefined ? undefined : { importantDateId };
    navigation.navigate('ImportantDateEditor', params);
  }

  return {
    ...form,
    selectedPeriod: estimatedLossDate === null ? null : getLossPeriod(estimatedLossDate, today),
    selectPeriod,
    openDate: (importantDateId?: string) => void openDate(importantDateId),
    saveDetails: () => void form.save(buildChanges, { message: 'Saved.' }),
  };
}
