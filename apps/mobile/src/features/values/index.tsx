import type { StepOfType } from '@linden/shared';
import { StepPage } from '@/features/lessons';
import { Page } from '@/components/ui';
export function ValuesScreen() {
  return <Page>{null}</Page>;
}
export function ValuePickerScreen() {
  return <Page>{null}</Page>;
}
export function ActionEditorScreen() {
  return <Page>{null}</Page>;
}
export function ValuesStep({ step }: { step: StepOfType<'values'> }) {
  return <StepPage step={step}>{null}</StepPage>;
}
