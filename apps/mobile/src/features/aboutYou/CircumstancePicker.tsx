import { CIRCUMSTANCES } from '@linden/shared';

import { AppText, CheckboxList, Column } from '@/components/ui';

import type { LossDetailsFieldProps } from './useLossDetailsForm';

const QUESTION = 'Tap any that you would like readings about';

export function CircumstancePicker({ form }: LossDetailsFieldProps) {
  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">{QUESTION}</AppText>
      <CheckboxList
        label={QUESTION}
        options={CIRCUMSTANCES}
        selectedIds={form.values.circumstanceIds}
        onChange={(circumstanceIds) => form.setValues({ circumstanceIds })}
      />
      <AppText variant="footnote" color="textMuted">
        Home suggests one now and then. It never brings up the others.
      </AppText>
    </Column>
  );
}
