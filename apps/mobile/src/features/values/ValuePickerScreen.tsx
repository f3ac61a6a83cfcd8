import { AppButton, Page } from '@/components/ui';
import { useAsyncAction } from '@/hooks';

import { useCustomValueForm } from './useCustomValueForm';
import { ValuePicker } from './ValuePicker';

export function ValuePickerScreen() {
  const customValueForm = useCustomValueForm({ form: 'customValue', subject: '' });

  const saveAndClose = useAsyncAction(async () => {
    if (await customValueForm.savePendingText()) customValueForm.closeScreen();
  });

  return (
    <Page
      title="What matters to you?"
      subtitle="One or two is plenty. You can change them at any time."
      background="card"
      footer={<AppButton label="Done" onPress={saveAndClose} />}
    >
      {customValueForm.notices}
      <ValuePicker customValueForm={customValueForm} />
    </Page>
  );
}
