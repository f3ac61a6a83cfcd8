import {
  createPlanItemAddChanges,
  SAFETY_PLAN_PARTS,
  SAFETY_PLAN_SECTIONS,
  type SafetyPlanItem,
} from '@linden/shared';

import { AppButton, Page } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';

import { PlanEntryFields } from './PlanEntryFields';
import { PlanItemChoices } from './PlanItemChoices';
import { usePlanEntryForm } from './usePlanEntryForm';

interface SectionPageProps {
  section: SafetyPlanItem['section'];
  onAdvance: (nextSection: SafetyPlanItem['section']) => void;
}

function SectionPage({ section, onAdvance }: SectionPageProps) {
  const { title, question } = SAFETY_PLAN_PARTS[section];
  const nextSection = SAFETY_PLAN_SECTIONS[SAFETY_PLAN_SECTIONS.indexOf(section) + 1];
  const form = usePlanEntryForm({ form: 'safetyPlanItem', subject: section });

  const addEntry = () =>
    form.save((entry, records) => createPlanItemAddChanges(records, { ...entry, section }), {
      after: 'clear',
    });

  async function finishSection() {
    if (form.isDirty && !(await addEntry())) return;
    if (nextSection) onAdvance(nextSection);
    else form.closeScreen();
  }

  return (
    <Page
      title={title}
      subtitle={question}
      footer={
        <AppButton
          label={nextSection ? 'Next part' : 'Done'}
          onPress={() => void finishSection()}
        />
      }
    >
      {form.notices}
      <PlanItemChoices section={section} />
      <PlanEntryFields section={section} form={form} />
      <AppButton
        label="Add to my plan"
        icon="plus"
        variant="secondary"
        onPress={() => void addEntry()}
      />
    </Page>
  );
}

export function SafetyPlanSectionScreen({ navigation, route }: ScreenProps<'SafetyPlanSection'>) {
  const { section } = route.params;
  return (
    <SectionPage
      key={section}
      section={section}
      onAdvance={(nextSection) => navigation.setParams({ section: nextSection })}
    />
  );
}
