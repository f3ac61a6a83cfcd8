import { LOSS_PERIODS, type LossPeriod } from '@linden/shared';

import { AppText, ChoiceChip, Column, Row } from '@/components/ui';

const QUESTION = 'About how long ago did your partner die?';

interface LossPeriodPickerProps {
  selectedPeriod: LossPeriod | null;
  onChange: (period: LossPeriod | null) => void;
}

export function LossPeriodPicker({ selectedPeriod, onChange }: LossPeriodPickerProps) {
  return (
    <Column gap={8}>
      <AppText variant="bodyStrong">{QUESTION}</AppText>
      <AppText variant="footnote" color="textMuted">
        This helps Linden suggest a practice that fits.
      </AppText>
      <Row wraps gap={8} role="radiogroup" aria-label={QUESTION}>
        {LOSS_PERIODS.map((period) => (
          <ChoiceChip
            key={period.label}
            role="radio"
            label={period.label}
            isSelected={period === selectedPeriod}
            onPress={() => onChange(period)}
          />
        ))}
        <ChoiceChip
          role="radio"
          label="Rather not say"
          isSelected={selectedPeriod === null}
          onPress={() => onChange(null)}
        />
      </Row>
    </Column>
  );
}
