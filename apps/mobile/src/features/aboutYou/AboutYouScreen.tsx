import { AppButton, Page } from '@/components/ui';
import { useAsyncAction, useSettings } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { CircumstancePicker } from './CircumstancePicker';
import { ImportantDateList } from './dates/ImportantDateList';
import { LossPeriodPicker } from './LossPeriodPicker';
import { PartnerNameField } from './PartnerNameField';
import { useLossDetailsForm } from './useLossDetailsForm';

export function AboutYouScreen({ navigation }: ScreenProps<'AboutYou'>) {
  const form = useLossDetailsForm();
  const [, updateHomeSettings] = useSettings('homeSettings');

  const saveDetails = useAsyncAction(async () => {
    if (await form.saveAndClose()) await updateHomeSettings({ invitationClosed: true });
  });

  /** Saves first, because the date's suggested labels use the partner's name. */
  async function openDate(importantDateId?: string) {
    if (!(await form.saveChanges())) return;
    const params = importantDateId === undefined ? undefined : { importantDateId };
    navigation.navigate('ImportantDateEditor', params);
  }

  return (
    <Page
      title="About you"
      subtitle="All of this is optional. It stays on this phone, and notifications never mention it."
      background="card"
      footer={<AppButton label="Save" onPress={saveDetails} />}
    >
      {form.notices}
      <PartnerNameField form={form} />
      <LossPeriodPicker form={form} />
      <ImportantDateList onOpen={(importantDateId) => void openDate(importantDateId)} />
      <CircumstancePicker form={form} />
    </Page>
  );
}
