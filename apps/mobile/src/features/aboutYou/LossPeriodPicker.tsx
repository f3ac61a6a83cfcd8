import { LOSS_PERIOD_PROMPT, LOSS_PERIODS } from '@linden/shared';

import { ChoiceChip, ChoiceGroup } from '@/components/ui';
import { useTemplateRenderer } from '@/hooks';

import { chipStyles } from './chipStyles';
import type { LossDetailsFieldProps } from './useLossDetailsForm';

export function LossPeriodPicker({
  form: { selectedPeriod, selectPeriod },
}: LossDetailsFieldProps) {
  const renderText = useTemplateRenderer();
  return (
    <ChoiceGroup role="radiogroup" label={renderText(LOSS_PERIOD_PROMPT)}>
      {LOSS_PERIODS.map((period) => (
        <ChoiceChip
          key={period.label}
          role="radio"
          label={period.label}
          isSelected={period === selectedPeriod}
          style={chipStyles.growing}
          onPress={() => selectPeriod(period)}
        />
      ))}
      {selectedPeriod !== null && (
        <ChoiceChip
          role="radio"
          label="Rather not say"
          isSelected={false}
          style={chipStyles.fullWidth}
          onPress={() => selectPeriod(null)}
        />
      )}
    </ChoiceGroup>
  );
}
