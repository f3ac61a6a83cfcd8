import { useCallback } from 'react';

import { RecordLoader } from '@/components/forms';
import { LoadingPage } from '@/components/ui';
import { useRepositoryQuery } from '@/hooks';
import type { Repository } from '@/services/repository/Repository';
import type { ScreenProps, StackRoutes } from '@/types/routes';

import { ActionForm } from './ActionForm';
import { findPlannedAction } from './actionQueries';

/** Opens the planned action with the offered text if there is one, so that it is not added twice. */
function OfferedActionEditor(params: StackRoutes['ActionEditor'] & { initialText: string }) {
  const { initialText } = params;
  const loadAction = useCallback(
    (repository: Repository) => findPlannedAction(repository, initialText),
    [initialText]
  );
  const { data: action, hasFailed, retry } = useRepositoryQuery([], loadAction);

  if (action === undefined) {
    return <LoadingPage background="card" hasFailed={hasFailed} onRetry={retry} />;
  }
  return <ActionForm {...params} storedAction={action} />;
}

export function ActionEditorScreen({ route }: ScreenProps<'ActionEditor'>) {
  const { actionId, initialText, ...formProps } = route.params;
  if (actionId === undefined && initialText !== undefined) {
    return <OfferedActionEditor key={initialText} {...formProps} initialText={initialText} />;
  }
  return (
    <RecordLoader type="action" id={actionId}>
      {(action) => <ActionForm key={formProps.valueLabel} {...formProps} storedAction={action} />}
    </RecordLoader>
  );
}
