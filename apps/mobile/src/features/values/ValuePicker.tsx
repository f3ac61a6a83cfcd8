import { deduplicateValueLabels, MAX_LENGTH, VALUE_LABELS } from '@linden/shared';
import { useState } from 'react';

import { AppButton, ChoiceGroup, Column, TextField } from '@/components/ui';
import { useRecords } from '@/hooks';

import type { CustomValueForm } from './useCustomValueForm';
import { ValueChip } from './ValueChip';

export function ValuePicker({ customValueForm }: { customValueForm: CustomValueForm }) {
  const storedLabels = useRecords('value').map((value) => value.label);
  // A deselected custom value keeps its chip until the screen closes, so that it can be reselected.
  const [retainedLabels, setRetainedLabels] = useState(VALUE_LABELS);
  const labels = deduplicateValueLabels([...retainedLabels, ...storedLabels]);

  return (
    <>
      <ChoiceGroup role="group" label="Choose any that fit">
        {labels.map((label) => (
          <ValueChip key={label} label={label} onDeselect={() => setRetainedLabels(labels)} />
        ))}
      </ChoiceGroup>
      <Column gap={8}>
        <TextField
          label="Or write your own"
          {...customValueForm.bindText('text')}
          error={customValueForm.error}
          maxLength={MAX_LENGTH.label}
          returnKeyType="done"
          onSubmitEditing={customValueForm.submitText}
        />
        {customValueForm.isDirty && (
          <AppButton
            label="Add this value"
            icon="plus"
            variant="secondary"
            onPress={customValueForm.submitText}
          />
        )}
      </Column>
    </>
  );
}
