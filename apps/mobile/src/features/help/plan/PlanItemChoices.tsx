import { ChoiceChip, ChoiceGroup } from '@/components/ui';
import { presentSaveFailure } from '@/hooks';

import type { PlanSection } from './usePlanSection';

export function PlanItemChoices({ choices, addItem, removeItem }: PlanSection) {
  return (
    <ChoiceGroup label="Tap any that fit. They are saved as you go." role="group">
      {choices.map(({ entry, savedItem }, index) => (
        <ChoiceChip
          key={index}
          role="checkbox"
          label={entry.phone === null ? entry.text : `${entry.text}, ${entry.phone}`}
          isSelected={savedItem !== undefined}
          onPress={() =>
            void (savedItem ? removeItem(savedItem) : addItem(entry)).catch(presentSaveFailure)
          }
        />
      ))}
    </ChoiceGroup>
  );
}
