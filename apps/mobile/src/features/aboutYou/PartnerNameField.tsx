import { MAX_LENGTH } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppButton, Column, TextField } from '@/components/ui';

import type { LossDetailsFieldProps } from './useLossDetailsForm';

export function PartnerNameField({ form }: LossDetailsFieldProps) {
  return (
    <Column gap={4}>
      <TextField
        label="Your partner's name"
        hint={'Notes and readings use it. Recordings still say "your partner".'}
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
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
