import { formatPlanEntry, type SafetyPlanItem } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppText, ChoiceChip, ChoiceGroup, LinkRow, RowGroup } from '@/components/ui';

import { usePlanSection } from './usePlanSection';

export function PlanItemChoices({ section }: Pick<SafetyPlanItem, 'section'>) {
  const navigation = useNavigation();
  const { suggestions, customItems, toggleSuggestion } = usePlanSection(section);
  return (
    <>
      <ChoiceGroup label="Tap any that fit. They are saved as you go." role="group">
        {suggestions.map((suggestion, index) => (
          <ChoiceChip
            key={index}
            role="checkbox"
            label={formatPlanEntry(suggestion.entry)}
            isSelected={suggestion.savedItem !== undefined}
            onPress={() => toggleSuggestion(suggestion)}
          />
        ))}
      </ChoiceGroup>
      {customItems.length > 0 && (
        <RowGroup tintName="teal">
          {customItems.map(({ id, text, phone }) => (
            <LinkRow
              key={id}
              label={text}
              {...(phone !== null && { description: phone })}
              trailing={
                <AppText variant="bodyStrong" color="primaryText">
                  Edit
                </AppText>
              }
              onPress={() => navigation.navigate('PlanItemEditor', { itemId: id })}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
