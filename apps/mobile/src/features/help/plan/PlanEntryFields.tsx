import { MAX_LENGTH, SAFETY_PLAN_PARTS, type SafetyPlanItem } from '@linden/shared';

import { TextField } from '@/components/ui';

import { PhoneField } from '../phone/PhoneField';

import type { usePlanEntryForm } from './usePlanEntryForm';

interface PlanEntryFieldsProps {
  section: SafetyPlanItem['section'];
  form: ReturnType<typeof usePlanEntryForm>;
  multiline?: boolean;
}

export function PlanEntryFields({ section, form, multiline = false }: PlanEntryFieldsProps) {
  return (
    <>
      <TextField
        label="In your own words"
        maxLength={MAX_LENGTH.safetyPlanText}
        multiline={multiline}
        {...form.bindText('text')}
      />
      {SAFETY_PLAN_PARTS[section].acceptsPhone && (
        <PhoneField label="Phone number (optional)" {...form.bindText('phone')} />
      )}
    </>
  );
}
