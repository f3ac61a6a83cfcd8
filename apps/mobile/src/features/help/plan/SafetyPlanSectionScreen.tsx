import { MAX_LENGTH, SAFETY_PLAN_PARTS, SAFETY_PLAN_SECTIONS } from '@linden/shared';

import { AppButton, Page, TextField, useUnsavedChangesGuard } from '@/components/ui';
import { useAsyncAction } from '@/hooks';
import type { ScreenProps } from '@/types/routes';

import { PhoneField } from '../phone/PhoneField';
import { PlanItemChoices } from './PlanItemChoices';
import { usePlanEntryForm } from './usePlanEntryForm';
import { usePlanSection } from './usePlanSection';

export function SafetyPlanSectionScreen({ navigation, route }: ScreenProps<'SafetyPlanSection'>) {
  const { section } = route.params;
  const { title, question, acceptsPhone } = SAFETY_PLAN_PARTS[section];
  const nextSection = SAFETY_PLAN_SECTIONS[SAFETY_PLAN_SECTIONS.indexOf(section) + 1];
  const planSection = usePlanSection(section);
  const form = usePlanEntryForm(planSection.addItem);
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
      <PlanItemChoices {...planSection} />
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
