import { formatPlanEntry, type SafetyPlanItem } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppButton, AppText, ChoiceChip, ChoiceGroup, Row, RowGroup } from '@/components/ui';
import { gaps } from '@/theme';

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
            <Row key={id} gap={4} style={styles.item}>
              <AppText variant="bodyStrong" style={styles.text}>
                {formatPlanEntry({ text, phone })}
              </AppText>
              <AppButton
                label="Edit"
                accessibilityLabel={`Edit ${text}`}
                variant="plain"
                onPress={() => navigation.navigate('PlanItemEditor', { itemId: id })}
              />
            </Row>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { paddingLeft: gaps[16], paddingVertical: gaps[8] },
  text: { flex: 1, minWidth: 0 },
});
