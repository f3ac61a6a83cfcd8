import {
  estimateLossDate,
  getLossPeriod,
  isBlank,
  SINGLETON_ID,
  type LossPeriod,
} from '@linden/shared';
import { useState } from 'react';

import { useUnsavedChangesGuard } from '@/components/ui';
import { presentToast, useAsyncAction, useCommit, useCurrentHour, useRecords } from '@/hooks';

export function useLossDetailsForm() {
  const commit = useCommit();
  const { today } = useCurrentHour();
  const [lossDetails] = useRecords('lossDetails');
  const storedName = lossDetails?.partnerName ?? '';
  const storedDate = lossDetails?.estimatedLossDate ?? null;
  const [partnerName, setPartnerName] = useState(storedName);
  const [estimatedLossDate, setEstimatedLossDate] = useState(storedDate);
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(
    partnerName !== storedName || estimatedLossDate !== storedDate
  );

  function selectPeriod(period: LossPeriod | null) {
    if (storedDate !== null && period === getLossPeriod(storedDate, today)) {
      // A new estimate would discard the time that has passed since the stored one.
      setEstimatedLossDate(storedDate);
    } else {
      setEstimatedLossDate(period === null ? null : estimateLossDate(period, today));
    }
  }

  const saveDetails = useAsyncAction(async () => {
    await commit([
      {
        operation: 'save',
        type: 'lossDetails',
        record: {
          id: SINGLETON_ID,
          partnerName: isBlank(partnerName) ? null : partnerName,
          estimatedLossDate,
          updatedAt: new Date().toISOString(),
        },
      },
    ]);
    presentToast('Saved.');
    closeScreen();
  });

  return {
    partnerName,
    setPartnerName,
    selectedPeriod: estimatedLossDate === null ? null : getLossPeriod(estimatedLossDate, today),
    selectPeriod,
    saveDetails,
    discardDialog,
  };
}
