import { AppButton, Page, useUnsavedChangesGuard } from '@/components/ui';
import { useAsyncAction } from '@/hooks';

import { useCustomValueForm } from './useCustomValueForm';
import { ValuePicker } from './ValuePicker';

export function ValuePickerScreen() {
  const customValueForm = useCustomValueForm();
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(customValueForm.hasUnsavedText);

  const saveAndClose = useAsyncAction(async () => {
    await customValueForm.savePendingText();
    closeScreen();
  });

  return (
    <Page
      title="What matters to you?"
      subtitle="One or two is plenty. You can change them at any time."
      background="card"
      footer={<AppButton label="Done" onPress={saveAndClose} />}
    >
      <ValuePicker customValueForm={customValueForm} />
      {discardDialog}
    </Page>
  );
}
