import { RecordLoader } from '@/components/forms';
import type { ScreenProps } from '@/types/routes';

import { ActionForm } from './ActionForm';

export function ActionEditorScreen({ route }: ScreenProps<'ActionEditor'>) {
  const { actionId, ...formProps } = route.params;
  return (
    <RecordLoader type="action" id={actionId}>
      {(action) => <ActionForm key={formProps.valueLabel} {...formProps} storedAction={action} />}
    </RecordLoader>
  );
}
