import { useCallback } from 'react';

import { Page, QueryErrorNotice } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import type { ScreenProps } from '@/types/routes';

import { ActionForm } from './ActionForm';

function StoredActionEditor({ actionId, valueLabel }: { actionId: string; valueLabel: string }) {
  const getAction = useCallback(
    (repository: Repository) => repository.action.get(actionId),
    [actionId]
  );
  // No record types: reloading after a delete would unmount the form before it closes the screen.
  const { data: action, hasFailed, retry } = useRepositoryQuery([], getAction);

  if (action) return <ActionForm valueLabel={valueLabel} storedAction={action} />;
  return <Page background="card">{hasFailed && <QueryErrorNotice onRetry={retry} />}</Page>;
}

export function ActionEditorScreen({ route }: ScreenProps<'ActionEditor'>) {
  const { actionId, ...formProps } = route.params;
  if (actionId === undefined) return <ActionForm {...formProps} storedAction={null} />;
  return <StoredActionEditor actionId={actionId} valueLabel={formProps.valueLabel} />;
}
