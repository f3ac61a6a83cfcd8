import { useCallback } from 'react';

import { Page, QueryErrorNotice } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import type { ScreenProps } from '@/types/routes';

import { CheckInForm } from './CheckInForm';

function StoredCheckInEditor({ checkInId }: { checkInId: string }) {
  const getCheckIn = useCallback(
    (repository: Repository) => repository.checkIn.get(checkInId),
    [checkInId]
  );
  // No record types: reloading after a delete would unmount the form before it closes the screen.
  const { data: checkIn, hasFailed, retry } = useRepositoryQuery([], getCheckIn);

  if (checkIn) return <CheckInForm storedCheckIn={checkIn} />;
  return <Page background="card">{hasFailed && <QueryErrorNotice onRetry={retry} />}</Page>;
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  if (!route.params) return <CheckInForm storedCheckIn={null} />;
  return <StoredCheckInEditor checkInId={route.params.checkInId} />;
}
