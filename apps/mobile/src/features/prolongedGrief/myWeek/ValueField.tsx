import { deduplicateValueLabels, findValueByLabel } from '@linden/shared';

import { AppText, ChoiceChip, ChoiceGroup, Column, FieldError } from '@/components/ui';
import { useRecords } from '@/hooks';

interface ValueFieldProps {
  /** Offered after her own values. */
  suggestedLabels: readonly string[];
  valueLabel: string | null;
  error: string | null;
  onChange: (valueLabel: string) => void;
}

export function ValueField({ suggestedLabels, valueLabel, error, onChange }: ValueFieldProps) {
  const values = useRecords('value');
  const labels = deduplicateValueLabels([...values.map(({ label }) => label), ...suggestedLabels]);
  const isNewValue = valueLabel !== null && !findValueByLabel(values, valueLabel);

  return (
    <Column gap={8}>
      <ChoiceGroup label="Which value does it go under?" role="radiogroup">
        {labels.map((label) => (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={label === valueLabel}
            onPress={() => onChange(label)}
          />
        ))}
      </ChoiceGroup>
      <FieldError message={error} />
      <AppText variant="footnote" color="textMuted">
        It will also be in your Journal, under Values & Actions.
        {isNewValue && ` Saving adds ${valueLabel} to your values.`}
      </AppText>
    </Column>
  );
}
