import { CIRCUMSTANCES, type CircumstanceId } from '@linden/shared';

import { AppText, ChoiceChip, ChoiceGroup, Column } from '@/components/ui';

import { chipStyles } from './chipStyles';
import type { LossDetailsFieldProps } from './useLossDetailsForm';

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
      <ChoiceGroup role="group" label="Tap any that you would like readings about">
        {CIRCUMSTANCES.map(({ id, label }) => (
          <ChoiceChip
            key={id}
            role="checkbox"
            label={label}
            isSelected={selectedIds.includes(id)}
            style={chipStyles.fullWidth}
            onPress={() => toggleCircumstance(id)}
          />
        ))}
      </ChoiceGroup>
      <AppText variant="footnote" color="textMuted">
        Home suggests one now and then. It never brings up the others.
      </AppText>
    </Column>
  );
}
