import { useNavigation } from '@react-navigation/native';

import { useDraft } from '@/components/forms';
import { AppButton } from '@/components/ui';
import { useAsyncAction, useRecords } from '@/hooks';

import { getActionDraftKey } from './actionDraftKey';
import type { CustomValueForm } from './useCustomValueForm';

interface PlanActionButtonProps {
  stepId?: string;
  /** A value that is typed here but not yet added is added first. */
  customValueForm?: CustomValueForm;
}

/** Opens a new action. The editor asks for its value, unless she has exactly one. */
export function PlanActionButton({ stepId, customValueForm }: PlanActionButtonProps) {
  const navigation = useNavigation();
  const hasDraftWithoutValue = useDraft(getActionDraftKey('', null)) !== undefined;
  const labels = useRecords('value').map(({ label }) => label);
  if (customValueForm?.isDirty) labels.push(customValueForm.values.text);

  const openEditor = useAsyncAction(async () => {
    if ((await customValueForm?.savePendingText()) === false) return;
    const valueLabel = labels.length === 1 && !hasDraftWithoutValue ? labels[0] : undefined;
    navigation.navigate('ActionEditor', { valueLabel, stepId });
  });

  return <AppButton label="Plan an action" icon="plus" onPress={openEditor} />;
}
