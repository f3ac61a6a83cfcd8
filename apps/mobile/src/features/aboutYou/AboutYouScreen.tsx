import { MAX_LENGTH } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppButton, Column, Page, TextField } from '@/components/ui';

import { ImportantDateList } from './ImportantDateList';
import { LossPeriodPicker } from './LossPeriodPicker';
import { useLossDetailsForm } from './useLossDetailsForm';

export function AboutYouScreen() {
  const form = useLossDetailsForm();

  return (
    <Page
      title="About you"
      subtitle="All of this is optional. It stays on this phone, and notifications never mention it."
      background="card"
      footer={<AppButton label="Save" onPress={form.saveDetails} />}
    >
      {form.notices}
      <Column gap={4}>
        <TextField
          label="Your partner's name"
          hint={'Readings and prompts use it. Recordings still say "your partner".'}
          maxLength={MAX_LENGTH.partnerName}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          {...form.bindText('partnerName')}
        />
        {form.values.partnerName !== '' && (
          <AppButton
            label="Remove name"
            icon="close"
            variant="plain"
            style={styles.removeButton}
            onPress={() => form.setValues({ partnerName: '' })}
          />
        )}
      </Column>
      <LossPeriodPicker selectedPeriod={form.selectedPeriod} onChange={form.selectPeriod} />
      <ImportantDateList onOpen={form.openDate} />
    </Page>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
