import { MAX_LENGTH, SAFETY_PLAN_PARTS, SAFETY_PLAN_SECTIONS } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/icons/Glyph';
import {
  AppButton,
  AppText,
  GlyphButton,
  LinkRow,
  Page,
  Row,
  RowGroup,
  TextField,
  TitledSection,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { presentSaveFailure, useAsyncAction } from '@/hooks';
import { gaps, useAppTheme } from '@/theme';
import type { ScreenProps } from '@/types/routes';

import { PhoneField } from './PhoneField';
import { usePlanEntryForm } from './usePlanEntryForm';
import { usePlanSection, type PlanEntry } from './usePlanSection';

function formatEntry({ text, phone }: PlanEntry): string {
  return phone === null ? text : `${text}, ${phone}`;
}

export function SafetyPlanSectionScreen({ navigation, route }: ScreenProps<'SafetyPlanSection'>) {
  const { colors } = useAppTheme();
  const { section } = route.params;
  const { title, question, acceptsPhone } = SAFETY_PLAN_PARTS[section];
  const nextSection = SAFETY_PLAN_SECTIONS[SAFETY_PLAN_SECTIONS.indexOf(section) + 1];
  const { items, suggestions, addItem, removeItem } = usePlanSection(section);
  const form = usePlanEntryForm(addItem);
  const { discardDialog, closeScreen } = useUnsavedChangesGuard(form.hasInput);

  const addTypedEntry = useAsyncAction(async () => {
    await form.submitEntry();
  });
  const finishSection = useAsyncAction(async () => {
    if (form.hasInput && !(await form.submitEntry())) return;
    if (nextSection) navigation.setParams({ section: nextSection });
    else closeScreen();
  });

  return (
    <Page
      key={section}
      title={title}
      subtitle={question}
      footer={<AppButton label={nextSection ? 'Next part' : 'Done'} onPress={finishSection} />}
    >
      {items.length > 0 && (
        <TitledSection title="Saved in your plan">
          <RowGroup tintName="teal">
            {items.map((item) => (
              <Row key={item.id} style={styles.item}>
                <AppText variant="prose" style={styles.itemText}>
                  {formatEntry(item)}
                </AppText>
                <GlyphButton
                  icon="close"
                  accessibilityLabel={`Remove ${item.text}`}
                  onPress={() => void removeItem(item).catch(presentSaveFailure)}
                />
              </Row>
            ))}
          </RowGroup>
        </TitledSection>
      )}
      {suggestions.length > 0 && (
        <TitledSection title="Tap any that fit">
          <RowGroup>
            {suggestions.map((entry, index) => (
              <LinkRow
                key={index}
                label={formatEntry(entry)}
                trailing={<Glyph name="plus-circle-outline" color={colors.primary} size={28} />}
                onPress={() => void addItem(entry).catch(presentSaveFailure)}
              />
            ))}
          </RowGroup>
        </TitledSection>
      )}
      <TextField
        label="In your own words"
        value={form.text}
        onChangeText={form.setText}
        maxLength={MAX_LENGTH.safetyPlanText}
        error={form.errors.text}
      />
      {acceptsPhone && (
        <PhoneField
          label="Phone number (optional)"
          value={form.phone}
          onChangeText={form.setPhone}
          error={form.errors.phone}
        />
      )}
      <AppButton label="Add to my plan" icon="plus" variant="secondary" onPress={addTypedEntry} />
      {discardDialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  item: { padding: gaps[8], paddingLeft: gaps[16] },
  itemText: { flex: 1 },
});
