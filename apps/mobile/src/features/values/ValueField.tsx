import { deduplicateValueLabels, findValueByLabel, VALUE_LABELS } from '@linden/shared';
import { useState } from 'react';

import { AppButton, AppText, ChoiceChip, ChoiceGroup, Column, FieldError } from '@/components/ui';
import { useRecords } from '@/hooks';

interface ValueFieldProps {
  selectedLabel: string | null;
  suggestedLabels: readonly string[];
  error: string | null;
  onSelect: (label: string) => void;
}

/** Asks which value an action is kept under: a stored one, one of suggestedLabels, or any other. */
export function ValueField({ selectedLabel, suggestedLabels, error, onSelect }: ValueFieldProps) {
  const values = useRecords('value');
  const firstLabels = [...values.map(({ label }) => label), ...suggestedLabels];
  const [isExpanded, setIsExpanded] = useState(firstLabels.length === 0);
  const labels = deduplicateValueLabels(
    [...firstLabels, ...(isExpanded ? VALUE_LABELS : []), selectedLabel].filter(
      (label) => typeof label === 'string'
    )
  );

  return (
    <Column gap={8}>
      <ChoiceGroup role="radiogroup" label="Keep it under">
        {labels.map((label) => (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => onSelect(label)}
          />
        ))}
        {!isExpanded && (
          <AppButton label="Something else" variant="plain" onPress={() => setIsExpanded(true)} />
        )}
      </ChoiceGroup>
      {selectedLabel !== null && !findValueByLabel(values, selectedLabel) && (
        <AppText variant="footnote" color="textMuted">
          {`${selectedLabel} will be added to your values.`}
        </AppText>
      )}
      <FieldError message={error} />
    </Column>
  );
}
