import { CIRCUMSTANCES, type CircumstanceId } from '@linden/shared';

import { AppText, Column, OptionRow } from '@/components/ui';

import type { LossDetailsFieldProps } from './useLossDetailsForm';

const QUESTION = 'Tap any that you would like readings about';

export function CircumstancePicker({ form }: LossDetailsFieldProps) {
  const selectedIds = form.values.circumstanceIds;

  function toggleCircumstance(id: CircumstanceId) {
    const circumstanceIds = selectedIds.includes(id)
      ? selectedIds.filter((selectedId) => selectedId !== id)
      : [...selectedIds, id];
    form.setValues({ circumstanceIds });
  }

  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">{QUESTION}</AppText>
      <Column gap={8} role="group" aria-label={QUESTION}>
        {CIRCUMSTANCES.map(({ id, label }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={label}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleCircumstance(id)}
          />
        ))}
      </Column>
      <AppText variant="footnote" color="textMuted">
        Home suggests one now and then. It never brings up the others.
      </AppText>
    </Column>
  );
}
